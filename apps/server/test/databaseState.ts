import { sql } from 'kysely'
import { vi } from 'vitest'
import { withUserLock } from '../src/account/userLock.ts'

/** Every row of every table, the job queue's too, as text. */
export async function allRows(db) {
  const rows = []
  for (const { schema, name } of await db.introspection.getTables()) {
    const result = await sql`select to_json(t)::text as row from ${sql.id(schema, name)} t`.execute(
      db
    )
    rows.push(...result.rows.map(({ row }) => `${name} ${row}`))
  }
  return rows
}

/** Brings every expiry nearer, as if `interval` had passed. */
export async function passTime(db, interval) {
  for (const [table, column] of [
    ['sign_in_attempts', 'expires_at'],
    ['sign_in_attempts', 'mailed_code_expires_at'],
    ['sessions', 'expires_at'],
    ['rate_limits', 'expires_at']
  ]) {
    await db
      .updateTable(table)
      .set(column, sql`${sql.ref(column)} - ${interval}::interval`)
      .execute()
  }
}

/** Holds a user's lock, which stalls their writes until the function that it gives is called. */
export async function stallWrites(db, userId) {
  const locked = Promise.withResolvers()
  const released = Promise.withResolvers()
  const transaction = withUserLock(db, userId, () => {
    locked.resolve()
    return released.promise
  })
  await locked.promise
  return () => {
    released.resolve()
    return transaction
  }
}

export async function untilStalled(db, writes) {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%"users"%'`
  await vi.waitUntil(async () => (await waiting.execute(db)).rows.length === writes, 30_000)
}
