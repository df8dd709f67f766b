// Finds the links, times and words of one line, with no regard to the lines around it.
import { partition } from 'es-toolkit'
import type { Line } from './lines.ts'
import {
  findLinks,
  findTimes,
  withoutLinks,
  type LinkInLine,
  type Span,
  type TimeInLine
} from './timesInLine.ts'

export interface ScannedLine extends Line {
  links: LinkInLine[]
  times: TimeInLine[]
  /** The time that has no word before it. */
  first: TimeInLine | undefined
  /** The time that has no word after it. */
  last: TimeInLine | undefined
  /** A start such as "7:30 pm", which is not among `times`. */
  timeOfDay: TimeInLine | undefined
  /** It holds more than links and a first time. */
  hasWords: boolean
}

/** YouTube puts these around a time. The joiners stay, because emoji and Persian need them. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Bullets, numbers, emoji and brackets, then a task's tick, "at", or a word for "from". */
const BEFORE_A_FIRST_TIME =
  /^\P{L}{0,40}(?:(?:x\]|at|from|von|van|de|da|desde|od|от|с|من) \P{L}{0,3})?$/iu
const AFTER_A_LAST_TIME = /^[^\p{L}\p{N}]*$/u
/** A line such as "Total length: 12:00", whose time is no moment in the video. */
const STATES_A_LENGTH =
  /^\P{L}{0,4}(?:total |video )?(?:duration|length|run(?:ning)? ?time|total)\P{L}{1,20}$/iu

/** A closing bracket and a separator, such as ") - ". The minus of "-3 dB" is no separator. */
export const AFTER_A_TIME =
  /^[\])）】」]?(?:[.,;](?!\.))?\s*(?:[–—―:：|｜•·>→►➤=~]+|-+(?![\d-])>?)?/
/** A separator and an opening bracket, such as " - (" or a row of dots. */
export const BEFORE_A_TIME = /(?: \/|[-–—―:：|｜•·→@,\t]|\.{2,40}|…)?\s{0,8}[[(（【「]?$/
const BULLET = /^\s*(?:[-*•]|\d{1,3}[.)])\s+/
const ONLY_SEPARATORS = /^[\s()[\]|.,:;–—-]*$/
/** A letter, a digit or an emoji. */
export const HAS_WORDS = /[\p{L}\p{N}\p{So}]/u

export function scanLine(line: Line): ScannedLine {
  const text = line.text.replace(INVISIBLE_MARKS, '')
  const links = findLinks(text)
  const found = STATES_A_LENGTH.test(text) ? [] : findTimes(text, links)
  const [timesOfDay, times] = partition(found, (time) => Boolean(time.looksLikeTimeOfDay))
  const first = timeAtStart(text, times)
  const last = timeAtEnd(text, times)
  return {
    ...line,
    text,
    links,
    times,
    first,
    last,
    timeOfDay: timeAtStart(text, timesOfDay),
    hasWords: wordsAround({ text, first, last }, [first, ...links]) !== ''
  }
}

function timeAtStart(text: string, [time]: TimeInLine[]): TimeInLine | undefined {
  return time && BEFORE_A_FIRST_TIME.test(withoutLinks(text.slice(0, time.from))) ? time : undefined
}

function timeAtEnd(text: string, times: TimeInLine[]): TimeInLine | undefined {
  const time = times.at(-1)
  return time && AFTER_A_LAST_TIME.test(withoutLinks(text.slice(time.to))) ? time : undefined
}

export function isTimed(line: ScannedLine): boolean {
  return Boolean(line.first ?? line.last) || timedLinks(line).length > 0
}

export function timedLinks({ links }: ScannedLine): LinkInLine[] {
  return links.filter(({ videoId, startMs }) => videoId !== null && startMs !== null)
}

/** The link of a Markdown label such as `[1:20](address)`. */
export function linkBehind(time: Span, { text, links }: ScannedLine): LinkInLine | undefined {
  return links.find(({ from }) => from > time.to && from <= time.to + 2 && text[from] === '(')
}

/** The line without these spans, and without the bullet and the separators that went with them. */
export function wordsAround(
  { text, first, last }: Pick<ScannedLine, 'text' | 'first' | 'last'>,
  spans: (Span | undefined)[]
): string {
  const inOrder = spans.filter((span) => span !== undefined).sort((a, b) => a.from - b.from)
  const textBetween = (from: number, to: number): string =>
    text.slice(from, to).replace(from === 0 ? BULLET : AFTER_A_TIME, '')

  const pieces: string[] = []
  let position = 0
  for (const span of inOrder) {
    const piece = textBetween(position, span.from).replace(BEFORE_A_TIME, '')
    // What comes before a first time is a bullet, unless it is all that the line has, as in "1999 7:10".
    const isWholeNote = span === last && /\d/.test(piece)
    if (span !== first || isWholeNote) pieces.push(piece)
    position = span.to
  }
  pieces.push(textBetween(position, text.length))

  const withWords = pieces.filter((piece) => !ONLY_SEPARATORS.test(piece))
  return withWords.map((piece) => piece.trim()).join(' ')
}
