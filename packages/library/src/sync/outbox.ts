import { SYNC_LIMITS, type Change, type RowKey } from '@cuepin/core'
import { differenceBy } from 'es-toolkit'
import { LIST, type Sqlite } from '../database/database.ts'

export type SyncState = 'pending' | 'synced' | 'failed'

/** How long a screen offers Undo. */
export const UNDO_MS = 6000
/** A little longer, so that the last moment of Undo is still in time. */
export const DELETION_HOLD_MS = UNDO_MS + 2000

export const MAX_ATTEMPTS = 8
const BACKOFF_MS = [5_000, 30_000, 120_000]
const LONGEST_BACKOFF_MS = 600_000

export const IS_FAILED = `(refusal IS NOT NULL OR attempts >= ${MAX_ATTEMPTS})`

export interface OutboxEntry {
  id: number
  attempts: number
  change: Change
}

export function backoffMs(failures: number): number {
  return BACKOFF_MS[failures - 1] ?? LONGEST_BACKOFF_MS
}

/** Replacing a row's entry gives it a new id, so the reply to an older push cannot clear it. */
export async function queueChanges(
  sqlite: Sqlite,
  changes: Change[],
  heldUntil = 0
): Promise<void> {
  await sqlite.query(
    `REPLACE INTO outbox ("table", rowId, op, payload, heldUntil)
     SELECT value ->> 'table', value ->> 'rowId', value ->> 'op', value -> 'payload', ?
     FROM json_each(?)`,
    [heldUntil, JSON.stringify(changes)]
  )
}

/** The oldest entries that are due, as many as fit in one push. */
export async function nextBatch(sqlite: Sqlite, now: number): Promise<OutboxEntry[]> {
  const rows = await sqlite.query<
    Omit<Change, 'payload'> & { id: number; attempts: number; payload: string; bytes: number }
  >(
    // A hold that ends further off than a hold lasts was made before the clock was set back.
    `SELECT id, attempts, "table", rowId, op, payload, octet_length(payload) AS bytes FROM outbox
     WHERE NOT ${IS_FAILED} AND nextTryAt <= ? AND heldUntil NOT BETWEEN ? AND ?
     ORDER BY id LIMIT ${SYNC_LIMITS.changesPerPush}`,
    [now, now + 1, now + DELETION_HOLD_MS]
  )

  const batch: OutboxEntry[] = []
  let batchBytes = 0
  for (const { id, attempts, table, rowId, op, payload, bytes } of rows) {
    batch.push({
      id,
      attempts,
      change: { table, rowId, op, payload: JSON.parse(payload) as unknown } as Change
    })
    batchBytes += bytes
    // Stopping past half leaves room for the largest row and for the JSON around each one.
    if (batchBytes > SYNC_LIMITS.pushBytes / 2) break
  }
  return batch
}

/** Clears entries, and gives the ids of those that no later edit had replaced. */
export async function clearEntries(sqlite: Sqlite, ids: number[]): Promise<Set<number>> {
  const cleared = await sqlite.query<{ id: number }>(
    `DELETE FROM outbox WHERE id IN ${LIST} RETURNING id`,
    [JSON.stringify(ids)]
  )
  return new Set(cleared.map(({ id }) => id))
}

export async function refuseEntry(sqlite: Sqlite, id: number, reason: string): Promise<void> {
  await sqlite.query('UPDATE outbox SET refusal = ? WHERE id = ?', [reason, id])
}

export async function postponeEntries(
  sqlite: Sqlite,
  entries: OutboxEntry[],
  now: number
): Promise<void> {
  const nextTries = entries.map(({ id, attempts }) => [id, now + backoffMs(attempts + 1)])
  await sqlite.query(
    `UPDATE outbox SET attempts = attempts + 1, nextTryAt = value ->> 1
     FROM json_each(?) WHERE outbox.id = value ->> 0`,
    [JSON.stringify(nextTries)]
  )
}

/** Makes every waiting entry due, and gives one more try to those that ran out of attempts. */
export async function endBackoffs(sqlite: Sqlite): Promise<void> {
  await sqlite.exec(
    `UPDATE outbox SET nextTryAt = 0, attempts = min(attempts, ${MAX_ATTEMPTS - 1}) WHERE attempts > 0`
  )
}

/** When the next entry falls due, or null if none is waiting. */
export async function nextDueAt(sqlite: Sqlite): Promise<number | null> {
  const [next] = await sqlite.query<{ dueAt: number | null }>(
    `SELECT min(max(nextTryAt, heldUntil)) AS dueAt FROM outbox WHERE NOT ${IS_FAILED}`
  )
  return next?.dueAt ?? null
}

/** Leaves out the changes to rows that have an entry: the reply to that entry settles them. */
export async function withoutQueuedRows(sqlite: Sqlite, changes: Change[]): Promise<Change[]> {
  const queued = await sqlite.query<RowKey>(
    `SELECT "table", rowId FROM outbox WHERE rowId IN ${LIST}`,
    [JSON.stringify(changes.map(({ rowId }) => rowId))]
  )
  return differenceBy(changes, queued, ({ table, rowId }) => table + rowId)
}

/** The state of each of these clips that is not synced, by its id. */
export async function syncStatesOf(
  sqlite: Sqlite,
  clipIds: string[]
): Promise<Map<string, SyncState>> {
  const rows = await sqlite.query<{ rowId: string; isFailed: number }>(
    `SELECT rowId, max(${IS_FAILED}) AS isFailed FROM outbox WHERE rowId IN ${LIST} GROUP BY rowId`,
    [JSON.stringify(clipIds)]
  )
  return new Map(rows.map(({ rowId, isFailed }) => [rowId, isFailed ? 'failed' : 'pending']))
}
