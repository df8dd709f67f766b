import { memoize } from 'es-toolkit'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import type { FullClip } from '../model/fullClip.ts'
import { noteText } from '../notes/note.ts'
import { onOneLine } from './characters.ts'
import { foldText, searchWords } from './fold.ts'

const CHARACTERS_BEFORE = 20
const CHARACTERS_AFTER = 120

export interface MatchingWords {
  source: 'Note' | 'Spoken' | 'Summary'
  before: string
  match: string
  after: string
}

/** The passage that made a clip match a search, or null if only its title or channel did. */
export function matchingWords(clip: FullClip, search: string): MatchingWords | null {
  const words = searchWords(search).sort((a, b) => b.length - a.length)
  if (words.length === 0) return null

  const passages = [
    { source: 'Note', text: noteText(clip.note) },
    { source: 'Spoken', text: clip.spokenWords?.text ?? '' },
    { source: 'Summary', text: clip.summary?.text ?? '' }
  ] as const

  for (const word of words) {
    const passage = passages.find(({ text }) => foldText(text).includes(word))
    if (passage) return { source: passage.source, ...excerpt(passage.text, word) }
  }
  return null
}

function excerpt(text: string, word: string): Omit<MatchingWords, 'source'> {
  // Folding changes lengths, so the match is found in the folded characters and cut from the real.
  const characters = [...splitGraphemes(onOneLine(text))]
  const folded = characters.map(memoize(foldText))
  const owners = folded.flatMap((piece, index) => Array<number>(piece.length).fill(index))
  const foldedText = folded.join('')
  const atWordStart = ` ${foldedText}`.indexOf(` ${word}`)
  const at = atWordStart >= 0 ? atWordStart : foldedText.indexOf(word)

  const start = owners[at] ?? 0
  const end = (owners[at + word.length - 1] ?? 0) + 1
  const before = characters.slice(Math.max(0, start - CHARACTERS_BEFORE), start).join('')
  const after = characters.slice(end, end + CHARACTERS_AFTER).join('')
  return {
    before: start > CHARACTERS_BEFORE ? `…${before.replace(/^\S* /, '')}` : before,
    match: characters.slice(start, end).join(''),
    after: end + CHARACTERS_AFTER < characters.length ? `${after}…` : after
  }
}
