import { takeWhile } from 'es-toolkit'
import { onOneLine } from '../text/characters.ts'
import { withWesternDigits } from '../text/fold.ts'
import { CLOCK, clockMs, spokenText } from './cues.ts'
import type { TranscriptLine } from './lines.ts'
import { findLabelLanguage, withoutLabel } from './timeLabels.ts'

const BEFORE_TIME = String.raw`[\u200e\u200f]?[[(]?`
const END_OF_RANGE = String.raw`(?: ?(?:-->|[-–,]) ?${CLOCK})?`
const MARKDOWN_LINK = String.raw`(?:\(https?:[^\s)]*\))?`
const AFTER_TIME = String.raw`[\])]?${MARKDOWN_LINK}(?: ?[-–—:|] )? ?`
/**
 * The start of a row such as "1:04 words" or "[1:04 - 1:09] words". Its group is the first time.
 */
const LEADING_TIME = new RegExp(`^${BEFORE_TIME}(${CLOCK})${END_OF_RANGE}${AFTER_TIME}`)

const CHAPTER = /^Chapter \d+:/

// The labels' language is judged from a few rows at each of a few places, so that hours are met too.
const SAMPLED_PLACES = 3
const ROWS_PER_PLACE = 4

/** A time, and the rows from it to the next time. */
interface Entry {
  startMs: number
  rows: string[]
}

export function wordsBeforeFirstTime(rows: string[]): string[] {
  const hasNoTime = (row: string): boolean => !LEADING_TIME.test(withWesternDigits(row))
  return takeWhile(rows.map(onOneLine), hasNoTime).filter((row) => row && !CHAPTER.test(row))
}

/** The lines of a transcript that was copied from YouTube's panel, or from a site like it. */
export function* copiedLines(rows: string[]): Generator<TranscriptLine> {
  const labelLanguage = findLabelLanguage(sampleOf(rows))
  for (const entry of entriesOf(rows)) {
    const shown = labelLanguage ? wordsAfterLabel(entry, labelLanguage) : wordsOf(entry)
    const text = spokenText(shown)
    if (text) yield { startMs: entry.startMs, text }
  }
}

function wordsOf({ rows }: Entry): string {
  return rows.filter((row, index) => index === 0 || !CHAPTER.test(row)).join('\n')
}

/** A labelled panel has one row of words to a time. Any further row is a chapter's heading. */
function wordsAfterLabel({ startMs, rows }: Entry, language: string): string {
  const [text = '', nextRow = ''] = rows
  return withoutLabel({ startMs, text }, language) || nextRow
}

function sampleOf(rows: string[]): TranscriptLine[] {
  const stride = Math.max(Math.floor(rows.length / SAMPLED_PLACES) - 1, ROWS_PER_PLACE)
  const sample: TranscriptLine[] = []
  for (let from = 0; from < rows.length; from += stride) {
    for (const entry of entriesOf(rows.slice(from, from + ROWS_PER_PLACE))) {
      if (entry.rows[0]) sample.push({ startMs: entry.startMs, text: entry.rows[0] })
    }
  }
  return sample
}

function* entriesOf(rows: string[]): Generator<Entry> {
  let entry: Entry | undefined
  for (const pastedRow of rows) {
    const row = onOneLine(pastedRow)
    if (row === '') continue

    const [time = '', clock] = LEADING_TIME.exec(withWesternDigits(row)) ?? []
    const words = row.slice(time.length)
    // Under a time that stands alone, "10:30 is when we meet" is what was said.
    const isSpeech = entry?.rows.length === 0 && words !== ''
    if (clock && !isSpeech) {
      if (entry) yield entry
      entry = { startMs: clockMs(clock), rows: words ? [words] : [] }
    } else {
      entry?.rows.push(row)
    }
  }
  if (entry) yield entry
}
