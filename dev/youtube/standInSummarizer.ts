import { setTimeout } from 'node:timers/promises'
import { cutAtSentence } from '@cuepin/server/summaries/sentences'
import type { Summarizer } from '@cuepin/server/summaries/summarizer'

/** Repeats the first sentences after a pause, and says that no model wrote them. */
export const standInSummarizer: Summarizer = {
  model: 'a stand-in',
  inputBytes: Infinity,
  summarize: async (spokenWords, signal) => {
    await setTimeout(1000, null, { signal })
    return `Stand-in summary, not from an AI model:\n${cutAtSentence(spokenWords, 200)}`
  }
}
