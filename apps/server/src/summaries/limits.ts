import { ApiError, ServiceError, SUMMARIES_PER_DAY, SUMMARY_LIMIT } from '@cuepin/core'
import type { Database } from '../database/database.ts'
import { addHit } from '../database/rateLimits.ts'

const MODEL_CALLS_RULE = 'model calls'
const DAY_MS = 86_400_000

function utcDayOf(instant: number): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length)
}

export async function remainingToday(db: Database, userId: string): Promise<number> {
  const row = await db
    .selectFrom('summary_counts')
    .select('count')
    .where((eb) => eb.and({ user_id: userId, day: utcDayOf(Date.now()) }))
    .executeTakeFirst()
  return SUMMARIES_PER_DAY - (row?.count ?? 0)
}

/** Takes one of the day's summaries, or throws the 429. */
export async function countSummary(
  tx: Database,
  userId: string,
  requestedAt: number
): Promise<void> {
  await tx
    .insertInto('summary_counts')
    .values({ user_id: userId, day: utcDayOf(requestedAt), count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'day'])
        .doUpdateSet((eb) => ({ count: eb('summary_counts.count', '+', 1) }))
        .where('summary_counts.count', '<', SUMMARIES_PER_DAY)
    )
    .returning('count')
    .executeTakeFirstOrThrow(() => new ApiError(429, SUMMARY_LIMIT.code, SUMMARY_LIMIT.message))
}

export async function uncountSummary(
  tx: Database,
  userId: string,
  requestedAt: number
): Promise<void> {
  await tx
    .updateTable('summary_counts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where((eb) => eb.and({ user_id: userId, day: utcDayOf(requestedAt) }))
    .execute()
}

/**
 * Counts one call to the model, and throws if it is over the whole server's cap for the day. The
 * count belongs to no user, so deleting an account gives none of it back.
 */
export async function countModelCall(db: Database, callsPerDay: number): Promise<void> {
  const counter = { rule: MODEL_CALLS_RULE, subject: utcDayOf(Date.now()) }
  const { totalHits } = await addHit(db, counter, DAY_MS)
  if (totalHits > callsPerDay) throw new ServiceError('model-limit')
}

export async function modelCallsToday(db: Database): Promise<number> {
  const row = await db
    .selectFrom('rate_limits')
    .select('hits')
    .where((eb) => eb.and({ subject: utcDayOf(Date.now()), rule: MODEL_CALLS_RULE }))
    .executeTakeFirst()
  return row?.hits ?? 0
}
