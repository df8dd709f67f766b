import { parse } from 'csv-parse/sync'
import { describe, expect, test } from 'vitest'
import { anotherVideo, awkwardLines, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'
import { asCsv, asLosslessCut, asTimeList } from './tables.ts'

describe('a CSV file', () => {
  const readBack = (fields) => parse(asCsv([fullClip(fields)]), { bom: true, columns: true })[0]

  test('has the link and the times to the millisecond', () => {
    expect(readBack({ startMs: 125_880, endMs: 130_005 })).toMatchObject({
      Link: 'https://youtu.be/Qw8_zX-41aB?t=125',
      'Start (ms)': '125880',
      'End (ms)': '130005',
      'Length (ms)': '4125'
    })
  })

  test('starts with a byte-order mark', () => {
    expect(asCsv([fullClip()])).toMatch(/^\ufeffTitle,/)
  })

  test.each(awkwardLines)('keeps the title %j', (title) => {
    expect(readBack({ video: anotherVideo({ title }) }).Title).toBe(title)
  })

  test('keeps a note of many awkward lines in one cell', () => {
    const text = awkwardLines.join('\n')
    expect(readBack({ note: noteFromText(text) }).Note).toBe(text)
  })

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '=A1,"b"\nمرحبا'])(
    'keeps %j from becoming a formula',
    (text) => {
      expect(readBack({ note: noteFromText(text) }).Note).toBe(`'${text}`)
    }
  )

  test('quotes a cell with a semicolon, at which a spreadsheet may also split', () => {
    expect(asCsv([fullClip({ note: noteFromText('one;=1+1') })])).toContain(',"one;=1+1",')
  })

  test('says so where spoken words are too long for a cell', () => {
    const cell = readBack({ spokenWords: { text: 'word '.repeat(10_000) } })['Spoken words']
    expect(cell).toMatch(/^.{32000}… \[Too long for a cell/)
  })
})

describe('for one video', () => {
  const clips = [
    fullClip({ startMs: 3_725_000, endMs: 3_730_000 }),
    fullClip({ startMs: 125_880, endMs: 130_005, note: noteFromText('Spring, neap\nand more') })
  ]

  test("LosslessCut's file is bare rows of seconds, by start", () => {
    expect(parse(asLosslessCut(clips))).toEqual([
      ['125.88', '130.005', 'Spring, neap'],
      ['3725', '3730', 'Clip 2']
    ])
  })

  test('the list of times has a line for each clip, by start', () => {
    expect(asTimeList(clips)).toBe('2:05 Spring, neap\n1:02:05 Clip 2')
  })
})
