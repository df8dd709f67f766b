import {
  parseRow,
  ServiceError,
  timeAfter,
  type FailureCode,
  type Passage,
  type Summary
} from '@cuepin/core'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { readRows, writeRows } from '../sync/libraryRows.ts'
import { readClipWords } from './clipWords.ts'
import type { SummaryJob } from './jobs.ts'
import { countSummary, modelCallsToday, uncountSummary } from './limits.ts'
import type { SummaryParts } from './parts.ts'

/** A running job gets this long after its deadline to record why it failed. */
const GRACE_SECONDS = 3

export type Outcome =
  | ({ status: 'ready' } & Passage & Pick<Summary, 'text' | 'model' | 'wordsHash'>)
  | { status: 'failed'; errorCode: FailureCode }

export const TIMED_OUT: Outcome = { status: 'failed', errorCode: 'timed-out' }

export function openRequest(
  { db, jobs, settings, summarizer }: SummaryParts,
  userId: string,
  clipId: string
): Promise<Summary> {
  return withUserLock(db, userId, async (tx) => {
    if (!summarizer) throw new ServiceError('model-off')
    const { youtubeVideoId, startMs, endMs } = await readClipWords(tx, userId, clipId)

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
      youtubeVideoId,
      startMs,
      endMs,
      wordsHash: null,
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
    // Any failure but the clip's own length does not count as one of the day's summaries.
    if (outcome.status === 'failed' && outcome.errorCode !== 'too-long') {
      await uncountSummary(tx, job.userId, job.requestedAt)
    }
  })
}
