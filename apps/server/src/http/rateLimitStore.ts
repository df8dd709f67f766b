import type { Store } from 'express-rate-limit'
import { sql } from 'kysely'
import { fromNow } from '../database/clock.ts'
import type { Database } from '../database/database.ts'

export interface RateLimitTables {
  rate_limits: {
    /** What is counted: a UTC day, or hashes of a token, a user, a mail address or a client. */
    subject: string
    rule: string
    hits: number
    expires_at: Date
  }
}

/** Keeps one rule's counts in PostgreSQL, so that all copies of the server share them. */
export function createRateLimitStore(db: Database, rule: string, windowMs: number): Store {
  return {
    prefix: rule,

    increment: (subject) =>
      db
        .insertInto('rate_limits')
        .values({ subject, rule, hits: 1, expires_at: fromNow(windowMs, 'milliseconds') })
        .onConflict((conflict) =>
          conflict.columns(['subject', 'rule']).doUpdateSet({
            hits: sql`case when rate_limits.expires_at > now()
              then rate_limits.hits + 1 else 1 end`,
            expires_at: sql`case when rate_limits.expires_at > now()
              then rate_limits.expires_at else excluded.expires_at end`
          })
        )
        .returning(['hits as totalHits', 'expires_at as resetTime'])
        .executeTakeFirstOrThrow(),

    decrement: async (subject) => {
      await db
        .updateTable('rate_limits')
        .set({ hits: sql`greatest(hits - 1, 0)` })
        .where((eb) => eb.and({ subject, rule }))
        .execute()
    },

    resetKey: async (subject) => {
      await db
        .deleteFrom('rate_limits')
        .where((eb) => eb.and({ subject, rule }))
        .execute()
    }
  }
}
