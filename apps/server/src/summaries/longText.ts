import { firstCharacters, ServiceError } from '@cuepin/core'

/**
 * Summarizes text of any length. A model's server may silently drop what does not fit, so long text
 * is summarized chunk by chunk, and then those summaries are summarized.
 */
export async function summarizeInChunks(
  words: string,
  chunkBytes: number,
  summarizeChunk: (chunk: string) => Promise<string>
): Promise<string> {
  let text = words
  while (Buffer.byteLength(text) > chunkBytes) {
    const summaries: string[] = []
    for (const chunk of splitIntoChunks(text, chunkBytes)) {
      summaries.push(await summarizeChunk(chunk))
    }

    const joined = summaries.join('\n')
    if (Buffer.byteLength(joined) >= Buffer.byteLength(text)) {
      throw new ServiceError('model-failed', 'The summaries were no shorter than the text')
    }
    text = joined
  }
  return summarizeChunk(text)
}

/** Chunks that each end at a sentence where they can, and together are the whole text. */
export function splitIntoChunks(text: string, maxBytes: number): string[] {
  const chunks: string[] = []
  let rest = text
  while (Buffer.byteLength(rest) > maxBytes) {
    // `encodeInto` stops when the buffer is full, and says how much of the string it has read.
    const { read: lengthThatFits } = new TextEncoder().encodeInto(rest, new Uint8Array(maxBytes))
    const chunk = cutBefore(rest, lengthThatFits)
    chunks.push(chunk)
    rest = rest.slice(chunk.length)
  }
  return [...chunks, rest]
}

/** As many whole sentences as fit. */
export function cutAtSentence(text: string, maxCharacters: number): string {
  const lengthThatFits = firstCharacters(text, maxCharacters).length
  // The space after a full stop belongs to its sentence, but need not fit.
  const overflow = text.slice(lengthThatFits).trimStart()
  return cutBefore(text, text.length - overflow.length).trimEnd()
}

/** Cuts before the sentence that holds `index`, or before the word if that would leave nothing. */
function cutBefore(text: string, index: number): string {
  for (const granularity of ['sentence', 'word'] as const) {
    const segment = new Intl.Segmenter('en', { granularity }).segment(text).containing(index)
    if (segment && segment.index > 0) return text.slice(0, segment.index)
  }
  return text.slice(0, index)
}
