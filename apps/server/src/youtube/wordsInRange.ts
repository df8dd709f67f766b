import type { TimeRange } from '@cuepin/core'
import type { Cue } from './youtube.ts'

// These scripts put no space between words, and one there would hide a phrase from search.
const UNSPACED = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}]`
const JOIN_WITHOUT_SPACE = new RegExp(`(?<=${UNSPACED})\n(?=${UNSPACED})`, 'gu')

/** Every cue that is at least partly in the range, as running text. */
export function wordsInRange(cues: Cue[], { startMs, endMs }: TimeRange): string {
  return cues
    .filter((cue) => cue.startMs < endMs && cue.endMs > startMs)
    .map(({ text }) => text)
    .join('\n')
    .replace(JOIN_WITHOUT_SPACE, '')
    .replaceAll('\n', ' ')
}
