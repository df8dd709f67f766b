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
import { readEpochAndHead } from './epoch.ts'
import {
  readSizes,
  rowsWithIds,
  STORED_ROW,
  storeRows,
  totalBytes,
  type RowSize
} from './libraryRows.ts'

export function push(db: Database, userId: string, pushed: unknown[]): Promise<PushReply> {
  const changes = pushed.map(checkEnvelope)
  const wellFormed = changes.filter((change): change is Envelope => !isRefusal(change))

  return withUserLock(db, userId, async (tx, user) => {
    const { last_stamp: stampBefore, row_count: rowCount, byte_count: byteCount } = user
    const sizes = await measureRowsToMerge(tx, userId, wellFormed)
    const stored = await readRowsToMerge(tx, userId, sizes)
    const merged = mergePush(changes, { stored, rowCount, byteCount, now: Date.now() })

    const stampAfter = await storeRows(tx, userId, merged.answered, sizes)
    // These are stamped after `written`, because the device skips that span and must pull them.
    if (merged.sideEffects.length > 0) await storeRows(tx, userId, merged.sideEffects, sizes)
    await keepEarlierNotes(tx, userId, merged.earlierNotes)

    return {
      version: PROTOCOL_VERSION,
      ...(await readEpochAndHead(tx, userId)),
      serverTime: Date.now(),
      results: merged.results,
      written: { after: stampBefore, through: stampAfter }
    }
  })
}

async function measureRowsToMerge(
  tx: Database,
  userId: string,
  changes: Envelope[]
): Promise<RowSize[]> {
  const ids = changes.map(({ rowId }) => rowId)
  // A board's name must differ from every other's.
  if (changes.some(({ table }) => table === 'boards')) ids.push(...(await boardIdsOf(tx, userId)))
  return readSizes(tx, userId, ids)
}

/** The sizes are checked first, so that a small push cannot make the server read without end. */
async function readRowsToMerge(
  tx: Database,
  userId: string,
  sizes: RowSize[]
): Promise<StoredRow[]> {
  if (sizes.length === 0) return []
  if (totalBytes(sizes) > SYNC_LIMITS.mergeBytes) {
    throw new ApiError(413, 'too-large', 'That is too much to change in one request.')
  }
  const ids = sizes.map(({ rowId }) => rowId)
  const query = sql<StoredRow>`select ${STORED_ROW} from ${rowsWithIds(userId, ids)}`
  return (await query.execute(tx)).rows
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
