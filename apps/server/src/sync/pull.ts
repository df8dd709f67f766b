import { SYNC_LIMITS, type PullRequest } from '@cuepin/core'
import { invariant } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { AS_CHANGE } from './libraryRows.ts'

/**
 * The next page of a user's changes, as the JSON of a `PullReply`. It is one statement, so all of it
 * comes from one snapshot, and no row is parsed only to be written out again.
 */
export async function pull(
  db: Database,
  userId: string,
  { since, until = Number.MAX_SAFE_INTEGER }: PullRequest
): Promise<Buffer> {
  const wanted = sql`library_rows where user_id = ${userId} and stamp <= ${until}`
  const { rows } = await sql<{ reply: string }>`
    with candidates as (
      select *, sum(bytes) over (order by stamp) - bytes as bytes_before
      from ${wanted} and stamp > ${since}
      order by stamp limit ${SYNC_LIMITS.changesPerPull}
    ), page as (
      select json_agg(${AS_CHANGE}) as changes, max(stamp) as last_stamp
      from candidates where bytes_before < ${SYNC_LIMITS.pullBytes}
    )
    select json_build_object(
      'epoch', epoch,
      'serverTime', ${Date.now()}::bigint,
      'changes', coalesce(changes, '[]'),
      'since', coalesce(last_stamp, ${since}),
      'hasMore', coalesce(last_stamp < (select max(stamp) from ${wanted}), false)
    )::text as reply
    from page, sync_epoch
  `.execute(db)
  invariant(rows[0], 'The migration adds the one row of sync_epoch')
  return Buffer.from(rows[0].reply)
}
