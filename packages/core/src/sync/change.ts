import { z } from 'zod'
import { idSchema } from '../model/fields.ts'
import { parseInput } from '../model/parseInput.ts'
import type { Times } from './defineTable.ts'
import { withPartTimes } from './parts.ts'
import { describeTable, TABLES, type Row, type Table } from './tables.ts'

export type Upsert<T extends Table = Table> = {
  [Each in T]: { table: Each; rowId: string; op: 'upsert'; payload: Row<Each> }
}[T]

/**
 * A deletion removes only what its device had seen, which the times say. A device sends the whole
 * row with them. The server sends only the times, which are the row's tombstone.
 */
export interface Deletion<T extends Table = Table> {
  table: T
  rowId: string
  op: 'delete'
  payload: Times
}

/** One version of one row: what a device pushes and a pull brings. */
export type Change<T extends Table = Table> = Upsert<T> | Deletion<T>

export const rowKeySchema = z.object({ table: z.enum(TABLES), rowId: idSchema })

export type RowKey = z.infer<typeof rowKeySchema>

export function keyOf({ table, rowId }: RowKey): string {
  return `${table}/${rowId}`
}

export const envelopeSchema = rowKeySchema.extend({
  op: z.enum(['upsert', 'delete']),
  payload: z.custom<Record<string, unknown>>(
    (payload) => typeof payload === 'object' && payload !== null
  )
})

/** A pushed change that names a row. Its payload is checked once the stored row is known. */
export type Envelope = z.infer<typeof envelopeSchema>

// The casts below say what TypeScript cannot follow: that one `T` picks both table and row.

export const changeSchema = z.union(TABLES.map(changeSchemaOf)) as z.ZodType<Change>

function changeSchemaOf(table: Table): z.ZodType {
  const { schema, timesSchema } = describeTable(table)
  const key = rowKeySchema.extend({ table: z.literal(table) })
  return z.discriminatedUnion('op', [
    key.extend({ op: z.literal('upsert'), payload: schema }),
    key.extend({ op: z.literal('delete'), payload: timesSchema })
  ])
}

/** Checks a row against its table's rules, and throws the first that it breaks in words. */
export function parseRow<T extends Table>(table: T, row: unknown): Row<T> {
  return withPartTimes(table, parseInput(describeTable(table).schema, row))
}

export function upsertOf<T extends Table>(table: T, row: Row<T>): Change {
  return { table, rowId: row.id, op: 'upsert', payload: row } as Change
}

export function deletionOf(table: Table, rowId: string, seen: Times): Deletion {
  return { table, rowId, op: 'delete', payload: seen }
}
