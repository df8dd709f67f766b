import {
  ApiError,
  checkChange,
  mergePush,
  SYNC_LIMITS,
  validChanges,
  type Change,
  type HeldRow,
  type PushReply
} from '@cuepin/core'
import { sql, type Transaction } from 'kysely'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import type { Tables } from '../database/tables.ts'
import { eraseEarlierNotes, keepEarlierNotes } from './earlierNotes.ts'
import { readEpoch } from './epoch.ts'
import { AS_CHANGE, selectByIds, storeRows } from './libraryRows.ts'

/** Hears of the rows that a push changed, inside its transaction and under the user's lock. */
export type AfterPush = (tx: Transaction<Tables>, userId: string, stored: Change[]) => Promise<void>

export function push(
  db: Database,
  userId: string,
  pushed: unknown[],
  afterPush: AfterPush
): Promise<PushReply> {
  const checked = pushed.map(checkChange)

  return withUserLock(db, userId, async (tx, user) => {
    const { last_stamp: after, row_count: rowCount, byte_count: byteCount } = user
    const held = await heldRowsFor(tx, userId, validChanges(checked))
    const merged = mergePush(checked, { held, rowCount, byteCount, now: Date.now() })

    const through = (await storeRows(tx, userId, merged.answered)) ?? after
    await storeRows(tx, userId, merged.knockOn)
    await keepEarlierNotes(tx, userId, merged.earlierNotes)
    await eraseEarlierNotes(tx, userId, merged.deletedClipIds)

    const stored = [...merged.answered, ...merged.knockOn].map(({ change }) => change)
    await afterPush(tx, userId, stored)
    return {
      epoch: await readEpoch(tx, userId),
      serverTime: Date.now(),
      results: merged.results,
      written: { after, through }
    }
  })
}

async function heldRowsFor(tx: Database, userId: string, changes: Change[]): Promise<HeldRow[]> {
  const ids = changes.map(({ rowId }) => rowId)
  if (changes.some(({ table }) => table === 'boards')) ids.push(...(await boardIdsOf(tx, userId)))

  // Past the limit a row comes as null, so a small push cannot make the server read without end.
  const { rows } = await sql<{ change: Change | null; pulled_back: HeldRow['pulledBack'] | null }>`
    select pulled_back,
      case when sum(bytes) over () <= ${SYNC_LIMITS.mergeBytes} then ${AS_CHANGE} end as change
    from (${selectByIds(userId, ids)}) as held
  `.execute(tx)

  return rows.map(({ change, pulled_back }) => {
    if (!change) throw new ApiError(413, 'too-large', 'That is too much to change in one request.')
    return { change, pulledBack: pulled_back ?? undefined }
  })
}

async function boardIdsOf(tx: Database, userId: string): Promise<string[]> {
  const boards = await tx
    .selectFrom('library_rows')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, table_name: 'boards', op: 'upsert' }))
    .execute()
  return boards.map(({ id }) => id)
}
