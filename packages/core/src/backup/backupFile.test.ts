import { omit } from 'es-toolkit'
import { expect, test } from 'vitest'
import { fullClip, lecture } from '../../test/fullClip.ts'
import { textOfFile } from '../exports/files.ts'
import { NO_CORRECTIONS } from '../model/video.ts'
import { noteFromText } from '../notes/note.ts'
import { emptyBackup, writeBackupFile } from './backupFile.ts'
import { readBackupFile } from './readBackupFile.ts'

const clip = omit(fullClip({ note: noteFromText('المد\n潮汐 🌊 "}]\\') }), [
  'video',
  'board',
  'summary',
  'spokenWords'
])
const backup = {
  ...emptyBackup(),
  videos: [{ ...lecture, ...NO_CORRECTIONS, origin: 'capture' }],
  clips: [clip]
}
const pages = Object.entries(backup).map(([table, rows]) => ({ table, rows }))
const text = await textOfFile(writeBackupFile(pages))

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
  expect(writeBackupFile([], new Date(2027, 0, 8)).name).toBe('Cuepin backup 2027-01-08.json')
})

test.each([
  ['that is empty', '', 'not a Cuepin backup'],
  ["of another app's JSON", '{"version":1,"clips":[]}', 'not a Cuepin backup'],
  ['saved as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'save it as UTF-8'],
  ['that was cut short', text.slice(0, -40), 'cut short'],
  ['with a broken version', edited({ version: '1' }), 'which version it is'],
  ['of a later version', edited({ version: 3 }), 'Update Cuepin'],
  [
    'with a broken clip',
    edited({ clips: [{ ...clip, endMs: 0 }] }),
    'row 1 of its clips. The end must be after the start'
  ],
  [
    'with text for a number',
    edited({ clips: [{ ...clip, startMs: '5' }] }),
    '“startMs” is missing or wrong'
  ],
  ['with a number for a row', edited({ clips: [clip, 7] }), 'row 2 of its clips. It is not a row'],
  ['with a row for a list', edited({ clips: clip }), 'its clips are not a list'],
  [
    'of 100,000 empty rows',
    edited({ clips: Array(100_000).fill({}) }),
    'damaged at row 1 of its clips'
  ],
  ['of millions of empty rows', edited({ clips: Array(2_000_000).fill({}) }), 'more rows than'],
  ['with a clip twice', edited({ clips: [clip, clip] }), 'An id appears twice'],
  ['without its videos', edited({ videos: [] }), 'Its video is missing']
])('a file %s is refused with the cause', async (_kind, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause)
})

test('an oversized file is refused unread', async () => {
  const file = { size: 200_000_001, bytes: () => Promise.reject(new Error('read')) }
  await expect(readBackupFile(file)).rejects.toThrow('over 200 MB')
})

test('a backup that would be too large to restore is not written', async () => {
  const page = { table: 'spokenWords', rows: [{ text: '潮'.repeat(100_000) }] }
  await expect(Array.fromAsync(writeBackupFile(Array(700).fill(page)).parts)).rejects.toThrow(
    'over 200 MB'
  )
})
