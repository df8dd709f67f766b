import { omit } from 'es-toolkit'
import { expect, test } from 'vitest'
import { fullClip, lecture } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'
import { readBackupFile, writeBackupFile } from './backupFile.ts'

const clip = omit(fullClip({ note: noteFromText('المد\n潮汐 🌊') }), [
  'video',
  'board',
  'summary',
  'spokenWords'
])
const backup = {
  settings: [],
  videos: [lecture],
  boards: [],
  clips: [clip],
  summaries: [],
  spokenWords: []
}
const { text } = writeBackupFile(backup)

const read = (content) => readBackupFile(new Blob([content]))
const edited = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields })

test('a file reads back as it was written', async () => {
  expect(await read(text)).toEqual(backup)
})

test('a file that a Windows editor saved again reads the same', async () => {
  const saved = `\ufeff${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`
  expect(await read(saved)).toEqual(backup)
})

test('the name of the file has the day', () => {
  expect(writeBackupFile(backup, new Date(2027, 0, 8)).name).toBe('Cuepin backup 2027-01-08.json')
})

test.each([
  ['that is empty', '', 'not a Cuepin backup'],
  ["of another app's JSON", '{"version":1,"clips":[]}', 'not a Cuepin backup'],
  ['saved as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'save it as UTF-8'],
  ['that was cut short', text.slice(0, -40), 'cut short'],
  ['with a broken version', edited({ version: '1' }), 'damaged at version'],
  ['of a later version', edited({ version: 3 }), 'Update Cuepin'],
  [
    'with a broken clip',
    edited({ clips: [{ ...clip, endMs: 0 }] }),
    'clips.0: The end must be after the start'
  ],
  ['with a clip twice', edited({ clips: [clip, clip] }), 'An id appears twice'],
  ['without its videos', edited({ videos: [] }), 'Its video is missing']
])('a file %s is refused with the cause', async (_kind, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause)
})

test('an oversized file is refused unread', async () => {
  const file = { size: 200_000_001, bytes: () => Promise.reject(new Error('read')) }
  await expect(readBackupFile(file)).rejects.toThrow('over 200 MB')
})

test('a backup that would be too large to restore is not written', () => {
  const spokenWords = Array(700).fill({ text: '潮'.repeat(100_000) })
  expect(() => writeBackupFile({ ...backup, spokenWords })).toThrow('over 200 MB')
})
