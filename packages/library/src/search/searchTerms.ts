import { searchableText, searchWords, storableText, withoutJoiners, wordParts } from '@cuepin/core'
import { uniq } from 'es-toolkit'

// The index finds any run of three characters or more. To find shorter ones, every term is stored
// after two spaces, which makes "a" and "ai" three characters long at the start of a word. A term
// is a word of an alphabet, or one character of any other script, so "量子" is found mid-sentence.
const TERM = /[\da-z\u00c0-\u0dff\u1100-\u11ff]+|\S/gu
const GAP = '  '

// Hebrew and Arabic join "the" and "and" to a word, so one of two letters can be another's ending.
const JOINED_ENDING = /[\u05d0-\u05ea\u0621-\u064a]{2}(?![\u05d0-\u05ea\u0621-\u064a])/g

// Korean is stored letter by letter, and a syllable of two letters can be anywhere in a word.
const SHORT_SYLLABLE = /[\u1100-\u1112][\u1161-\u1175]/g

function spacedTerms(folded: string): string {
  return (folded.match(TERM) ?? []).join(GAP)
}

export function indexedText(text: string): string {
  const folded = searchableText(text)
  const extraTerms = new Set([
    ...(folded.match(JOINED_ENDING) ?? []),
    ...(folded.match(SHORT_SYLLABLE) ?? []),
    ...joinedWords(folded).map(spacedTerms)
  ])
  return ['', spacedTerms(folded), ...extraTerms].join(GAP)
}

/** "gpt-4" is also stored as "gpt4", so that it is found whole as well as by each of its parts. */
function joinedWords(folded: string): string[] {
  const joined: string[] = []
  for (const word of folded.split(/\s+/)) {
    // Few words have such a mark, and this test is much quicker than `withoutJoiners`.
    if (!/['".,-]/.test(word)) continue
    const plain = withoutJoiners(word)
    if (plain !== word) joined.push(plain)
  }
  return joined
}

/** The FTS5 query for what a person typed, or '' if that holds no word. Each word is quoted. */
export function matchQuery(search: string): string {
  return searchWords(storableText(search))
    .map(wordParts)
    .map((parts) => {
      const spellings = uniq([parts.join(''), parts.join(' ')])
      return `(${spellings.map(quotedTerms).join(' OR ')})`
    })
    .join(' AND ')
}

function quotedTerms(folded: string): string {
  return `"${paddedToThree(spacedTerms(folded)).replaceAll('"', '""')}"`
}

// Not `padStart`, which counts an emoji as two.
function paddedToThree(terms: string): string {
  return ' '.repeat(Math.max(0, 3 - [...terms].length)) + terms
}
