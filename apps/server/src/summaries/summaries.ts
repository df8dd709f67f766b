import type { Database } from '../database/database.ts'
import type { Route } from '../http/route.ts'
import { startJobs } from './jobs.ts'
import type { SummaryParts } from './parts.ts'
import { closeRequest, TIMED_OUT } from './requests.ts'
import { summaryRoutes } from './routes.ts'
import { summarize } from './summarize.ts'

export interface Summaries {
  hasModel: boolean
  routes: Route[]
  eraseJobsOf: (tx: Database, userId: string) => Promise<void>
  stop: () => Promise<void>
}

/** Starts the background work behind summaries. */
export async function startSummaries(given: Omit<SummaryParts, 'jobs'>): Promise<Summaries> {
  const jobs = await startJobs(given.settings.DATABASE_URL, given.log)
  const parts = { ...given, jobs }

  // Deadlines run even with no model, since requests may be left from when there was one.
  await jobs.work('summaryDeadline', (job) => closeRequest(parts.db, job, TIMED_OUT))
  if (parts.summarizer) {
    await jobs.work('summarize', (job, stopping) => summarize(parts, job, stopping))
  }

  return {
    hasModel: parts.summarizer !== null,
    routes: summaryRoutes(parts),
    eraseJobsOf: jobs.eraseAllOf,
    stop: jobs.stop
  }
}
