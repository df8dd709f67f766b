import type { Database } from '../database/database.ts'
import type { Route } from '../http/route.ts'
import { startJobs } from './jobs.ts'
import type { SummaryContext } from './context.ts'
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
export async function startSummaries(given: Omit<SummaryContext, 'jobs'>): Promise<Summaries> {
  const jobs = await startJobs(given.settings.DATABASE_URL, given.log)
  const context = { ...given, jobs }

  // Deadlines run even with no model, since requests may be left from when there was one.
  await jobs.work('summaryDeadline', (job) => closeRequest(context.db, job, TIMED_OUT))
  if (context.summarizer) {
    await jobs.work('summarize', (job, stopping) => summarize(context, job, stopping))
  }

  return {
    hasModel: context.summarizer !== null,
    routes: summaryRoutes(context),
    eraseJobsOf: jobs.eraseAllOf,
    stop: jobs.stop
  }
}
