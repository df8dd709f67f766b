import { disassemble } from 'es-hangul'
import { escapeRegExp, memoize } from 'es-toolkit'
import { graphemeSegments } from 'unicode-segmenter/grapheme'
import { foldText } from './fold.ts'

const BETWEEN_WORDS = /[\s,、。،]+/
const AROUND_A_WORD = /^["'(«「¿¡]+|["')»」.?!:;]+$/g

/** As in "1,000" and "1.000", but not in "3.5", "0.125" or "2019,2020". */
const THOUSANDS_SEPARATOR = /(?<=[1-9]|\d\d)(?<!\d{4})[.,](?=\d{3})/g
/** A mark that people often leave out of a word, as of "won't", "x-ray", "U.S.A" or "1,000". */
const JOINER = String.raw`(?:['"-]|(?<!\d)\.|${THOUSANDS_SEPARATOR.source})`
const INNER_JOINER = new RegExp(String.raw`(?<=[\p{L}\p{M}\p{N}])${JOINER}(?=[\p{L}\p{N}])`, 'gu')
const INNER_HYPHEN = /(?<=[\p{L}\p{M}\p{N}])-(?=[\p{L}\p{N}])/u
const BETWEEN_PARTS = String.raw`['"\s-]?`

const KOREAN_SYLLABLE = /[\uac00-\ud7a3]/g

/** A Japanese keyboard shows "くじｒ" on the way to "くじら". */
const UNFINISHED_KANA = /(?<=[\u3041-\u3096])[b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,2}$/

/** A digit, or a letter of the Latin, Greek, Cyrillic or Armenian alphabet. */
const ALPHANUMERIC = String.raw`[\da-z\u00c0-\u058f]`
const SHORT_WORD = new RegExp(`^${ALPHANUMERIC}{1,2}$`)

/** A stretch of a text, as indexes into the string. */
interface Span {
  start: number
  end: number
}

export interface TextPiece {
  text: string
  isMatch: boolean
}

// NFKD gives the letters in the form that `foldText` gives to one that is typed alone.
const keysOfSyllable = memoize((syllable: string) => disassemble(syllable).normalize('NFKD'))

/**
 * The form in which search compares text. A Korean syllable changes with each key that is pressed
 * for it, so it is spelt out as those keys.
 */
export function searchableText(text: string): string {
  return foldText(text).replace(KOREAN_SYLLABLE, (syllable) => keysOfSyllable(syllable))
}

const searchableCharacter = memoize(searchableText)

/** Removes the marks inside words that people often leave out. */
export function withoutJoiners(text: string): string {
  return text.replace(INNER_JOINER, '')
}

/** The words of a search. A text matches when it holds all of them, in any order. */
export function searchWords(search: string): string[] {
  return searchableText(search.replace(UNFINISHED_KANA, ''))
    .replace(THOUSANDS_SEPARATOR, '')
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map((word) => word.replace(AROUND_A_WORD, '') || word)
}

/** "well-known" has two parts. A text may have a hyphen, a space or nothing between them. */
export function wordParts(word: string): string[] {
  return word.split(INNER_HYPHEN).map(withoutJoiners)
}

/** Finds one of `searchWords` in a `searchableText`. A short word is found only at a word's start. */
export function wordPattern(word: string): RegExp {
  const parts = wordParts(word).map((part) => [...part].map(escapeRegExp).join(`${JOINER}?`))
  const letters = parts.join(BETWEEN_PARTS)
  const isShort = parts.length === 1 && SHORT_WORD.test(withoutJoiners(word))
  return new RegExp(isShort ? `(?<!${ALPHANUMERIC})${letters}` : letters)
}

/** Where these search words are in a text as it was written. */
export function findMatches(text: string, words: string[]): Span[] {
  const longestFirst = [...words].sort((a, b) => b.length - a.length)
  const anyWord = new RegExp(longestFirst.map((word) => wordPattern(word).source).join('|'), 'g')

  // Folding changes lengths, so each folded position remembers the character that it came from.
  let folded = ''
  const origins: Span[] = []
  for (const { segment, index } of graphemeSegments(text)) {
    folded += searchableCharacter(segment)
    const origin = { start: index, end: index + segment.length }
    while (origins.length < folded.length) origins.push(origin)
  }

  return [...folded.matchAll(anyWord)].map((match) => ({
    start: origins[match.index]?.start ?? 0,
    end: origins[match.index + match[0].length - 1]?.end ?? 0
  }))
}

/** Splits a text into the pieces that a search matches and the pieces between them. */
export function markMatches(text: string, search: string): TextPiece[] {
  const words = search ? searchWords(search) : []
  if (words.length === 0) return [{ text, isMatch: false }]

  const pieces: TextPiece[] = []
  let position = 0
  for (const { start, end } of findMatches(text, words)) {
    pieces.push({ text: text.slice(position, start), isMatch: false })
    // Two matches can share a character that folds to several, such as a Korean syllable.
    pieces.push({ text: text.slice(Math.max(position, start), end), isMatch: true })
    position = end
  }
  pieces.push({ text: text.slice(position), isMatch: false })
  return pieces.filter((piece) => piece.text !== '')
}
