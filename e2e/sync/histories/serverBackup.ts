import { beginNewEpoch } from '@cuepin/server/sync/epoch'
import { sql } from 'kysely'

const COLUMNS = sql`user_id, id, table_name, stamp, payload, tombstone, deleted_at, future_times`

/** Stands in for a dump of one account's rows. Gives the call that restores it. */
export async function backUpAccount(db, userId) {
  const { rows } = await sql`select ${COLUMNS} from library_rows where user_id = ${userId}`.execute(
    db
  )
  const totals = await db
    .selectFrom('users')
    .select(['last_stamp', 'row_count', 'byte_count'])
    .where('id', '=', userId)
    .executeTakeFirst()

  return async function restore() {
    for (const table of ['library_rows', 'earlier_notes']) {
      await db.deleteFrom(table).where('user_id', '=', userId).execute()
    }
    await sql`
      insert into library_rows (${COLUMNS})
      select ${COLUMNS} from json_populate_recordset(null::library_rows, ${JSON.stringify(rows)})
    `.execute(db)
    await db.updateTable('users').set(totals).where('id', '=', userId).execute()
    await beginNewEpoch(db)
  }
}
