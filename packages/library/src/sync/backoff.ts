import type { Sqlite } from '../database/database.ts'
import { DELETION_HOLD_MS, IS_SENDABLE, MAX_ATTEMPTS } from './outbox.ts'

const FIRST_BACKOFFS_MS = [5_000, 30_000, 120_000]
const LONGEST_BACKOFF_MS = 600_000

export function backoffMs(failures: number): number {
  return FIRST_BACKOFFS_MS[failures - 1] ?? LONGEST_BACKOFF_MS
}

/** Counts an attempt for every entry that is due: those behind the failed batch would fare no better. */
export async function postponeDueEntries(sqlite: Sqlite, now: number): Promise<void> {
  const nextTries = Array.from({ length: MAX_ATTEMPTS }, (_, tried) => now + backoffMs(tried + 1))
  await sqlite.query(
    `UPDATE outbox SET attempts = attempts + 1, nextTryAt = ? ->> attempts
     WHERE ${IS_SENDABLE} AND max(nextTryAt, heldUntil) <= ?`,
    [JSON.stringify(nextTries), now]
  )
}

/** Makes every waiting entry due, and gives one more try to those that ran out of attempts. */
export async function endBackoffs(sqlite: Sqlite): Promise<void> {
  await sqlite.exec(
    `UPDATE outbox SET nextTryAt = 0, attempts = min(attempts, ${MAX_ATTEMPTS - 1}) WHERE attempts > 0`
  )
}

/** A wait that ends further off than any wait lasts was begun before the clock was set back. */
export async function shortenOverlongWaits(sqlite: Sqlite, now: number): Promise<void> {
  const latestHold = now + DELETION_HOLD_MS
  await sqlite.query('UPDATE outbox SET heldUntil = ? WHERE heldUntil > ?', [
    latestHold,
    latestHold
  ])
  await sqlite.query('UPDATE outbox SET nextTryAt = 0 WHERE nextTryAt > ?', [
    now + LONGEST_BACKOFF_MS
  ])
}

/** When the next entry falls due, or Infinity if none is waiting. */
export async function nextDueAt(sqlite: Sqlite): Promise<number> {
  const [next] = await sqlite.query<{ dueAt: number | null }>(
    `SELECT min(max(nextTryAt, heldUntil)) AS dueAt FROM outbox WHERE ${IS_SENDABLE}`
  )
  return next?.dueAt ?? Infinity
}
