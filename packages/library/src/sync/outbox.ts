import { CLIP_ATTACHMENTS, keyOf, type Change, type RowKey, type Table } from '@cuepin/core'
import { differenceBy } from 'es-toolkit'
import { LIST, type Sqlite } from '../database/database.ts'

export type SyncState = 'pending' | 'synced' | 'failed'

/** How long a screen offers Undo. */
export const UNDO_MS = 6000
/** A little longer, so that the last moment of Undo is still in time. */
export const DELETION_HOLD_MS = UNDO_MS + 2000

export const MAX_ATTEMPTS = 8

/** Keeps a push within the 1 MiB that nginx allows by default. */
const BATCH_BYTES = 768 * 1024

export const IS_FAILED = `(refusal IS NOT NULL OR attempts >= ${MAX_ATTEMPTS})`

// The server drops the words and summary of a clip that was deleted for good, so they wait for the
// clip's own entry, which may be the edit that brings it back.
export const IS_SENDABLE = `NOT ${IS_FAILED} AND NOT (
  "table" IN (${CLIP_ATTACHMENTS.map((table) => `'${table}'`).join()}) AND EXISTS (
    SELECT 1 FROM outbox AS clip
    WHERE clip.rowId = outbox.rowId AND clip."table" = 'clips' AND clip.refusal IS NULL))`

export interface OutboxEntry {
  id: number
  change: Change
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

/** The oldest entries that are due, as many as fit in one push. The first goes however large it is. */
export async function nextBatch(
  sqlite: Sqlite,
  limit: number,
  now: number
): Promise<OutboxEntry[]> {
  const rows = await sqlite.query<Omit<Change, 'payload'> & { id: number; payload: string }>(
    `SELECT id, "table", rowId, op, payload FROM (
       SELECT id, bytes, sum(bytes) OVER (ORDER BY id) AS total FROM (
         SELECT id, octet_length(payload) AS bytes FROM outbox
         WHERE ${IS_SENDABLE} AND max(nextTryAt, heldUntil) <= ? ORDER BY id LIMIT ?)
     ) JOIN outbox USING (id) WHERE total <= max(bytes, ${BATCH_BYTES}) ORDER BY id`,
    [now, limit]
  )
  return rows.map(({ id, table, rowId, op, payload }) => ({
    id,
    change: { table, rowId, op, payload: JSON.parse(payload) as unknown } as Change
  }))
}

export async function clearEntries(sqlite: Sqlite, ids: number[]): Promise<void> {
  await sqlite.query(`DELETE FROM outbox WHERE id IN ${LIST}`, [JSON.stringify(ids)])
}

export async function refuseEntries(sqlite: Sqlite, ids: number[], reason: string): Promise<void> {
  await sqlite.query(`UPDATE outbox SET refusal = ? WHERE id IN ${LIST}`, [
    reason,
    JSON.stringify(ids)
  ])
}

/** Lets deletions go before their Undo has expired: those of one table, or else all. */
export async function releaseDeletions(sqlite: Sqlite, table: Table | null = null): Promise<void> {
  await sqlite.query(
    'UPDATE outbox SET heldUntil = 0 WHERE heldUntil > 0 AND "table" = ifnull(?, "table")',
    [table]
  )
}

/** Leaves out the changes to rows that have an entry. */
export async function withoutQueuedRows(sqlite: Sqlite, changes: Change[]): Promise<Change[]> {
  const queued = await sqlite.query<RowKey>(
    `SELECT "table", outbox.rowId FROM json_each(?) CROSS JOIN outbox ON outbox.rowId = value`,
    [JSON.stringify(changes.map(({ rowId }) => rowId))]
  )
  return queued.length > 0 ? differenceBy(changes, queued, keyOf) : changes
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
