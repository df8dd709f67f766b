import type { Database } from '../database/database.ts'
import type { Route } from '../http/route.ts'
import type { AfterPush } from '../sync/push.ts'
import { fillCaptions, queueCaptions } from './fillCaptions.ts'
import { startJobs } from './jobs.ts'
import { forgetLookUps } from './limits.ts'
import type { SummaryParts } from './parts.ts'
import { closeRequest, TIMED_OUT } from './requests.ts'
import { summaryRoutes } from './routes.ts'
import { summarize } from './summarize.ts'

export interface Summaries {
  routes: Route[]
  afterPush: AfterPush
  /** Erases what no foreign key reaches. Call it in the transaction that deletes the account. */
  forgetUser: (tx: Database, userId: string) => Promise<void>
  stop: () => Promise<void>
}

/** Starts the background work behind summaries and spoken words. */
export async function startSummaries(given: Omit<SummaryParts, 'jobs'>): Promise<Summaries> {
  const jobs = await startJobs(given.settings.DATABASE_URL, given.log)
  const parts = { ...given, jobs }

  // Even with no model, since requests may be left from when there was one.
  await jobs.work('summaryDeadline', (job) => closeRequest(parts.db, job, TIMED_OUT))
  if (parts.summarizer)
    await jobs.work('summarize', (job, stopping) => summarize(parts, job, stopping))
  if (parts.youtube) await jobs.work('fillCaptions', ({ userId }) => fillCaptions(parts, userId))

  return {
    routes: summaryRoutes(parts),
    afterPush: (tx, userId, pushed) => queueCaptions(parts, tx, userId, pushed),
    forgetUser: async (tx, userId) => {
      await jobs.eraseAllOf(tx, userId)
      await forgetLookUps(tx, userId)
    },
    stop: jobs.stop
  }
}
