import { firstCharacters } from '@cuepin/core'

/** The text before the sentence that holds this place, or before the word if that leaves nothing. */
function textBefore(text: string, place: number): string {
  for (const granularity of ['sentence', 'word'] as const) {
    const start = new Intl.Segmenter('en', { granularity }).segment(text).containing(place)?.index
    if (start) return text.slice(0, start)
  }
  return text.slice(0, place)
}

/** As many whole sentences as fit. */
export function cutAtSentence(text: string, mostCharacters: number): string {
  const rest = text.slice(firstCharacters(text, mostCharacters).length).trimStart()
  return textBefore(text, text.length - rest.length).trimEnd()
}

/** Parts that each end at a sentence where they can, and together are the whole text. */
export function splitIntoParts(text: string, mostBytes: number): string[] {
  const parts: string[] = []
  let rest = text
  while (Buffer.byteLength(rest) > mostBytes) {
    const { read: fitting } = new TextEncoder().encodeInto(rest, new Uint8Array(mostBytes))
    const part = textBefore(rest, fitting)
    parts.push(part)
    rest = rest.slice(part.length)
  }
  return [...parts, rest]
}
