import { SYNC_LIMITS, type PullRequest } from '@cuepin/core'
import { invariant } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { epochFor } from './epoch.ts'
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
  const { changesPerPull, pullBytes } = SYNC_LIMITS
  // The limit is a subquery, which makes the planner favour a quick start. It then walks the index
  // and never sorts the rest of the library, however small its statistics say that is.
  const { rows } = await sql<{ reply: string }>`
    with candidates as (
      select *, row_number() over so_far as place, sum(bytes) over so_far - bytes as bytes_before
      from library_rows
      where user_id = ${userId} and stamp > 0 and stamp > ${since} and stamp <= ${until}
      window so_far as (order by stamp rows unbounded preceding)
      order by stamp limit (select ${changesPerPull} + 1)
    ), page as (
      select json_agg(${AS_CHANGE}) as changes, max(stamp) as last_stamp
      from candidates where place <= ${changesPerPull} and bytes_before < ${pullBytes}
    )
    select json_build_object(
      'epoch', ${epochFor(userId)},
      'serverTime', ${Date.now()}::bigint,
      'changes', coalesce(changes, '[]'),
      'since', coalesce(last_stamp, ${since}),
      'hasMore', exists (select from candidates where stamp > last_stamp)
    )::text as reply
    from page, sync_epoch
  `.execute(db)
  invariant(rows[0], 'The migration adds the one row of sync_epoch')
  return Buffer.from(rows[0].reply)
}
