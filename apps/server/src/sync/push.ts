import {
  ApiError,
  checkEnvelope,
  isRefusal,
  mergePush,
  PROTOCOL_VERSION,
  SYNC_LIMITS,
  type Envelope,
  type PushReply,
  type StoredRow
} from '@cuepin/core'
import { sql } from 'kysely'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { keepEarlierNotes } from './earlierNotes.ts'
import { readPosition } from './epoch.ts'
import { rowsWithIds, STORED_ROW, storeRows, totalBytes, type Size } from './libraryRows.ts'

export function push(db: Database, userId: string, pushed: unknown[]): Promise<PushReply> {
  const changes = pushed.map(checkEnvelope)
  const named = changes.filter((change): change is Envelope => !isRefusal(change))

  return withUserLock(db, userId, async (tx, user) => {
    const { last_stamp: after, row_count: rowCount, byte_count: byteCount } = user
    const stored = await readRowsToMerge(tx, userId, named)
    const merged = mergePush(changes, { stored, rowCount, byteCount, now: Date.now() })

    const through = await storeRows(tx, userId, merged.answered)
    if (merged.sideEffects.length > 0) await storeRows(tx, userId, merged.sideEffects)
    await keepEarlierNotes(tx, userId, merged.earlierNotes)

    return {
      version: PROTOCOL_VERSION,
      ...(await readPosition(tx, userId)),
      serverTime: Date.now(),
      results: merged.results,
      written: { after, through }
    }
  })
}

async function readRowsToMerge(
  tx: Database,
  userId: string,
  changes: Envelope[]
): Promise<StoredRow[]> {
  const ids = changes.map(({ rowId }) => rowId)
  // A board's name must differ from every other's.
  if (changes.some(({ table }) => table === 'boards')) ids.push(...(await boardIdsOf(tx, userId)))
  const wanted = rowsWithIds(userId, ids)

  // Measured first, so that a small push cannot make the server read without end.
  const sizes = await sql<Size>`select bytes from ${wanted}`.execute(tx)
  if (sizes.rows.length === 0) return []
  if (totalBytes(sizes.rows) > SYNC_LIMITS.mergeBytes) {
    throw new ApiError(413, 'too-large', 'That is too much to change in one request.')
  }
  return (await sql<StoredRow>`select ${STORED_ROW} from ${wanted}`.execute(tx)).rows
}

async function boardIdsOf(tx: Database, userId: string): Promise<string[]> {
  const boards = await tx
    .selectFrom('library_rows')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, table_name: 'boards' }))
    .where('deleted_at', 'is', null)
    .execute()
  return boards.map(({ id }) => id)
}
