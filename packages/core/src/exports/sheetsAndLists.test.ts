import { parse } from 'csv-parse/sync'
import { describe, expect, test } from 'vitest'
import { exportedText, noteOf, paragraph, tickedTask, words } from '../../test/exported.ts'
import { anotherVideo, awkwardLines, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'

describe('a CSV file', () => {
  const readBack = async (fields) =>
    parse(await exportedText('csv', [fullClip(fields)]), { bom: true, columns: true })[0]

  test('has the link and the times to the millisecond', async () => {
    expect(await readBack({ startMs: 125_880, endMs: 130_005 })).toMatchObject({
      Link: 'https://youtu.be/Qw8_zX-41aB?t=125',
      'Start (ms)': '125880',
      'End (ms)': '130005',
      'Length (ms)': '4125'
    })
  })

  test('starts with a byte-order mark', async () => {
    expect(await exportedText('csv', [fullClip()])).toMatch(/^\ufeffTitle,/)
  })

  test.each(awkwardLines)('keeps the title %j', async (title) => {
    expect((await readBack({ video: anotherVideo({ title }) })).Title).toBe(title)
  })

  test('keeps a note of many awkward lines in one cell', async () => {
    const text = awkwardLines.join('\n')
    expect((await readBack({ note: noteFromText(text) })).Note).toBe(text)
  })

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '=A1,"b"\nمرحبا'])(
    'keeps %j from becoming a formula',
    async (text) => {
      expect((await readBack({ note: noteFromText(text) })).Note).toBe(`'${text}`)
    }
  )

  test('quotes a cell with a semicolon, at which a spreadsheet may also split', async () => {
    expect(await exportedText('csv', [fullClip({ note: noteFromText('one;=1+1') })])).toContain(
      ',"one;=1+1",'
    )
  })

  test("keeps a link's address", async () => {
    const link = 'https://example.org/a'
    const note = noteOf(paragraph(words('See '), words('the ', link), words('paper', 'bold', link)))
    expect((await readBack({ note })).Note).toBe('See the paper (https://example.org/a)')
  })

  test("keeps a task's tick", async () => {
    expect((await readBack({ note: noteOf(tickedTask('cite')) })).Note).toBe('[x] cite')
  })

  test('says so where spoken words are too long for a cell', async () => {
    const cell = (await readBack({ spokenWords: { text: 'word '.repeat(10_000) } }))['Spoken words']
    expect(cell).toMatch(/^.{32000}… \[Too long for a cell/)
  })
})

describe('for one video', () => {
  const clips = [
    fullClip({ startMs: 125_880, endMs: 130_005, note: noteFromText('Spring, neap\nand more') }),
    fullClip({ startMs: 3_725_000, endMs: 3_730_000 })
  ]

  test("LosslessCut's file is bare rows of seconds", async () => {
    expect(parse(await exportedText('losslessCut', clips))).toEqual([
      ['125.88', '130.005', 'Spring, neap'],
      ['3725', '3730', 'Clip 2']
    ])
  })

  test('the list of times has a line for each clip', async () => {
    expect(await exportedText('timeList', clips)).toBe('2:05 Spring, neap\n1:02:05 Clip 2')
  })
})

describe("LosslessCut's label", () => {
  async function labelFor(text) {
    return parse(await exportedText('losslessCut', [fullClip({ note: noteFromText(text) })]))[0][2]
  }

  test.each(['-3 dB here', '+2dB (left only)', '- intro', '@sam, look!'])(
    'stays %j',
    async (text) => {
      expect(await labelFor(text)).toBe(text)
    }
  )

  test.each(['=1+1', '-1+1', '+A1', '@SUM(A1)', '+SUM (1)', "-2+3+cmd|' /C calc'!A0"])(
    'keeps %j from running',
    async (text) => {
      expect(await labelFor(text)).toBe(`'${text}`)
    }
  )
})
