import {
  ApiError,
  parseRow,
  ServiceError,
  timeAfter,
  wordsOfClip,
  type FailureCode,
  type Passage,
  type SpokenWords,
  type Summary
} from '@cuepin/core'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { readRows, storeOwnRows } from '../sync/libraryRows.ts'
import type { SummaryContext } from './context.ts'
import type { SummaryJob } from './jobs.ts'
import { countSummary, modelCallsToday, uncountSummary } from './limits.ts'
import type { SummaryLimits } from './settings.ts'

/** A running job gets this long after its deadline to record why it failed. */
const GRACE_SECONDS = 3

export type Outcome =
  | ({ status: 'ready' } & Passage & Pick<Summary, 'text' | 'model' | 'wordsHash'>)
  | { status: 'failed'; errorCode: FailureCode }

export const TIMED_OUT: Outcome = { status: 'failed', errorCode: 'timed-out' }

export function deadlineOf(requestedAt: number, settings: SummaryLimits): number {
  return requestedAt + settings.SUMMARY_TIMEOUT_SECONDS * 1000
}

/** Marks the clip's summary as requested, counts it for the day, and queues the work. */
export function openRequest(
  { db, jobs, settings, summarizer }: SummaryContext,
  userId: string,
  clipId: string
): Promise<Summary> {
  return withUserLock(db, userId, async (tx) => {
    if (!summarizer) throw new ServiceError('model-off')
    const { youtubeVideoId, startMs, endMs } = await readClipWords(tx, userId, clipId)

    const [earlier] = await readRows(tx, userId, 'summaries', [clipId])
    if (earlier?.status === 'requested') {
      // A double tap, a retry or a tap on another device joins the request that is under way.
      if (Date.now() < deadlineOf(earlier.updatedAt, settings)) return earlier
      // That one has timed out, and its job will not find it once it is replaced.
      await uncountSummary(tx, userId, earlier.updatedAt)
    }

    const requestedAt = timeAfter(earlier?.updatedAt ?? 0, Date.now())
    await countSummary(tx, userId, requestedAt)
    if ((await modelCallsToday(tx)) >= settings.SUMMARY_MODEL_CALLS_PER_DAY) {
      throw new ServiceError('model-limit')
    }

    const blank = {
      id: clipId,
      text: null,
      model: summarizer.model,
      youtubeVideoId,
      startMs,
      endMs,
      wordsHash: null,
      createdAt: requestedAt
    }
    // An earlier summary keeps its text and range until the new one is ready.
    const summary: Summary = {
      ...blank,
      ...earlier,
      status: 'requested',
      errorCode: null,
      updatedAt: requestedAt
    }
    await storeOwnRows(tx, userId, 'summaries', [summary])

    const job = { userId, clipId, requestedAt }
    await jobs.add(tx, 'summarize', job)
    // This one ends the request if the other is never run, or the server dies while running it.
    await jobs.add(tx, 'summaryDeadline', job, settings.SUMMARY_TIMEOUT_SECONDS + GRACE_SECONDS)
    return summary
  })
}

/** Undefined if the request has ended, a later one has replaced it, or its clip was deleted. */
export async function findOpenRequest(
  db: Database,
  { userId, clipId, requestedAt }: SummaryJob
): Promise<Summary | undefined> {
  const [summary] = await readRows(db, userId, 'summaries', [clipId])
  const isOpen = summary?.status === 'requested' && summary.updatedAt === requestedAt
  return isOpen ? summary : undefined
}

/** Stores a request's outcome, unless the request is no longer open. */
export function closeRequest(db: Database, job: SummaryJob, outcome: Outcome): Promise<void> {
  return withUserLock(db, job.userId, async (tx) => {
    const summary = await findOpenRequest(tx, job)
    if (!summary) return

    const closed = { ...summary, ...outcome, updatedAt: timeAfter(summary.updatedAt, Date.now()) }
    await storeOwnRows(tx, job.userId, 'summaries', [parseRow('summaries', closed)])
    // A failed request is given back to the user. One that was too long is not, because it has
    // used the model's time and would do so again.
    if (outcome.status === 'failed' && outcome.errorCode !== 'too-long') {
      await uncountSummary(tx, job.userId, job.requestedAt)
    }
  })
}

/** The words that the server holds for a clip. If there are none to summarize, it throws why. */
export async function readClipWords(
  db: Database,
  userId: string,
  clipId: string
): Promise<SpokenWords> {
  const [clip] = await readRows(db, userId, 'clips', [clipId])
  if (!clip) throw new ApiError(404, 'no-such-clip', 'The server does not have this clip.')
  const [video] = await readRows(db, userId, 'videos', [clip.videoId])
  if (!video?.youtubeVideoId) throw new ApiError(409, 'no-link', 'Add link first')

  const [spokenWords = null] = await readRows(db, userId, 'spokenWords', [clipId])
  const words = wordsOfClip({ ...clip, video, spokenWords })
  if (!words) throw new ServiceError('no-words')
  return words
}
