import Papa from 'papaparse'
import { InputError } from '../errors.ts'
import { withoutFormulaGuard } from '../exports/formulas.ts'
import { YOUTUBE_VIDEO_ID } from '../links/youtubeLinks.ts'
import { parseTime } from '../time/parseTime.ts'
import {
  addClip,
  addUnread,
  NO_TIME,
  NOT_YOUTUBE,
  videoLinkIn,
  type ClipList,
  type ListedClip,
  type Reading
} from './clipList.ts'
import { findLayout, type SheetLayout } from './sheetLayout.ts'

export interface Sheet extends SheetLayout {
  delimiter: string
}

/** The comma is last, because it is also the decimal sign in sheets that have semicolons. */
const DELIMITERS = ['\t', ';', '|', ',']
const ROWS_SAMPLED = 40
const MOST_COLUMNS = 60
const ROWS_PER_PARSE = 200

const NUMBER = /^\d+(?:\.\d+)?$/
const WITH_THOUSANDS = /^\d{1,3}(?:([,.'\s])\d{3})+(?:(?!\1)[.,]\d+)?$/

/** Null unless the text is rows and columns. `head` is the start of the text. */
export function findSheet(head: string, isNamedAsSheet: boolean): Sheet | null {
  for (const delimiter of DELIMITERS.filter((candidate) => head.includes(candidate))) {
    const rows = parseRows(head, delimiter, ROWS_SAMPLED).data.map((row) =>
      tidy(row.slice(0, MOST_COLUMNS))
    )
    const layout = findLayout(rows)
    if (!layout) continue

    // "1:20, the knot, at last" is a line of a list, and so is a line that is indented with a tab.
    const { headings, link, start, end } = layout
    const hasSeveralFacts = [link, start, end].filter((column) => column !== undefined).length > 1
    const isTabbed = delimiter === '\t' && !/^\t/m.test(head)
    const hasMarkers = /^[\d.]+,,/.test(head)
    if (headings.length === 0 && !hasSeveralFacts && !isTabbed && !hasMarkers && !isNamedAsSheet)
      continue

    refuseAmbiguousTimes(rows.slice(layout.rowsAbove), layout)
    return { ...layout, delimiter }
  }
  return null
}

export function* readSheet(text: string, sheet: Sheet, list: ClipList): Reading {
  let rowCount = 0
  for (let position = 0; position < text.length;) {
    const { data, errors, meta } = parseRows(text.slice(position), sheet.delimiter, ROWS_PER_PARSE)
    if (errors[0]) {
      const row = rowCount + (errors[0].row ?? 0) + 1
      throw new InputError(
        'damaged',
        `That sheet is damaged: a quotation mark in row ${row} is not closed where its cell ends`
      )
    }
    position += meta.cursor

    for (const row of data) {
      if (++rowCount > sheet.rowsAbove) addRow(row, sheet, list)
      yield position / text.length
    }
  }
}

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  // Fast mode would split the whole text to give its first rows.
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowCount,
    fastMode: false
  })
}

function tidy(row: string[]): string[] {
  return row.map((cell) => withoutFormulaGuard(cell.trim()).trim())
}

function addRow(row: string[], sheet: Sheet, list: ClipList): void {
  const line = row.join(' ')
  if (line.trim() === '') return
  try {
    addClip(list, readRow(row, sheet), line)
  } catch (error) {
    if (!(error instanceof InputError) || error.code === 'too-large') throw error
    addUnread(list, line, error.message)
  }
}

function readRow(row: string[], sheet: Sheet): ListedClip {
  const cells = tidy(withSpillJoined(row, sheet))
  const cellAt = (column = -1): string => cells[column] ?? ''
  const timeIn = (cell: string | undefined, column = -1): number | null =>
    cell ? readTime(cell, sheet.headings[column] ?? '', sheet.delimiter) : null

  const address = cellAt(sheet.link)
  const link = YOUTUBE_VIDEO_ID.test(address)
    ? { videoId: address, startMs: null }
    : address && videoLinkIn(address)
  if (link === null) throw new InputError('not-youtube', NOT_YOUTUBE)

  const [start, endOfRange] = cellAt(sheet.start).split(/(?<=\d) ?[-–] ?(?=\d+:)/)
  const statedEndMs = timeIn(cellAt(sheet.end) || endOfRange, sheet.end)
  const linkMs = link ? link.startMs : null
  const startMs = timeIn(start, sheet.start) ?? linkMs ?? (statedEndMs === null ? null : 0)
  if (startMs === null) throw new InputError('no-times', NO_TIME)
  const durationMs = statedEndMs === null ? timeIn(cellAt(sheet.duration), sheet.duration) : null

  const clip: ListedClip = {
    youtubeVideoId: link ? link.videoId : null,
    startMs,
    endMs: durationMs === null ? statedEndMs : startMs + durationMs,
    note: sheet.notes.map(cellAt).filter(Boolean).join('\n')
  }
  if (cellAt(sheet.title)) clip.title = cellAt(sheet.title)
  if (cellAt(sheet.channel)) clip.channel = cellAt(sheet.channel)
  return clip
}

/** A hand-written row has no quotation marks around a last note that has commas in it. */
function withSpillJoined(row: string[], { width, notes, delimiter }: Sheet): string[] {
  const spills = notes.includes(width - 1) && row.slice(width).some((cell) => cell.trim())
  return spills ? [...row.slice(0, width - 1), row.slice(width - 1).join(delimiter)] : row
}

/** A number is seconds, unless its heading names another unit. */
function readTime(cell: string, heading: string, delimiter: string): number {
  const isMilliseconds = /\b(?:ms|milli\w*)\b/.test(heading)
  const [, separator = ''] = WITH_THOUSANDS.exec(cell) ?? []
  // "1.250" is a fraction of a second, unless a fraction follows or the unit is too small for one.
  const isGrouped = separator && (isMilliseconds || !/^\d+[.,]\d+$/.test(cell))
  const isAmbiguous = separator === ',' && !isGrouped && delimiter !== ';'
  const number = (isGrouped ? cell.replaceAll(separator, '') : cell).replace(',', '.')
  if (isAmbiguous || !NUMBER.test(number)) return parseTime(cell)

  if (/\bframes?\b/.test(heading))
    throw new InputError('frames', 'Its times are in frames, not seconds')
  if (isMilliseconds) return parseTime(`${(Number(number) / 1000).toFixed(3)}s`)
  return parseTime(/\bmin(?:ute)?s?$/.test(heading) ? `${number}m` : `${number}s`)
}

/** Either reading of these would give clips that look right, so neither is guessed. */
function refuseAmbiguousTimes(
  rows: string[][],
  { headings, link, start = -1, end = -1 }: SheetLayout
): void {
  const cells = rows
    .flatMap((row) => [row[start] ?? '', row[end] ?? ''])
    .filter((cell) => /^\d/.test(cell))

  const withHours = cells.filter((cell) => /^\d+:\d\d:\d\d/.test(cell))
  const padded = withHours.filter((cell) => /:00(?: ?[AP]M)?$/i.test(cell))
  const example = padded.find((cell) => parseInt(cell) >= (padded.length > 1 ? 1 : 24))
  if (example && padded.length === withHours.length) {
    throw new InputError(
      'ambiguous',
      `A spreadsheet may have turned minutes and seconds into hours and minutes, as in ${example}. Give the times in seconds, or as 2m07s`
    )
  }

  const areAllDotted = cells.every((cell) => /^\d{1,2}\.[0-5]\d$/.test(cell))
  const dotted = cells.find((cell) => /\.[1-5]0$/.test(cell))
  // LosslessCut's files, which have no links, are always in seconds.
  if (
    dotted &&
    areAllDotted &&
    link !== undefined &&
    !/\bs(?:ec\w*)?$/.test(headings[start] ?? '')
  ) {
    throw new InputError(
      'ambiguous',
      `${dotted} could be seconds or ${dotted.replace('.', ':')}. Write the times with a colon, or head the column "Start (seconds)"`
    )
  }
}
