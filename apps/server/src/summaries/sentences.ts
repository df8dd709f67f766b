import { firstCharacters, fitsCharacters } from '@cuepin/core'

const GRANULARITIES = ['sentence', 'word', 'grapheme'] as const

function segmentsOf(text: string, granularity: (typeof GRANULARITIES)[number]): string[] {
  return Array.from(
    new Intl.Segmenter('en', { granularity }).segment(text),
    ({ segment }) => segment
  )
}

/** Drops the sentence that the text breaks off in, or the word if it has only one sentence. */
function withoutBrokenEnd(text: string): string {
  for (const granularity of GRANULARITIES) {
    const whole = segmentsOf(text, granularity).slice(0, -1).join('')
    if (whole) return whole
  }
  return text
}

/** As many whole sentences as fit. */
export function cutAtSentence(text: string, mostCharacters: number): string {
  if (fitsCharacters(text, mostCharacters)) return text
  return withoutBrokenEnd(firstCharacters(text, mostCharacters + 1)).trimEnd()
}

/** Parts that each end at a sentence where they can, and together are the whole text. */
export function splitIntoParts(text: string, mostBytes: number): string[] {
  const parts: string[] = []
  let rest = text
  while (Buffer.byteLength(rest) > mostBytes) {
    const { read: fitting } = new TextEncoder().encodeInto(rest, new Uint8Array(mostBytes))
    const part = withoutBrokenEnd(rest.slice(0, fitting))
    parts.push(part)
    rest = rest.slice(part.length)
  }
  return [...parts, rest]
}
