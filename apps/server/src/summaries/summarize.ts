import { hashOfWords, MAX_SUMMARY_CHARACTERS, ServiceError, type FailureCode } from '@cuepin/core'
import { pick } from 'es-toolkit'
import type { SummaryContext } from './context.ts'
import type { SummaryJob } from './jobs.ts'
import { countModelCall } from './limits.ts'
import { cutAtSentence, summarizeInChunks } from './longText.ts'
import {
  closeRequest,
  deadlineOf,
  findOpenRequest,
  readClipWords,
  TIMED_OUT,
  type Outcome
} from './requests.ts'

/** The clip or the account was deleted, or a later request has replaced this one. */
class RequestWithdrawn extends Error {}

/** Runs one request for a summary, and stores its outcome. */
export async function summarize(
  context: SummaryContext,
  job: SummaryJob,
  stopping: AbortSignal
): Promise<void> {
  const { db, log, settings, summarizer } = context
  if (!summarizer || !(await findOpenRequest(db, job))) return

  const timeLeftMs = deadlineOf(job.requestedAt, settings) - Date.now()
  if (timeLeftMs <= 0) return closeRequest(db, job, TIMED_OUT)
  const deadline = AbortSignal.timeout(timeLeftMs)
  const signal = AbortSignal.any([stopping, deadline])

  let answeredCalls = 0
  const callModel = async (passage: string): Promise<string> => {
    if (!(await findOpenRequest(db, job))) throw new RequestWithdrawn()
    await countModelCall(db, settings.SUMMARY_MODEL_CALLS_PER_DAY)
    const answer = await summarizer.summarize(passage, signal)
    answeredCalls++
    return answer
  }

  let outcome: Outcome
  try {
    const words = await readClipWords(db, job.userId, job.clipId)
    const answer = await summarizeInChunks(words.text, summarizer.inputBytes, callModel)
    const text = cutAtSentence(answer, MAX_SUMMARY_CHARACTERS)
    // Pasted words keep their video and range when the clip moves, and so does their summary.
    const passage = pick(words, ['youtubeVideoId', 'startMs', 'endMs'])
    const wordsHash = hashOfWords(words.text)
    outcome = { status: 'ready', text, model: summarizer.model, ...passage, wordsHash }
  } catch (err) {
    // A server that is stopping leaves the request open, and the job goes back to its queue.
    stopping.throwIfAborted()
    if (err instanceof RequestWithdrawn) {
      log.info('A summary is no longer wanted')
      return
    }
    log.warn({ err }, 'A summary failed')
    let errorCode: FailureCode = err instanceof ServiceError ? err.code : 'model-failed'
    // If the model was answering, the time went on the clip's length, and a retry would not help.
    if (deadline.aborted) errorCode = answeredCalls > 0 ? 'too-long' : 'timed-out'
    outcome = { status: 'failed', errorCode }
  }
  await closeRequest(db, job, outcome)
}
