import { InputError } from '../errors.ts'
import { parseTime } from '../time/parseTime.ts'
import type { SheetLayout } from './sheetLayout.ts'

/** Null where the sheet does not show which it uses. */
export type DecimalSign = '.' | ',' | null

/** "80", "8.5" or "8.5E+00". */
const NUMBER = /^\d+(?:\.\d+)?(?:e[+-]\d\d?)?$/i
/** "2,300", "1 200 000" or "2.300,5". Its group is the separator of the thousands. */
const WITH_THOUSANDS = /^[1-9]\d{0,2}(?:([,.'\s])\d{3})(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/
/** "2.300" is 2,300 in one country and 2.3 in another. */
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/
/** As seconds, this would be under a hundredth, or under one and finer than a millisecond. */
const FRACTION_OF_A_DAY = /^0\.(?:00|\d{4})/

function unitOf(heading = ''): 'frames' | 'milliseconds' | 'minutes' | 'seconds' | null {
  if (/\bframes?\b/.test(heading)) return 'frames'
  if (/\b(?:ms|milli\w*)\b/.test(heading)) return 'milliseconds'
  if (/\bmin(?:ute)?s?$/.test(heading)) return 'minutes'
  if (/\bs(?:ec\w*)?$/.test(heading)) return 'seconds'
  return null
}

/** The start and end cells of these rows. */
export function timeCells(rows: string[][], { start = -1, end = -1 }: SheetLayout): string[] {
  return rows
    .flatMap((row) => [row[start] ?? '', row[end] ?? ''])
    .filter((cell) => /^\d/.test(cell))
}

/** "8,5" in one row shows that "2.300" in another is in thousands. */
export function findDecimalSign(cells: string[], delimiter: string): DecimalSign {
  const clear = cells.find((cell) => /[.,]\d+$/.test(cell) && !THOUSANDS_OR_FRACTION.test(cell))
  if (clear) return /,\d+$/.test(clear) ? ',' : '.'

  // Spreadsheets write semicolons between cells wherever a comma is the decimal sign.
  const usual = delimiter === ';' ? ',' : '.'
  const other = delimiter === ';' ? '.' : ','
  return cells.some((cell) => cell.includes(other)) ? null : usual
}

/** A number is seconds, unless its heading names another unit. */
export function readSheetTime(cell: string, heading: string, decimalSign: DecimalSign): number {
  const unit = unitOf(heading)
  const [, separator] = WITH_THOUSANDS.exec(cell) ?? []
  const couldBeFraction = unit !== 'milliseconds' && THOUSANDS_OR_FRACTION.test(cell)
  if (couldBeFraction && decimalSign === null) {
    throw new InputError('ambiguous', `${cell} could be thousands of seconds, or have a fraction`)
  }
  const isGrouped = separator && !(couldBeFraction && separator === decimalSign)
  const digits = (isGrouped ? cell.replaceAll(separator, '') : cell).replace(',', '.')
  if (!NUMBER.test(digits)) return parseTime(cell)

  if (unit === 'frames') throw new InputError('frames', 'Its times are in frames, not seconds')
  let seconds = Number(digits)
  if (unit === 'milliseconds') seconds /= 1000
  if (unit === 'minutes') seconds *= 60
  return parseTime(`${seconds.toFixed(3)}s`)
}

// Each sheet that is refused below can be read in two ways, both of which would give clips that
// look right. So neither is guessed.

/** A spreadsheet takes a typed "2:07" for hours and minutes, and saves it as "02:07:00". */
export function refuseMinutesSavedAsHours(cells: string[]): void {
  const withHours = cells.filter((cell) => /^\d+:\d\d:\d\d/.test(cell))
  const haveNoSeconds = withHours.every((cell) => /:00(?: ?[AP]M)?$/i.test(cell))
  if (!haveNoSeconds) return

  // A single time may end in ":00" by chance, so alone it counts only if it is a day or more.
  const leastHours = withHours.length > 1 ? 1 : 24
  const example = withHours.find((cell) => parseInt(cell) >= leastHours)
  if (!example) return
  throw new InputError(
    'ambiguous',
    `A spreadsheet may have turned minutes and seconds into hours and minutes, as in ${example}. Give the times in seconds, or as 2m07s`
  )
}

/** Some people write 1:30 as "1.30". As a fraction of seconds, it would not end in a zero. */
export function refuseDotsForColons(
  cells: string[],
  { headings, link, start = -1 }: SheetLayout
): void {
  // LosslessCut's files, which have no links, are always in seconds.
  if (link === undefined || unitOf(headings[start]) === 'seconds') return

  const areAllDotted = cells.every((cell) => /^\d{1,2}\.[0-5]\d$/.test(cell))
  const example = cells.find((cell) => /\.[1-5]0$/.test(cell))
  if (!areAllDotted || !example) return
  throw new InputError(
    'ambiguous',
    `${example} could be seconds or ${example.replace('.', ':')}. Write the times with a colon, or head the column "Start (seconds)"`
  )
}

/**
 * A spreadsheet holds a time as a fraction of a day, and saves that number if the cell has lost its
 * format. The number does not say whether a typed "1:20" was taken for minutes or for hours.
 */
export function refuseFractionOfADay(
  row: string[],
  { headings, start = -1, end = -1, duration = -1 }: SheetLayout
): void {
  const numberIn = (column: number): number => Number(row[column]?.replace(',', '.'))
  // A segment that ends at a plain number of seconds may well start within the first second.
  if (numberIn(end) >= 1) return

  for (const column of [start, end, duration]) {
    if (!FRACTION_OF_A_DAY.test(String(numberIn(column))) || unitOf(headings[column])) continue
    throw new InputError(
      'ambiguous',
      `A spreadsheet may have saved a time as a fraction of a day, as in ${row[column]?.trim()}. Give the times in seconds, or as 2m07s`
    )
  }
}
