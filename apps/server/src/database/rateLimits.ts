import { sql } from 'kysely'
import { fromNow, type Database } from './database.ts'

// The counts behind every rate limit are in PostgreSQL, so that all copies of the server share them.

/** Names one count. A subject of several parts has spaces between them. */
interface Counter {
  rule: string
  subject: string
}

/** Adds a hit. The count starts again `windowMs` after its first hit. */
export function addHit(
  db: Database,
  counter: Counter,
  windowMs: number
): Promise<{ totalHits: number; resetTime: Date }> {
  return db
    .insertInto('rate_limits')
    .values({ ...counter, hits: 1, expires_at: fromNow(windowMs, 'milliseconds') })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'rule']).doUpdateSet({
        hits: sql`case when rate_limits.expires_at > now()
          then rate_limits.hits + 1 else 1 end`,
        expires_at: sql`case when rate_limits.expires_at > now()
          then rate_limits.expires_at else excluded.expires_at end`
      })
    )
    .returning(['hits as totalHits', 'expires_at as resetTime'])
    .executeTakeFirstOrThrow()
}

export async function removeHit(db: Database, counter: Counter): Promise<void> {
  await db
    .updateTable('rate_limits')
    .set({ hits: sql`greatest(hits - 1, 0)` })
    .where((eb) => eb.and(counter))
    .execute()
}

export async function resetHits(db: Database, counter: Counter): Promise<void> {
  await db
    .deleteFrom('rate_limits')
    .where((eb) => eb.and(counter))
    .execute()
}

/** Erases every rule's counts of these subjects, and of those that have one as their first part. */
export async function eraseHitsOf(db: Database, subjects: string[]): Promise<void> {
  await db
    .deleteFrom('rate_limits')
    .where(sql`split_part(subject, ' ', 1)`, 'in', subjects)
    .execute()
}
