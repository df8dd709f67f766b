// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
// Text that already has apostrophes there gets one more, so that reading it back can take one off.
export const FORMULA_START = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/

/** "-3 dB here". A number with letters after it is a syntax error in every spreadsheet. */
const MEASUREMENT = /^[+-]\d+(?:[.,]\d+)? ?(?!e[\d+-])\p{L}[^|]*$/iu
/** "- intro" or "@sam": words that name no cell, and hold no function, operator or program. */
const PLAIN_WORDS = /^[+\-@](?!.*\b[a-z]{1,3}\d)[\p{L}\p{M}\p{N} .,?%-]*!*$/iu

/** For a label that another program shows as it is: only what could really run gets an apostrophe. */
export function withFormulaGuard(label: string): string {
  const couldRun = FORMULA_START.test(label) && !MEASUREMENT.test(label) && !PLAIN_WORDS.test(label)
  return couldRun ? `'${label}` : label
}

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell
}
