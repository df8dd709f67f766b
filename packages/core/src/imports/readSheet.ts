import Papa from 'papaparse'
import { InputError } from '../errors.ts'
import { withoutFormulaGuard } from '../exports/formulas.ts'
import { YOUTUBE_VIDEO_ID } from '../links/youtubeLinks.ts'
import {
  addClip,
  addUnread,
  checkLineCount,
  NO_TIME,
  NOT_YOUTUBE,
  videoLinkIn,
  type ClipList,
  type ListedClip,
  type ReadingSteps
} from './clipList.ts'
import { findSheetLayout, type SheetLayout } from './sheetLayout.ts'
import {
  findDecimalSign,
  readSheetTime,
  refuseDotsForColons,
  refuseFractionOfADay,
  refuseMinutesSavedAsHours,
  timeCells,
  type DecimalSign
} from './sheetTimes.ts'
import { BETWEEN_TIMES } from './timesInLine.ts'

export interface Sheet extends SheetLayout {
  delimiter: string
  decimalSign: DecimalSign
}

/** The comma is last, because it is also the decimal sign in sheets that have semicolons. */
const DELIMITERS = ['\t', ';', '|', ',']
/** A subtitle's "00:00:01,000 --> 00:00:04,000" has commas, but is no row. */
const STARTS_AS_SUBTITLES = /^(?:\d+\n)?[\d:]+,\d{3} --> /
/** Splits a cell such as "1:20-2:00" into its start and its end. */
const MIDDLE_OF_A_RANGE = new RegExp(String.raw`(?<=\d)${BETWEEN_TIMES}(?=\d+:)`)
const ROWS_SAMPLED = 40
const MOST_COLUMNS = 60
const ROWS_PER_PARSE = 200

/** Null unless the text is rows and columns. `head` is the start of the text. */
export function findSheet(head: string, isNamedAsSheet: boolean): Sheet | null {
  if (STARTS_AS_SUBTITLES.test(head)) return null
  for (const delimiter of DELIMITERS.filter((candidate) => head.includes(candidate))) {
    const rows = parseRows(head, delimiter, ROWS_SAMPLED).data.map((row) =>
      tidy(row.slice(0, MOST_COLUMNS))
    )
    const layout = findSheetLayout(rows)
    if (!layout || (!isNamedAsSheet && couldBeTimeList(head, delimiter, layout))) continue

    const cells = timeCells(rows.slice(layout.rowsAbove), layout)
    refuseMinutesSavedAsHours(cells)
    refuseDotsForColons(cells, layout)
    return { ...layout, delimiter, decimalSign: findDecimalSign(cells, delimiter) }
  }
  return null
}

/** "1:20, the knot, at last" is a line of a list, and so is a line that is indented with a tab. */
function couldBeTimeList(head: string, delimiter: string, layout: SheetLayout): boolean {
  const knownColumns = [layout.link, layout.start, layout.end].filter(
    (column) => column !== undefined
  )
  if (layout.headings.length > 0 || knownColumns.length > 1) return false
  if (delimiter === '\t') return /^\t/m.test(head)
  // Only a sheet starts with a quoted cell, or with one of LosslessCut's markers.
  return !/^(?:"|[\d.]+,,)/.test(head)
}

export function* readSheet(text: string, sheet: Sheet, list: ClipList): ReadingSteps {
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
      rowCount++
      checkLineCount(rowCount)
      if (rowCount > sheet.rowsAbove) addRow(row, sheet, list)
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
  return row.map((cell) => withoutFormulaGuard(cell.replaceAll('\r\n', '\n').trim()).trim())
}

function addRow(row: string[], sheet: Sheet, list: ClipList): void {
  const line = row.join(' ')
  if (line.trim() === '') return
  // This refuses the whole sheet, since its other fractions, such as 0.125, pass for seconds.
  refuseFractionOfADay(row, sheet)
  try {
    addClip(list, readRow(row, sheet), line)
  } catch (error) {
    if (!(error instanceof InputError)) throw error
    addUnread(list, line, error.message)
  }
}

function readRow(row: string[], sheet: Sheet): ListedClip {
  const cells = tidy(withLastNoteRejoined(row, sheet))
  const cellAt = (column = -1): string => cells[column] ?? ''
  const timeIn = (cell: string | undefined, column = -1): number | null =>
    cell ? readSheetTime(cell, sheet.headings[column] ?? '', sheet.decimalSign) : null

  const link = readLinkCell(cellAt(sheet.link))
  const [start, endOfRange] = cellAt(sheet.start).split(MIDDLE_OF_A_RANGE)
  const statedEndMs = timeIn(cellAt(sheet.end) || endOfRange, sheet.end)
  const statedStartMs = timeIn(start, sheet.start) ?? link?.startMs ?? null
  if (statedStartMs === null && statedEndMs === null) throw new InputError('no-times', NO_TIME)
  // LosslessCut leaves a start of zero empty.
  const startMs = statedStartMs ?? 0
  const durationMs = statedEndMs === null ? timeIn(cellAt(sheet.duration), sheet.duration) : null

  const clip: ListedClip = {
    youtubeVideoId: link?.videoId ?? null,
    startMs,
    endMs: durationMs === null ? statedEndMs : startMs + durationMs,
    note: sheet.notes.map(cellAt).filter(Boolean).join('\n')
  }
  if (cellAt(sheet.title)) clip.title = cellAt(sheet.title)
  if (cellAt(sheet.channel)) clip.channel = cellAt(sheet.channel)
  return clip
}

/** Null for an empty cell. */
function readLinkCell(cell: string): { videoId: string; startMs: number | null } | null {
  if (cell === '') return null
  if (YOUTUBE_VIDEO_ID.test(cell)) return { videoId: cell, startMs: null }
  const link = videoLinkIn(cell)
  if (!link) throw new InputError('not-youtube', NOT_YOUTUBE)
  return link
}

/** A hand-written row has no quotation marks around a last note that has commas in it. */
function withLastNoteRejoined(row: string[], { width, notes, delimiter }: Sheet): string[] {
  const isNoteSplit = notes.includes(width - 1) && row.slice(width).some((cell) => cell.trim())
  return isNoteSplit ? [...row.slice(0, width - 1), row.slice(width - 1).join(delimiter)] : row
}
