import {
  changeOf,
  PROTOCOL_VERSION,
  SYNC_LIMITS,
  tablesOfVersion,
  type PullReply,
  type PullRequest,
  type StoredRow
} from '@cuepin/core'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { readEpochAndHead } from './epoch.ts'
import { STORED_ROW } from './libraryRows.ts'

type StampedRow = StoredRow & { stamp: number }

/**
 * The next page of a user's changes. Stamps commit in order, so every change up to the head can be
 * read, and a row that changes meanwhile moves past the head, to a later pull.
 */
export async function pull(
  db: Database,
  userId: string,
  { since, until = Infinity, version }: PullRequest & { version: number }
): Promise<PullReply> {
  const { epoch, head } = await readEpochAndHead(db, userId)
  const last = Math.min(head, until)
  const rows = since < last ? await readPage(db, userId, since, last) : []
  const reached = rows.at(-1)?.stamp ?? Math.max(since, last)

  const tables = tablesOfVersion(version)
  return {
    version: PROTOCOL_VERSION,
    epoch,
    head,
    serverTime: Date.now(),
    changes: rows.filter(({ table }) => tables.includes(table)).map(changeOf),
    since: reached,
    hasMore: reached < last
  }
}

async function readPage(
  db: Database,
  userId: string,
  since: number,
  until: number
): Promise<StampedRow[]> {
  // The limit is a subquery, which makes the planner favour a quick start. It then walks the index
  // and never sorts the rest of the library, however small its statistics say that is. The index
  // is partial, and `stamp > 0` repeats its condition.
  const { rows } = await sql<StampedRow>`
    select ${STORED_ROW}, stamp from (
      select *, sum(bytes) over (order by stamp rows unbounded preceding) - bytes as bytes_before
      from library_rows
      where user_id = ${userId} and stamp > 0 and stamp > ${since} and stamp <= ${until}
      order by stamp limit (select ${SYNC_LIMITS.changesPerPull}::integer)
    ) as page
    where bytes_before < ${SYNC_LIMITS.pullBytes} order by stamp
  `.execute(db)
  return rows
}
