import { z } from 'zod'
import { boardSchema } from '../model/board.ts'
import { clipSchema } from '../model/clip.ts'
import { idSchema, instantSchema } from '../model/fields.ts'
import { parseInput } from '../model/parseInput.ts'
import { settingsSchema } from '../model/settings.ts'
import { spokenWordsSchema } from '../model/spokenWords.ts'
import { summarySchema } from '../model/summary.ts'
import { videoSchema } from '../model/video.ts'

/** Every kind of row that syncs. None names its user: that is whose library it is in. */
export const rowSchemas = {
  settings: settingsSchema,
  videos: videoSchema,
  boards: boardSchema,
  clips: clipSchema,
  summaries: summarySchema,
  spokenWords: spokenWordsSchema
}

export type Table = keyof typeof rowSchemas
export type Row<T extends Table = Table> = z.infer<(typeof rowSchemas)[T]>

export type Upsert<T extends Table = Table> = {
  [Each in T]: { table: Each; rowId: string; op: 'upsert'; payload: Row<Each> }
}[T]

/** All that is left of a deleted row. Its `updatedAt` is when it was deleted. */
export interface Tombstone<T extends Table = Table> {
  table: T
  rowId: string
  op: 'delete'
  payload: { updatedAt: number }
}

/** One version of one row: what a device pushes, the server stores and a pull brings. */
export type Change<T extends Table = Table> = Upsert<T> | Tombstone<T>

export const TABLES = Object.keys(rowSchemas) as Table[]

/** The tables whose rows carry a clip's id, and are erased with that clip. */
export const CLIP_ATTACHMENTS: readonly Table[] = ['summaries', 'spokenWords']

export const rowKeySchema = z.object({ table: z.enum(TABLES), rowId: idSchema })
export const deletionSchema = z.object({ updatedAt: instantSchema })

export type RowKey = z.infer<typeof rowKeySchema>

export function keyOf({ table, rowId }: RowKey): string {
  return `${table}/${rowId}`
}

// The casts below say what TypeScript cannot follow: that one `T` picks both table and row.

export const changeSchema = z.union([
  rowKeySchema.extend({ op: z.literal('delete'), payload: deletionSchema }),
  ...TABLES.map((table) =>
    rowKeySchema.extend({
      table: z.literal(table),
      op: z.literal('upsert'),
      payload: rowSchemas[table]
    })
  )
]) as z.ZodType<Change>

/** Checks a row against its table's rules, and throws the first that it breaks in words. */
export function parseRow<T extends Table>(table: T, row: unknown): Row<T> {
  return parseInput<Row>(rowSchemas[table], row) as Row<T>
}

export function upsertOf<T extends Table>(table: T, row: Row<T>): Change {
  return { table, rowId: row.id, op: 'upsert', payload: row } as Change
}

export function tombstoneOf(table: Table, rowId: string, updatedAt: number): Change {
  return { table, rowId, op: 'delete', payload: { updatedAt } }
}
