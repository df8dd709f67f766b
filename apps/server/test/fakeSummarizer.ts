import type { Summarizer } from '../src/summaries/summarizer.ts'

export interface FakeSummarizer extends Summarizer {
  /** The words of each call so far. */
  passages: string[]
  /** Replace it to give other text, to throw or to wait. */
  answer: Summarizer['summarize']
}

export function createFakeSummarizer(): FakeSummarizer {
  const fake: FakeSummarizer = {
    model: 'fake-model',
    inputBytes: 8000,
    passages: [],
    answer: async (words) => `In short: ${words}`,
    summarize: (words, signal) => {
      fake.passages.push(words)
      return fake.answer(words, signal)
    }
  }
  return fake
}
