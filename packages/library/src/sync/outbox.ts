import { CLIP_ATTACHMENTS, keyOf, SYNC_LIMITS, type Change, type RowKey } from '@cuepin/core'
import { differenceBy } from 'es-toolkit'
import { LIST, type Sqlite } from '../database/database.ts'

export type SyncState = 'pending' | 'synced' | 'failed'

/** How long a screen offers Undo. */
export const UNDO_MS = 6000
/** A little longer, so that the last moment of Undo is still in time. */
export const DELETION_HOLD_MS = UNDO_MS + 2000

export const MAX_ATTEMPTS = 8

/** A batch ends with the row that passes this, which leaves room for the largest row there is. */
const BATCH_BYTES = SYNC_LIMITS.pushBytes / 4

export const IS_FAILED = `(refusal IS NOT NULL OR attempts >= ${MAX_ATTEMPTS})`

// The server drops the words and summary of a deleted clip, so they wait for the clip's own entry,
// which may be the edit that brings it back.
export const IS_SENDABLE = `NOT ${IS_FAILED} AND NOT (
  "table" IN (${CLIP_ATTACHMENTS.map((table) => `'${table}'`).join()}) AND EXISTS (
    SELECT 1 FROM outbox AS clip
    WHERE clip.rowId = outbox.rowId AND clip."table" = 'clips' AND NOT ${IS_FAILED}))`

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

/** The oldest entries that are due, as many as fit in one push. */
export async function nextBatch(
  sqlite: Sqlite,
  { afterId, most, now }: { afterId: number; most: number; now: number }
): Promise<OutboxEntry[]> {
  const rows = await sqlite.query<Omit<Change, 'payload'> & { id: number; payload: string }>(
    `SELECT id, "table", rowId, op, payload FROM (
       SELECT id, sum(bytes) OVER (ORDER BY id) - bytes AS bytesBefore FROM (
         SELECT id, octet_length(payload) AS bytes FROM outbox
         WHERE id > ? AND ${IS_SENDABLE} AND max(nextTryAt, heldUntil) <= ? ORDER BY id LIMIT ?)
     ) JOIN outbox USING (id) WHERE bytesBefore < ${BATCH_BYTES} ORDER BY id`,
    [afterId, now, most]
  )
  return rows.map(({ id, table, rowId, op, payload }) => ({
    id,
    change: { table, rowId, op, payload: JSON.parse(payload) as unknown } as Change
  }))
}

/** Clears entries, and gives the ids of those that no later edit had replaced. */
export async function clearEntries(sqlite: Sqlite, ids: number[]): Promise<number[]> {
  const cleared = await sqlite.query<{ id: number }>(
    `DELETE FROM outbox WHERE id IN ${LIST} RETURNING id`,
    [JSON.stringify(ids)]
  )
  return cleared.map(({ id }) => id)
}

export async function refuseEntry(sqlite: Sqlite, id: number, reason: string): Promise<void> {
  await sqlite.query('UPDATE outbox SET refusal = ? WHERE id = ?', [reason, id])
}

/** Leaves out the changes to rows that have an entry: the reply to that entry settles them. */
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
