import { InputError } from '../errors.ts'
import { parseTime } from '../time/parseTime.ts'
import type { SheetLayout } from './sheetLayout.ts'

/** Null where the sheet does not show which it uses. */
export type DecimalSign = '.' | ',' | null

const NUMBER = /^\d+(?:\.\d+)?(?:e[+-]\d\d?)?$/i
const WITH_THOUSANDS = /^[1-9]\d{0,2}(?:([,.'\s])\d{3})(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/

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
  const [usual, other] = delimiter === ';' ? ([',', '.'] as const) : (['.', ','] as const)
  return cells.some((cell) => cell.includes(other)) ? null : usual
}

/** A number is seconds, unless its heading names another unit. */
export function readSheetTime(cell: string, heading: string, decimalSign: DecimalSign): number {
  const isMilliseconds = /\b(?:ms|milli\w*)\b/.test(heading)
  const [, separator] = WITH_THOUSANDS.exec(cell) ?? []
  const couldBeFraction = !isMilliseconds && THOUSANDS_OR_FRACTION.test(cell)
  if (couldBeFraction && decimalSign === null) {
    throw new InputError('ambiguous', `${cell} could be thousands of seconds, or have a fraction`)
  }
  const isGrouped = separator && !(couldBeFraction && separator === decimalSign)
  const digits = (isGrouped ? cell.replaceAll(separator, '') : cell).replace(',', '.')
  if (!NUMBER.test(digits)) return parseTime(cell)

  if (/\bframes?\b/.test(heading))
    throw new InputError('frames', 'Its times are in frames, not seconds')
  let seconds = Number(digits)
  if (isMilliseconds) seconds /= 1000
  else if (/\bmin(?:ute)?s?$/.test(heading)) seconds *= 60
  return parseTime(`${seconds.toFixed(3)}s`)
}

/** Either reading of these would give clips that look right, so neither is guessed. */
export function refuseAmbiguousTimes(
  cells: string[],
  { headings, link, start = -1 }: SheetLayout
): void {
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
