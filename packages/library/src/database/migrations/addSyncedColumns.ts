import { describeTable, type Table } from '@cuepin/core'

export const PART_TIME_TYPE = 'INTEGER NOT NULL DEFAULT 0'

/** `value` is the SQL that gives the column its value in the rows that are there already. */
export type NewColumn = [name: string, type: string, value: string]

/**
 * The SQL that adds columns to a synced table, and to the edits that wait in the outbox. The next
 * pull starts over, because other devices may have given these fields values long ago.
 */
export function addSyncedColumns(table: Table, columns: NewColumn[]): string {
  const additions = columns.map(([name, type]) => `ALTER TABLE ${table} ADD ${name} ${type};`)
  const values = columns.map(([name, , value]) => `${name} = ${value}`)
  const fields = columns.map(([name]) => `'$.${name}', ${asJsonValue(table, name)}`)
  return `
    ${additions.join('\n')}
    UPDATE ${table} SET ${values.join()};
    UPDATE outbox SET payload = json_set(payload, ${fields.join()}) FROM ${table}
    WHERE outbox."table" = '${table}' AND outbox.rowId = ${table}.id AND payload ->> 'id' IS NOT NULL;
    UPDATE syncProgress SET since = 0;`
}

/** SQLite holds a boolean as 0 or 1, which the server would refuse. */
function asJsonValue(table: Table, name: string): string {
  const column = `${table}.${name}`
  const isBoolean = describeTable(table).booleanColumns.includes(name)
  return isBoolean ? `json(iif(${column}, 'true', 'false'))` : column
}
