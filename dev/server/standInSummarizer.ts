import { setTimeout } from 'node:timers/promises'
import { ServiceError } from '@cuepin/core'
import { cutAtSentence } from '@cuepin/server/summaries/longText'
import type { Summarizer } from '@cuepin/server/summaries/summarizer'

/** Paste these into a clip to see a summary fail. */
const FAILING_WORDS = 'fail on purpose'

/** Repeats the first sentences after a pause, and says that no model wrote them. */
export const standInSummarizer: Summarizer = {
  model: 'a stand-in',
  inputBytes: Infinity,
  summarize: async (spokenWords, signal) => {
    await setTimeout(1000, null, { signal })
    if (spokenWords.includes(FAILING_WORDS)) throw new ServiceError('model-failed')
    return `Stand-in summary, not from an AI model:\n${cutAtSentence(spokenWords, 200)}`
  }
}
