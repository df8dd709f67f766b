import { maxBy, memoize, sumBy } from 'es-toolkit'
import { onOneLine } from '../text/characters.ts'
import { withWesternDigits } from '../text/fold.ts'
import type { TranscriptLine } from './lines.ts'

// YouTube's panel labels each time for screen readers, and a copy joins that label to the words:
// "1 minute, 4 secondsthe boats lift". Only the names of the units show where the words begin.

/** The languages that YouTube's site comes in. */
const LANGUAGES = `
  en af am ar as az be bg bn bs ca cs da de el es et eu fa fi fil fr gl gu he hi hr hu hy id is it
  ja ka kk km kn ko ky lo lt lv mk ml mn mr ms my nb ne nl or pa pl pt ro ru si sk sl sq sr sv sw
  ta te th tr uk ur uz vi zh-CN zh-TW zu`
  .trim()
  .split(/\s+/)

/** What stands between two parts of a label is no longer than ", and ". */
const LONGEST_SEPARATOR = 6
const LONGEST_LABEL = 80

type Unit = 'hour' | 'minute' | 'second'
type NameAmount = (amount: number) => string

const unitNamesIn = memoize((language: string): Record<Unit, NameAmount> => {
  const namesOf = (unit: Unit): NameAmount =>
    memoize((amount: number) => {
      const name = amount.toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' })
      return withWesternDigits(onOneLine(name))
    })
  return { hour: namesOf('hour'), minute: namesOf('minute'), second: namesOf('second') }
})

/** The language of the labels that these lines start with, or null if most have none. */
export function findLabelLanguage(lines: TranscriptLine[]): string | null {
  // Looking through the languages takes a moment, and nearly every label has a number.
  const numbered = lines.filter((line) => /\d/.test(startOf(line)))
  if (numbered.length === 0) return null

  const likeliest = maxBy(LANGUAGES, (language) =>
    sumBy(numbered, (line) => labelLength(line, language))
  )
  if (!likeliest) return null
  const labelled = lines.filter((line) => labelLength(line, likeliest) > 0)
  return labelled.length >= lines.length / 2 ? likeliest : null
}

export function withoutLabel(line: TranscriptLine, language: string): string {
  // YouTube's Arabic ends a unit with a vowel mark that Unicode's names leave out.
  return line.text.slice(labelLength(line, language)).replace(/^\p{M}/u, '')
}

/** Zero unless the text starts with a label whose numbers are those of the line's own time. */
function labelLength(line: TranscriptLine, language: string): number {
  const text = startOf(line)
  let length = 0
  for (const [unit, amount] of partsOf(line.startMs)) {
    const spaced = unitNamesIn(language)[unit](amount)
    const name = text.includes(spaced) ? spaced : spaced.replace(' ', '')
    const nameStart = text.indexOf(name, length)
    const latestStart = length === 0 ? 0 : length + LONGEST_SEPARATOR
    if (nameStart === -1 || nameStart > latestStart) return 0
    length = nameStart + name.length
  }
  return length
}

function startOf({ text }: TranscriptLine): string {
  return withWesternDigits(text.slice(0, LONGEST_LABEL))
}

/** A label leaves out the parts that are zero. */
function partsOf(ms: number): [Unit, number][] {
  const seconds = Math.floor(ms / 1000)
  if (seconds === 0) return [['second', 0]]
  const parts: [Unit, number][] = [
    ['hour', Math.floor(seconds / 3600)],
    ['minute', Math.floor(seconds / 60) % 60],
    ['second', seconds % 60]
  ]
  return parts.filter(([, amount]) => amount > 0)
}
