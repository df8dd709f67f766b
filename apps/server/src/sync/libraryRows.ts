import type { Change, HeldRow, Row, RowKey, Table } from '@cuepin/core'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../database/database.ts'

/** A row of `library_rows` in the shape in which it travels. */
export const AS_CHANGE = sql<Change>`
  json_build_object('table', table_name, 'rowId', id, 'op', op, 'payload', payload)`

/**
 * Selects the user's rows with these ids. `offset 0` makes it one look-up for each, where
 * `id = any(…)` lets the planner read the whole of a library that it takes to be small.
 */
export function selectByIds(userId: string, ids: string[]): RawBuilder<unknown> {
  return sql`
    select found.* from unnest(${[...new Set(ids)]}::uuid[]) as wanted, lateral (
      select * from library_rows where user_id = ${userId} and id = wanted offset 0
    ) as found`
}

/** The server's version of a row, which may be a tombstone. */
export async function findChange(
  db: Database,
  userId: string,
  { table, rowId }: RowKey
): Promise<Change | null> {
  const row = await db
    .selectFrom('library_rows')
    .select(AS_CHANGE.as('change'))
    .where((eb) => eb.and({ user_id: userId, id: rowId, table_name: table }))
    .executeTakeFirst()
  return row?.change ?? null
}

/** Those of these rows that the user has and has not deleted, in no order. */
export async function readRows<T extends Table>(
  db: Database,
  userId: string,
  table: T,
  ids: string[]
): Promise<Row<T>[]> {
  const { rows } = await sql<{ payload: Row<T> }>`
    select payload from (${selectByIds(userId, ids)}) as found
    where table_name = ${table} and op = 'upsert'
  `.execute(db)
  return rows.map(({ payload }) => payload)
}

/** Stores the server's own changes as they are given. Call it inside `withUserLock`. */
export async function writeChanges(tx: Database, userId: string, changes: Change[]): Promise<void> {
  const rows = changes.map((change) => ({ change }))
  await storeRows(tx, userId, rows)
}

/** Stores rows under new stamps, and gives the last of those if there were any rows. */
export async function storeRows(
  tx: Database,
  userId: string,
  rows: HeldRow[]
): Promise<number | undefined> {
  if (rows.length === 0) return undefined
  const records = JSON.stringify(rows.map(({ change, pulledBack }) => ({ ...change, pulledBack })))
  const stored = await sql<{ last_stamp: number }>`
    with start as (
      select greatest(last_stamp, ${Date.now() * 1000}) as stamp from users where id = ${userId}
    ), stored as (
      insert into library_rows as held (user_id, id, table_name, stamp, op, payload, pulled_back)
      select ${userId}, "rowId", "table", start.stamp + ordinality, op, payload, "pulledBack"
      from start, rows from (
        json_to_recordset(${records})
          as ("table" text, "rowId" uuid, op text, payload json, "pulledBack" json)
      ) with ordinality
      on conflict (user_id, id, table_name) do update
      set stamp = excluded.stamp, op = excluded.op, payload = excluded.payload,
        pulled_back = coalesce(excluded.pulled_back, held.pulled_back)
      -- A subquery here still sees the row as it was before this statement.
      returning stamp, xmax = 0 as is_new, bytes - case when xmax = 0 then 0 else (
        select bytes from library_rows
        where (user_id, id, table_name) = (held.user_id, held.id, held.table_name)
      ) end as growth
    )
    update users
    set last_stamp = (select max(stamp) from stored),
      row_count = row_count + (select count(*) from stored where is_new),
      byte_count = byte_count + (select sum(growth) from stored)
    where id = ${userId}
    returning last_stamp
  `.execute(tx)
  return stored.rows[0]?.last_stamp
}
