import {
  changeOf,
  keyOf,
  livingRow,
  type Change,
  type Row,
  type RowKey,
  type StoredRow,
  type Table
} from '@cuepin/core'
import { intersectionBy, sumBy } from 'es-toolkit'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../database/database.ts'

/** The columns of `library_rows` that make a `StoredRow`. */
export const STORED_ROW = sql`table_name as "table", id as "rowId", payload as row, tombstone,
  deleted_at as "deletedAt", coalesce(future_times, '[]') as "futureTimes"`

/**
 * The user's rows with these ids. `offset 0` forces one index look-up for each id. With
 * `id = any(…)`, the planner would scan a whole library whose statistics still say that it is small.
 */
export function rowsWithIds(userId: string, ids: string[]): RawBuilder<unknown> {
  return sql`unnest(${[...new Set(ids)]}::uuid[]) as wanted, lateral (
    select * from library_rows where user_id = ${userId} and id = wanted offset 0
  ) as found`
}

/** The server's version of a row, which may be a tombstone. */
export async function findChange(
  db: Database,
  userId: string,
  { table, rowId }: RowKey
): Promise<Change | null> {
  const { rows } = await sql<StoredRow>`
    select ${STORED_ROW} from ${rowsWithIds(userId, [rowId])} where table_name = ${table}
  `.execute(db)
  return rows[0] ? changeOf(rows[0]) : null
}

/** Those of these rows that the user has and has not deleted, in no order. */
export async function readRows<T extends Table>(
  db: Database,
  userId: string,
  table: T,
  ids: string[]
): Promise<Row<T>[]> {
  const { rows } = await sql<{ payload: Row<T> }>`
    select payload from ${rowsWithIds(userId, ids)}
    where table_name = ${table} and deleted_at is null
  `.execute(db)
  return rows.map(({ payload }) => payload)
}

/** Stores the server's own changes as they are given. Call it inside `withUserLock`. */
export async function storeOwnRows<T extends Table>(
  tx: Database,
  userId: string,
  table: T,
  rows: Row<T>[]
): Promise<void> {
  const ids = rows.map(({ id }) => id)
  const living = rows.map((row) => livingRow(table, row))
  await storeRows(tx, userId, living, await readSizes(tx, userId, ids))
}

/**
 * Stores rows in order under new stamps, and gives the user's newest stamp. `sizesBefore` must
 * cover the rows that are replaced, since they no longer count against the user's limits.
 */
export async function storeRows(
  tx: Database,
  userId: string,
  rows: StoredRow[],
  sizesBefore: RowSize[]
): Promise<number> {
  const user = await tx
    .selectFrom('users')
    .select(['last_stamp', 'row_count', 'byte_count'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  if (rows.length === 0) return user.last_stamp

  const stampBefore = Math.max(user.last_stamp, Date.now() * 1000)
  const replaced = intersectionBy(sizesBefore, rows, keyOf)
  const written = await upsertRows(tx, userId, rows, stampBefore)

  const totals = {
    last_stamp: stampBefore + rows.length,
    row_count: user.row_count + written.length - replaced.length,
    byte_count: user.byte_count + totalBytes(written) - totalBytes(replaced)
  }
  // A trigger on `last_stamp` sends the NOTIFY that wakes the user's long polls.
  await tx.updateTable('users').set(totals).where('id', '=', userId).execute()
  return totals.last_stamp
}

export interface Size {
  bytes: number
}

export type RowSize = RowKey & Size

export function totalBytes(sizes: Size[]): number {
  return sumBy(sizes, ({ bytes }) => bytes)
}

/** Counts what was stored or erased against the user's limit. */
export async function addToByteCount(tx: Database, userId: string, growth: number): Promise<void> {
  await tx
    .updateTable('users')
    .set((eb) => ({ byte_count: eb('byte_count', '+', growth) }))
    .where('id', '=', userId)
    .execute()
}

export async function readSizes(tx: Database, userId: string, ids: string[]): Promise<RowSize[]> {
  const { rows } = await sql<RowSize>`
    select table_name as "table", id as "rowId", bytes from ${rowsWithIds(userId, ids)}
  `.execute(tx)
  return rows
}

async function upsertRows(
  tx: Database,
  userId: string,
  stored: StoredRow[],
  stampBefore: number
): Promise<Size[]> {
  // The payloads go apart, because `json_to_recordset` would decode every string in them.
  const payloads = stored.map(({ row }) => row)
  const otherColumns = stored.map(({ row, ...others }) => others)
  const { rows } = await sql<Size>`
    insert into library_rows
      (user_id, id, table_name, stamp, payload, tombstone, deleted_at, future_times)
    select ${userId}, "rowId", "table", ${stampBefore} + ordinality,
      case when json_typeof(value) != 'null' then value end, tombstone, "deletedAt", "futureTimes"
    from rows from (
      json_array_elements(${JSON.stringify(payloads)}),
      json_to_recordset(${JSON.stringify(otherColumns)})
        as ("rowId" uuid, "table" text, tombstone json, "deletedAt" bigint, "futureTimes" json)
    ) with ordinality
    on conflict (user_id, id, table_name) do update
    set stamp = excluded.stamp, payload = excluded.payload, tombstone = excluded.tombstone,
      deleted_at = excluded.deleted_at, future_times = excluded.future_times
    returning bytes
  `.execute(tx)
  return rows
}
