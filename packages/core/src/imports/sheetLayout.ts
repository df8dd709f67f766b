import { range } from 'es-toolkit'
import { foldText } from '../text/fold.ts'

/** Which column holds what, counted from 0. */
export interface SheetLayout {
  /** Empty if the sheet has no header. */
  headings: string[]
  width: number
  /** How many rows come before the first clip: the header, and any title above it. */
  rowsAbove: number
  link?: number
  start?: number
  end?: number
  duration?: number
  title?: number
  channel?: number
  notes: number[]
}

/**
 * A heading has the first of these meanings that it matches. `other` comes first, so that a column
 * such as "Start date" or "Video length" is left unread.
 */
const MEANINGS = {
  other: /\b(?:date|created|updated|saved|added|published|file ?name|video (?:length|duration))\b/,
  start: /\b(?:start|begin)|^(?:from|in|in ?point|time in)(?: m?s| sec\w*)?$/,
  end: /\b(?:end|stop|finish)|^(?:to|until|out|out ?point|time out)(?: m?s| sec\w*)?$/,
  // Cells alone cannot tell a duration from an end, so this heading is known in more languages.
  duration: /\b(?:dur(?:ation|ee|acion|acao|ata)?|dauer|duur)\b|length/,
  channel: /channel|uploader|creator/,
  videoTitle: /^video ?(?:title|name)$/,
  link: /url|link|youtube|^(?:video ?id|yt ?id|id|video|source)$/,
  time: /time|^(?:at|moment|position|offset|seconds|secs?|range)$/,
  title: /^title$/,
  note: /note|label|comment|descri|name|title|text|quote|caption|chapter|topic|annotation|remark/
}

type Meaning = keyof typeof MEANINGS

const LINK_CELL = /^(?:https?:\/\/|www\.|(?:m\.)?youtu)[^\s,;|]+$/i
const VIDEO_ID_CELL = /^(?=.*[A-Za-z])[\w-]{11}$/
/** "2:07" or "1:02:03.5". */
const CLOCK_CELL = /^\d+(?::\d\d){1,2}(?:[.,]\d+)?$/
/** A clock time or any number, such as "127", "8,5" or "8.5E+00". */
const TIME_CELL = /^\d{1,7}(?:[:.,]\d{1,20}){0,3}(?:e[+-]\d\d?)?$/i
/** Also "2m07s" and "2:07 - 2:19". */
const TIME_OR_RANGE_CELL = /^\d[\d:.,hms –-]*$/
const TIMED_LINK = /[?&#]t=/

/** Works out the columns from a sheet's first rows. Null if these rows are no sheet of clips. */
export function findSheetLayout(rows: string[][]): SheetLayout | null {
  const headerIndex = rows.findIndex(isHeader)
  const isAboveTheClips = headerIndex >= 0 && !rows.slice(0, headerIndex).some(holdsAClip)
  return isAboveTheClips ? layoutByHeader(rows, headerIndex) : layoutByContent(rows)
}

/** "Start_Time (ms)" is "start time ms". */
function headingWords(cell: string): string {
  const spaced = cell.slice(0, 60).replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
  return foldText(spaced)
    .replace(/\P{L}+/gu, ' ')
    .trim()
    .replace('you tube', 'youtube')
}

function meaningOf(cell: string): Meaning | undefined {
  const words = headingWords(cell)
  // A clip's own cells, and a sentence, can hold a heading's word too.
  if (/\d:\d|:\/\//.test(cell) || words.split(' ').length > 5) return undefined
  return (Object.keys(MEANINGS) as Meaning[]).find((meaning) => MEANINGS[meaning].test(words))
}

function holdsAClip(row: string[]): boolean {
  return row.filter((cell) => TIME_CELL.test(cell) || LINK_CELL.test(cell)).length > 1
}

function isHeader(row: string[]): boolean {
  if (row.length < 2 || row.some((cell) => TIME_CELL.test(cell))) return false
  const meanings = row.flatMap((cell) => meaningOf(cell) ?? [])
  return (
    meanings.length > 1 && meanings.some((meaning) => ['start', 'time', 'link'].includes(meaning))
  )
}

function layoutByHeader(rows: string[][], headerIndex: number): SheetLayout | null {
  const header = rows[headerIndex] ?? []
  const body = rows.slice(headerIndex + 1)
  const meanings = header.map(meaningOf)
  const named = (meaning: Meaning): number[] =>
    range(header.length).filter((column) => meanings[column] === meaning)
  const unnamed = range(header.length).filter((column) => meanings[column] === undefined)

  // "Video" and "Source" head a link in one sheet and a title in another, so the cells decide.
  const holdsLinks = (column: number): boolean => hasAny(body, column, LINK_CELL)
  const holdsYouTubeLinks = (column: number): boolean =>
    holdsLinks(column) && hasAny(body, column, /youtu\.?be/i)
  const link =
    named('link').find(holdsYouTubeLinks) ??
    named('link').find(
      (column) => holdsLinks(column) || mostlyHolds(body, column, VIDEO_ID_CELL)
    ) ??
    // In Cuepin's own file the first clips may all be without a link.
    named('link').find((column) => /link|url/i.test(header[column] ?? '')) ??
    [...named('time'), ...unnamed].find(holdsYouTubeLinks)
  // Prose above a list can pass for a header, but then no cell below it is a time or a link alone.
  const isSheet = body.flat().some((cell) => LINK_CELL.test(cell) || TIME_OR_RANGE_CELL.test(cell))
  if (!isSheet) return null

  const start = [...named('start'), ...named('time')].find((column) => column !== link)
  const [end] = named('end')
  const hasStarts = start !== undefined || (link !== undefined && hasAny(body, link, TIMED_LINK))
  const timeColumns = hasStarts ? { start, end } : findUnnamedTimes(body, unnamed, end)

  const [channel] = named('channel')
  // "Title" is the clip's own note, unless the sheet has a channel, or both links and notes.
  const isTitleOfVideo = channel !== undefined || (link !== undefined && named('note').length > 0)
  const [title] = [...named('videoTitle'), ...(isTitleOfVideo ? named('title') : [])]
  const notes = [...named('title'), ...named('note')].filter((column) => column !== title)
  const withWords = unnamed.filter((column) => column !== link && hasAny(body, column, /\p{L}/u))
  return {
    headings: header.map(headingWords),
    width: header.length,
    rowsAbove: headerIndex + 1,
    link,
    ...timeColumns,
    duration: named('duration')[0],
    title,
    channel,
    notes: notes.length > 0 ? notes : withWords.slice(0, 1)
  }
}

/** For a header such as "URL, Inicio, Fin" or "Video, Anfang, Ende", which is only partly known. */
function findUnnamedTimes(
  body: string[][],
  unnamed: number[],
  namedEnd: number | undefined
): Pick<SheetLayout, 'start' | 'end'> {
  if (namedEnd !== undefined) {
    const before = namedEnd - 1
    const isStart = unnamed.includes(before) && mostlyHolds(body, before, TIME_CELL)
    return { start: isStart ? before : undefined, end: namedEnd }
  }
  // Only clock times count here, since a bare number could be a rating or a count of views.
  const [start, end] = unnamed.filter((column) => mostlyHolds(body, column, CLOCK_CELL))
  return { start, end }
}

function layoutByContent(rows: string[][]): SheetLayout | null {
  const withDigits = rows.filter((row) => row.some((cell) => /\d/.test(cell)))
  const body = withDigits.filter(
    (row) => row.length > 1 && row.some((cell) => TIME_CELL.test(cell) || LINK_CELL.test(cell))
  )
  // A title above the rows may have a date in it, but a list of times has many such lines.
  const otherTimes = withDigits.filter((row) => !body.includes(row) && /\d:\d\d/.test(row.join()))
  if (body.length <= otherTimes.length) return null

  const hasRowNumbers = body.length > 1 && body.every(([cell], index) => cell === String(index + 1))
  const shortestRow = Math.min(...body.map((row) => row.length))
  const columns = range(hasRowNumbers ? 1 : 0, shortestRow)
  const startsWithId = body.length > 1 && body.every(([cell = '']) => VIDEO_ID_CELL.test(cell))
  const linkColumn = columns.find((column) => mostlyHolds(body, column, LINK_CELL))
  const link = linkColumn ?? (startsWithId ? 0 : undefined)
  const times = columns.filter((column) => mostlyHolds(body, column, TIME_CELL))
  // LosslessCut leaves a start of zero empty.
  const hasOnlyEnds = times.length === 1 && times[0] === 1 && body.every(([cell]) => !cell)
  if (hasOnlyEnds && link === undefined) times.unshift(0)

  const [start, end] = times
  if (start === undefined && link === undefined) return null
  const notes = columns.filter((column) => ![link, start, end].includes(column))
  // The shortest row may be one that has no label.
  if (notes.length === 0) notes.push(shortestRow)
  return {
    headings: [],
    width: Math.max(...columns, ...notes) + 1,
    rowsAbove: 0,
    link,
    start,
    end,
    notes
  }
}

function hasAny(rows: string[][], column: number, pattern: RegExp): boolean {
  return rows.some((row) => pattern.test(row[column] ?? ''))
}

function mostlyHolds(rows: string[][], column: number, pattern: RegExp): boolean {
  const cells = rows.flatMap((row) => row[column] || [])
  return cells.filter((cell) => pattern.test(cell)).length > cells.length / 2
}
