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
 * The user's rows with these ids. `offset 0` makes it one look-up for each, where `id = any(…)` lets
 * the planner read the whole of a library that it takes to be small.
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
export async function writeRows<T extends Table>(
  tx: Database,
  userId: string,
  table: T,
  rows: Row<T>[]
): Promise<void> {
  const living = rows.map((row) => livingRow(table, row))
  await storeRows(tx, userId, living)
}

/** Stores rows in order under new stamps, and gives the user's newest stamp. */
export async function storeRows(tx: Database, userId: string, rows: StoredRow[]): Promise<number> {
  const user = await tx
    .selectFrom('users')
    .select(['last_stamp', 'row_count', 'byte_count'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  if (rows.length === 0) return user.last_stamp

  const stampBefore = Math.max(user.last_stamp, Date.now() * 1000)
  const replaced = await readSizes(tx, userId, rows)
  const written = await upsertRows(tx, userId, rows, stampBefore)

  const totals = {
    last_stamp: stampBefore + rows.length,
    row_count: user.row_count + written.length - replaced.length,
    byte_count: user.byte_count + totalBytes(written) - totalBytes(replaced)
  }
  await tx.updateTable('users').set(totals).where('id', '=', userId).execute()
  return totals.last_stamp
}

export interface Size {
  bytes: number
}

export function totalBytes(sizes: Size[]): number {
  return sumBy(sizes, ({ bytes }) => bytes)
}

/** Counts what was stored or erased against the user's limit. */
export async function countBytes(tx: Database, userId: string, growth: number): Promise<void> {
  await tx
    .updateTable('users')
    .set((eb) => ({ byte_count: eb('byte_count', '+', growth) }))
    .where('id', '=', userId)
    .execute()
}

async function readSizes(tx: Database, userId: string, keys: RowKey[]): Promise<Size[]> {
  const ids = keys.map(({ rowId }) => rowId)
  const { rows } = await sql<RowKey & Size>`
    select table_name as "table", id as "rowId", bytes from ${rowsWithIds(userId, ids)}
  `.execute(tx)
  return intersectionBy(rows, keys, keyOf)
}

async function upsertRows(
  tx: Database,
  userId: string,
  stored: StoredRow[],
  stampBefore: number
): Promise<Size[]> {
  const stamped = stored.map((row, index) => ({ ...row, stamp: stampBefore + index + 1 }))
  const { rows } = await sql<Size>`
    insert into library_rows
      (user_id, id, table_name, stamp, payload, tombstone, deleted_at, future_times)
    select ${userId}, * from json_to_recordset(${JSON.stringify(stamped)}) as (
      "rowId" uuid, "table" text, stamp bigint, row json, tombstone json, "deletedAt" bigint,
      "futureTimes" json
    )
    on conflict (user_id, id, table_name) do update
    set stamp = excluded.stamp, payload = excluded.payload, tombstone = excluded.tombstone,
      deleted_at = excluded.deleted_at, future_times = excluded.future_times
    returning bytes
  `.execute(tx)
  return rows
}
