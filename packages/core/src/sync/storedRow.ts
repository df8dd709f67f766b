import { deletionOf, upsertOf, type Change, type Envelope, type RowKey } from './change.ts'
import type { Times } from './defineTable.ts'
import { clampTimes, type FutureTime } from './futureTimes.ts'
import { latestTime, mergeRows, timeOf, timesOf } from './parts.ts'
import { describeTable, type Row, type Table } from './tables.ts'

/** A pushed change, with the version of the row and the tombstone that it brings, if any. */
export interface CheckedChange extends Envelope {
  row: Row | null
  tombstone: Times | null
}

/** A row as the server keeps it. */
export interface StoredRow extends RowKey {
  /** A deleted row keeps its values until they are erased. */
  row: Row | null
  /** For each part, the latest time that any deletion had seen. */
  tombstone: Times | null
  /** By the server's clock. Null while the row lives. */
  deletedAt: number | null
  futureTimes: FutureTime[]
}

/** The stored row as devices get it. */
export function changeOf(stored: Omit<StoredRow, 'futureTimes'>): Change {
  const { table, rowId, row, tombstone, deletedAt } = stored
  if (row && deletedAt === null) return upsertOf(table, row)
  // A row that went with its clip has no tombstone of its own.
  return deletionOf(table, rowId, tombstone ?? { updatedAt: deletedAt ?? 0 })
}

export function livingRow<T extends Table>(table: T, row: Row<T>): StoredRow {
  return {
    table,
    rowId: row.id,
    row: row as Row,
    tombstone: null,
    deletedAt: null,
    futureTimes: []
  }
}

/** What the server keeps once an incoming change has met the stored row. */
export function mergeIncoming(
  stored: StoredRow | undefined,
  incoming: CheckedChange,
  now: number
): StoredRow {
  const { table, rowId } = incoming
  let row = stored?.row ?? null
  // A tombstone that is older than one of the table's parts has seen it up to `updatedAt`.
  let tombstone = stored?.tombstone ? timesOf(table, stored.tombstone) : null

  const futureTimes = [...(stored?.futureTimes ?? [])]
  const storedTime = Math.max(row?.updatedAt ?? 0, tombstone?.updatedAt ?? 0)
  const clamping = { now, storedTime, remembered: futureTimes }
  if (incoming.row) {
    const clamped = clampTimes(table, incoming.row, clamping)
    row = row ? mergeRows(table, row, clamped) : clamped
  }
  // A deletion carries its row, which may hold an edit that overrules an earlier deletion.
  const livesWithoutThisDeletion = isLiving(table, row, tombstone)
  if (incoming.tombstone) {
    const clamped = clampTimes(table, incoming.tombstone, clamping)
    tombstone = tombstone ? mergeTombstones(table, tombstone, clamped) : clamped
  }

  const merged = { table, rowId, row, tombstone, deletedAt: null, futureTimes }
  if (isLiving(table, row, tombstone)) return merged
  if (livesWithoutThisDeletion || !stored) return { ...merged, deletedAt: now }
  // A late copy of a row that was deleted for good must not put it back among the recently deleted.
  const wasErased = stored.row === null
  return { ...merged, row: wasErased ? null : row, deletedAt: stored.deletedAt }
}

/** A summary or spoken words, living, deleted or erased as their clip is. */
export function followClip(attachment: StoredRow, clip: StoredRow): StoredRow {
  const { row, table } = attachment
  if (!row) return attachment
  if (clip.deletedAt === null) return { ...attachment, deletedAt: null }

  const kept = describeTable(table).whenDeleted?.(row) ?? row
  return { ...attachment, row: clip.row ? (kept as Row) : null, deletedAt: clip.deletedAt }
}

function mergeTombstones(table: Table, stored: Times, incoming: Times): Times {
  const merged = { ...incoming }
  for (const part of describeTable(table).parts) {
    merged[part.timeField] = Math.max(timeOf(part, stored), timeOf(part, incoming))
  }
  return { ...merged, updatedAt: latestTime(table, merged) }
}

/** A row lives while it has an edit that no deletion had seen. */
function isLiving(table: Table, row: Row | null, tombstone: Times | null): boolean {
  if (!row) return false
  if (!tombstone) return true
  // Moving a row says nothing of whether it is wanted, so a new place overrules no deletion.
  return describeTable(table).parts.some(
    (part) => part.name !== 'place' && timeOf(part, row) > timeOf(part, tombstone)
  )
}
