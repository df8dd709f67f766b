import { fromKysely, PgBoss, type JobResult, type Queue, type WorkOptions } from 'pg-boss'
import type { Database } from '../database/database.ts'
import type { Log } from '../log.ts'

/** One request for a summary. It holds ids and a time, and nothing that a user wrote or watched. */
export interface SummaryJob {
  userId: string
  clipId: string
  /** The `updatedAt` that the request gave the summary's row. */
  requestedAt: number
}

type QueueName = 'summarize' | 'summaryDeadline'

const QUEUES: Record<QueueName, Omit<Queue, 'name'>> = {
  summarize: { retryLimit: 2 },
  summaryDeadline: { retryLimit: 10, retryDelay: 5, retryBackoff: true }
}

const WORKERS: Record<QueueName, WorkOptions> = {
  // A group is one user. Each has one call at the model at a time, so users take turns call by
  // call, and a short summary does not wait for the end of a long one.
  summarize: { localConcurrency: 16, localGroupConcurrency: 1, notifyPollingIntervalSeconds: 10 },
  summaryDeadline: { pollingIntervalSeconds: 2, batchSize: 100 }
}

export interface Jobs {
  /** The job exists only if the transaction commits. */
  add: (tx: Database, name: QueueName, job: SummaryJob, afterSeconds?: number) => Promise<void>
  /** `stopping` aborts when the server stops, and the job then goes back to its queue. */
  work: (
    name: QueueName,
    handle: (job: SummaryJob, stopping: AbortSignal) => Promise<void>
  ) => Promise<void>
  eraseAllOf: (tx: Database, userId: string) => Promise<void>
  stop: () => Promise<void>
}

export async function startJobs(connectionString: string, log: Log): Promise<Jobs> {
  // pg-boss migrates with several statements in one query, which Kysely's connection cannot answer.
  const boss = new PgBoss({ connectionString, max: 2, schedule: false, useListenNotify: true })
  boss.on('error', (err) => log.warn({ err }, 'The job queue had a problem'))
  await boss.start()
  for (const [name, options] of Object.entries(QUEUES)) {
    await boss.createQueue(name, { ...options, deleteAfterSeconds: 3600 })
  }
  // A new summary wakes the workers, so they need not poll often. This is an update because
  // `createQueue` leaves an existing queue as it is.
  await boss.updateQueue('summarize', { notify: true })
  // 0.1.0 had this queue, and its waiting jobs would otherwise outlive their users' accounts.
  await boss.deleteQueue('fillCaptions')

  return {
    add: async (tx, name, job, startAfter = 0) => {
      await boss.send(name, job, {
        db: fromKysely(tx),
        startAfter,
        group: { id: job.userId },
        // These queues allow many jobs with one key. It only lets `eraseAllOf` find them.
        singletonKey: job.userId
      })
    },

    work: async (name, handle) => {
      const options = { ...WORKERS[name], perJobResults: true }
      await boss.work<SummaryJob>(name, options, async (jobs) => {
        // A result carries no error: pg-boss would store it, and a database error can quote a row.
        const results: JobResult[] = []
        for (const { id, data, signal } of jobs) {
          try {
            signal.throwIfAborted()
            await handle(data, signal)
            results.push({ id, status: 'completed' })
          } catch (err) {
            log.warn({ err, queue: name }, 'A job did not finish')
            results.push({ id, status: 'failed' })
          }
        }
        return results
      })
    },

    eraseAllOf: async (tx, userId) => {
      const db = fromKysely(tx)
      for (const name of Object.keys(QUEUES)) {
        const jobs = await boss.findJobs(name, { db, where: { singletonKey: userId } })
        const ids = jobs.map(({ id }) => id)
        if (ids.length > 0) await boss.deleteJob(name, ids, { db })
      }
    },

    stop: () => boss.stop({ graceful: false })
  }
}
