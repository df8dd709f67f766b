import {
  ApiError,
  parseRow,
  ServiceError,
  timeAfter,
  type FailureCode,
  type Summary
} from '@cuepin/core'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { readRows, writeRows } from '../sync/libraryRows.ts'
import type { SummaryJob } from './jobs.ts'
import { countSummary, modelCallsToday, uncountSummary } from './limits.ts'
import type { SummaryParts } from './parts.ts'

/** Every other failure is for the server's own reasons, and does not count as one of the day's. */
const FAULTS_OF_THE_CLIP: FailureCode[] = [
  'no-captions',
  'no-speech',
  'too-long',
  'video-unavailable'
]

/** A running job gets this long after its deadline to record why it failed. */
const GRACE_SECONDS = 3

export type Outcome =
  | ({ status: 'ready' } & Pick<Summary, 'text' | 'model' | 'youtubeVideoId' | 'startMs' | 'endMs'>)
  | { status: 'failed'; errorCode: FailureCode }

export const TIMED_OUT: Outcome = { status: 'failed', errorCode: 'timed-out' }

export function openRequest(
  { db, jobs, settings, summarizer }: SummaryParts,
  userId: string,
  clipId: string
): Promise<Summary> {
  return withUserLock(db, userId, async (tx) => {
    const [clip] = await readRows(tx, userId, 'clips', [clipId])
    if (!clip) throw new ApiError(404, 'no-such-clip', 'The server does not have this clip.')
    const [video] = await readRows(tx, userId, 'videos', [clip.videoId])
    if (!video?.youtubeVideoId) throw new ApiError(409, 'no-link', 'Add link first')
    if (!summarizer) throw new ServiceError('model-off')

    const [earlier] = await readRows(tx, userId, 'summaries', [clipId])
    const requestedAt = timeAfter(earlier?.updatedAt ?? 0, Date.now())
    await countSummary(tx, userId, requestedAt)
    if ((await modelCallsToday(tx)) >= settings.SUMMARY_MODEL_CALLS_PER_DAY) {
      throw new ServiceError('model-limit')
    }

    const summary: Summary = {
      id: clipId,
      text: null,
      model: summarizer.model,
      youtubeVideoId: video.youtubeVideoId,
      startMs: clip.startMs,
      endMs: clip.endMs,
      createdAt: requestedAt,
      ...earlier,
      status: 'requested',
      errorCode: null,
      updatedAt: requestedAt
    }
    await writeRows(tx, userId, 'summaries', [summary])

    const job = { userId, clipId, requestedAt }
    await jobs.add(tx, 'summarize', job)
    // This one ends the request if the other is never run, or the server dies while running it.
    await jobs.add(tx, 'summaryDeadline', job, settings.SUMMARY_TIMEOUT_SECONDS + GRACE_SECONDS)
    return summary
  })
}

/** Nothing if the request has ended, a later one has replaced it, or its clip was deleted. */
export async function findOpenRequest(
  db: Database,
  { userId, clipId, requestedAt }: SummaryJob
): Promise<Summary | undefined> {
  const summaries = await readRows(db, userId, 'summaries', [clipId])
  return summaries.find(
    ({ status, updatedAt }) => status === 'requested' && updatedAt === requestedAt
  )
}

export function closeRequest(db: Database, job: SummaryJob, outcome: Outcome): Promise<void> {
  return withUserLock(db, job.userId, async (tx) => {
    const summary = await findOpenRequest(tx, job)
    if (!summary) return

    const closed = { ...summary, ...outcome, updatedAt: timeAfter(summary.updatedAt, Date.now()) }
    await writeRows(tx, job.userId, 'summaries', [parseRow('summaries', closed)])
    if (outcome.status === 'failed' && !FAULTS_OF_THE_CLIP.includes(outcome.errorCode)) {
      await uncountSummary(tx, job.userId, job.requestedAt)
    }
  })
}
