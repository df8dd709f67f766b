import {
  isSamePassage,
  MAX_SUMMARY_CHARACTERS,
  pastedText,
  ServiceError,
  type FailureCode
} from '@cuepin/core'
import type { Database } from '../database/database.ts'
import { captionVideo, wordsOf } from './captionVideo.ts'
import type { SummaryJob } from './jobs.ts'
import { countLookUp, countModelCall } from './limits.ts'
import { readLinkedClips, type LinkedClip } from './linkedClips.ts'
import type { SummaryParts } from './parts.ts'
import { closeRequest, findOpenRequest, TIMED_OUT, type Outcome } from './requests.ts'
import { cutAtSentence } from './sentences.ts'
import { summarizeInParts } from './summarizeInParts.ts'

/** The clip or the account was deleted, or a later request has replaced this one. */
class RequestWithdrawn extends Error {}

/** Runs one request for a summary, and stores its outcome. */
export async function summarize(
  parts: SummaryParts,
  job: SummaryJob,
  stopping: AbortSignal
): Promise<void> {
  const { db, log, settings, summarizer } = parts
  const clip = await findRequestedClip(db, job)
  if (!clip || !summarizer) return

  const timeLeftMs = job.requestedAt + settings.SUMMARY_TIMEOUT_SECONDS * 1000 - Date.now()
  if (timeLeftMs <= 0) return closeRequest(db, job, TIMED_OUT)
  const deadline = AbortSignal.timeout(timeLeftMs)
  const signal = AbortSignal.any([stopping, deadline])

  let answeredCalls = 0
  const callModel = async (passage: string): Promise<string> => {
    if (!(await findRequestedClip(db, job))) throw new RequestWithdrawn()
    await countModelCall(db, settings.SUMMARY_MODEL_CALLS_PER_DAY)
    const answer = await summarizer.summarize(passage, signal)
    answeredCalls++
    return answer
  }

  let outcome: Outcome
  try {
    const words = await spokenText(parts, job.userId, clip)
    const answer = await summarizeInParts(words, summarizer.inputBytes, callModel)
    const text = cutAtSentence(answer, MAX_SUMMARY_CHARACTERS)
    const { youtubeVideoId, startMs, endMs } = clip
    outcome = { status: 'ready', text, model: summarizer.model, youtubeVideoId, startMs, endMs }
  } catch (err) {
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

async function findRequestedClip(db: Database, job: SummaryJob): Promise<LinkedClip | undefined> {
  if (!(await findOpenRequest(db, job))) return undefined
  const [clip] = await readLinkedClips(db, job.userId, [job.clipId])
  return clip
}

/** The words that the server holds for the clip, or else those that it can fetch now. */
async function spokenText(parts: SummaryParts, userId: string, clip: LinkedClip): Promise<string> {
  const { words } = clip
  if (words?.text && (pastedText(words) || isSamePassage(words, clip))) return words.text

  await countLookUp(parts.db, userId)
  const { text, errorCode } = wordsOf(await captionVideo(parts, userId, clip.youtubeVideoId), clip)
  if (errorCode) throw new ServiceError(errorCode)
  return text
}
