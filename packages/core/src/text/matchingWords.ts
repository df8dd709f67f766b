import { partition } from 'es-toolkit'
import type { FullClip } from '../model/fullClip.ts'
import { noteText } from '../notes/note.ts'
import { firstCharacters, lastCharacters, onOneLine } from './characters.ts'
import { findMatches, searchableText, searchWords, wordPattern } from './search.ts'

const CHARACTERS_BEFORE = 20
const CHARACTERS_AFTER = 120

export interface MatchingWords {
  source: 'Note' | 'Spoken' | 'Summary'
  text: string
}

/** The passage that made a clip match a search, or null if only its title or channel did. */
export function matchingWords(clip: FullClip, search: string): MatchingWords | null {
  const longestFirst = searchWords(search).sort((a, b) => b.length - a.length)
  if (longestFirst.length === 0) return null

  // A list shows each clip's title and channel anyway, so words that are in neither are tried first.
  const names = searchableText(`${clip.video.title} ${clip.video.channel}`)
  const [inNames, elsewhere] = partition(longestFirst, (word) => wordPattern(word).test(names))

  const passages = [
    { source: 'Note', text: noteText(clip.note) },
    { source: 'Spoken', text: clip.spokenWords?.text ?? '' },
    { source: 'Summary', text: clip.summary?.text ?? '' }
  ] as const

  for (const word of [...elsewhere, ...inNames]) {
    const passage = passages.find(({ text }) => wordPattern(word).test(searchableText(text)))
    if (passage) return { source: passage.source, text: excerpt(onOneLine(passage.text), word) }
  }
  return null
}

function excerpt(text: string, word: string): string {
  const start = findMatches(text, [word])[0]?.start ?? 0
  const before = lastCharacters(text.slice(0, start), CHARACTERS_BEFORE)
  const after = firstCharacters(text.slice(start), CHARACTERS_AFTER)

  // An opening that was cut may start in the middle of a word, so that word goes.
  const opening = before.length < start ? `…${before.replace(/^\S* /, '')}` : before
  const ending = start + after.length < text.length ? '…' : ''
  return opening + after + ending
}
