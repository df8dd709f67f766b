import { describeTable, isDeletable, type Row, type RowKey, type Table } from '@cuepin/core'
import { LIST, type Sqlite, type SqlValue } from './database.ts'

/** A table has a column for each field of its row's schema and each part's time, by that name. */
export function columnsOf(table: Table): string[] {
  return describeTable(table).columns
}

/** The rows that meet the condition. A deleted row stays, hidden, until its deletion has synced. */
export async function selectRows<T extends Table>(
  sqlite: Sqlite,
  table: T,
  condition = 'true',
  params: SqlValue[] = []
): Promise<Row<T>[]> {
  const isLiving = isDeletable(table) ? 'deletedAt IS NULL' : 'true'
  const rows = await sqlite.query<Record<string, unknown>>(
    `SELECT ${columnsOf(table).join()} FROM ${table} WHERE ${isLiving} AND (${condition})`,
    params
  )
  // SQLite has no booleans.
  for (const column of describeTable(table).booleanColumns) {
    for (const row of rows) row[column] = Boolean(row[column])
  }
  return rows as Row<T>[]
}

export async function rowsById<T extends Table>(
  sqlite: Sqlite,
  table: T,
  ids: (string | null)[]
): Promise<Map<string, Row<T>>> {
  const rows = await selectRows(sqlite, table, `id IN ${LIST}`, [JSON.stringify(ids)])
  return new Map(rows.map((row) => [row.id, row]))
}

export async function findRow<T extends Table>(
  sqlite: Sqlite,
  table: T,
  id: string
): Promise<Row<T> | null> {
  const [row] = await selectRows(sqlite, table, 'id = ?', [id])
  return row ?? null
}

/** The rows go as one parameter, since the phone hands each to SQLite by a call of its own. */
export async function upsertRows(sqlite: Sqlite, table: Table, rows: Row[]): Promise<void> {
  const columns = columnsOf(table)
  const values = columns.map((_, index) => `fields ->> ${index}`)
  const updates = columns.map((column) => `${column} = excluded.${column}`)
  if (isDeletable(table)) updates.push('deletedAt = NULL')

  // Without its field names a row is half as long, and as JSONB it is parsed only once.
  const tuples = rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]))
  await sqlite.query(
    `WITH given AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM given WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    [JSON.stringify(tuples)]
  )
}

export async function deleteRows(sqlite: Sqlite, table: Table, rows: RowKey[]): Promise<void> {
  const ids = rows.map(({ rowId }) => rowId)
  await sqlite.query(`DELETE FROM ${table} WHERE id IN ${LIST}`, [JSON.stringify(ids)])
}
