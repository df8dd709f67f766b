import { ServiceError } from '@cuepin/core'
import { splitIntoParts } from './sentences.ts'

/**
 * Summarizes text of any length. A model's server may silently drop what does not fit, so long text
 * is summarized part by part, and then those summaries are.
 */
export async function summarizeInParts(
  words: string,
  partBytes: number,
  summarizePart: (part: string) => Promise<string>
): Promise<string> {
  let text = words
  while (Buffer.byteLength(text) > partBytes) {
    const summaries: string[] = []
    for (const part of splitIntoParts(text, partBytes)) summaries.push(await summarizePart(part))

    const joined = summaries.join('\n')
    if (Buffer.byteLength(joined) >= Buffer.byteLength(text)) {
      throw new ServiceError('model-failed', 'The summaries were no shorter than the text')
    }
    text = joined
  }
  return summarizePart(text)
}
