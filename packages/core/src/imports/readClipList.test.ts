import { describe, expect, test } from 'vitest'
import { clipsIn, KNOTS, SAILS } from '../../test/listedClips.ts'
import { holdsClipList, readClipList, readListFile, readLongClipList } from './readClipList.ts'

describe("YiNote's export", () => {
  const page = (url, ...notes) => ({
    meta: { title: 'Knots', description: '0:00 A 1:00 B', url },
    notes
  })
  const fileOf = (...data) => JSON.stringify({ version: '1.7.0', data })

  test('gives a clip for each note, and none for the times in its page', () => {
    const text = fileOf(page(`${KNOTS}&t=300s`, { content: 'A **firm** pull', timestamp: 61.5 }))
    expect(readClipList(text).clips).toEqual([
      {
        youtubeVideoId: 'Knots_00-01',
        startMs: 61_500,
        endMs: null,
        note: 'A firm pull',
        title: 'Knots'
      }
    ])
  })

  test('leaves out the notes of another site', () => {
    const note = { content: 'Pull', timestamp: 0 }
    expect(clipsIn(fileOf(page('https://example.org/v', note), page(SAILS, note)))).toEqual([
      'sails 0:00 Pull'
    ])
  })
})

test('Markdown as release 0.1.0 exported it is read', () => {
  const text = [
    '# Thesis',
    '## Knots',
    'Harbour School · 5 March 2024',
    `### [1:10–2:05](${SAILS}?t=70)`,
    '**bold&#x20;**&#x74;ext',
    '> **Spoken:** Pull it through.',
    '**Board:** Thesis'
  ].join('\n\n')
  expect(readClipList(text).clips).toMatchObject([
    {
      startMs: 70_000,
      endMs: 125_000,
      note: 'bold text',
      title: 'Knots',
      channel: 'Harbour School'
    }
  ])
})

test.each([
  ['', 'no-times'],
  [KNOTS, 'no-times'],
  ['Shot in 4:3. We lost 2:1, and left at 9:15 am.', 'no-times'],
  ['Read Acts 27:14\nand Mark 4:39', 'no-times'],
  [`# Knots\n- URL: ${KNOTS}\n### One\n2025-02-03 18:05\n> pull it through`, 'no-times'],
  ['## [0:42](https://example.org/v?t=42)\n\nPull', 'not-youtube'],
  ['{"version":"1.7.0","data":[{"me', 'damaged'],
  ['{"name":"a package"}', 'foreign'],
  ['{\n"format":"cuepin-backup"}', 'backup'],
  ['PK\u0003\u0004\0\0', 'not-text']
])('%j is refused as %s', (text, code) => {
  expect(() => readClipList(text)).toThrow(expect.objectContaining({ code }))
})

test('a list of over 50,000 lines is refused', () => {
  expect(() => readClipList('a\n'.repeat(50_001))).toThrow('over 50,000 lines')
})

test('a file of over 20 MB is refused without being read', async () => {
  await expect(readListFile({ size: 20_000_001 })).rejects.toThrow('over 20 MB')
})

test('a file in another encoding is refused, with the way to mend it', async () => {
  const file = new Blob([Buffer.from('1:00 Café', 'latin1')])
  await expect(readListFile(file)).rejects.toThrow('save it as UTF-8')
})

test('a workbook is refused, with the way to save it', async () => {
  await expect(readListFile(new File(['PK'], 'clips.xlsx'))).rejects.toThrow('CSV UTF-8')
})

test('reading a long list stops when its progress report throws', async () => {
  const cancel = () => {
    throw new Error('Cancelled')
  }
  await expect(readLongClipList('1:00 A', '', cancel)).rejects.toThrow('Cancelled')
})

test.each([
  `${KNOTS}\n1:00 A`,
  `${KNOTS} 1:00 A 2:00 B`,
  `${KNOTS} 1:00-2:00 A`,
  '1:00 A\n2:00 B',
  `${KNOTS}&t=5\n${SAILS}?t=9`
])('%j is a list, and more than a link', (text) => {
  expect(holdsClipList(text)).toBe(true)
})

test.each([
  KNOTS,
  `${KNOTS}&t=5\n`,
  `10:00 timer ${KNOTS}`,
  `John 3:16\n${KNOTS}`,
  `${SAILS}?t=9 ${SAILS}?t=9`,
  'http'
])('%j is no list', (text) => {
  expect(holdsClipList(text)).toBe(false)
})
