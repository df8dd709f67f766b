import { z } from 'zod'
import { instantSchema } from '../model/fields.ts'

export type TimeField = 'updatedAt' | `${string}UpdatedAt`

/** When each part of a row was last edited. `updatedAt` is the latest of them. */
export type Times = { updatedAt: number; [field: `${string}UpdatedAt`]: number | undefined }

/** What a person edits in one go. The last writer wins part by part. */
export interface Part {
  name: string
  fields: string[]
  timeField: TimeField
}

interface TableRules<Values> {
  /** The version of the protocol that brought the table. */
  version: number
  deletion: 'never' | 'byDevice' | 'withClip'
  /** The values that mean that nobody has given any. They have the time 0. */
  unset?: Partial<Values>
  /** Chooses between two versions of a row without parts, where the later should not always win. */
  merge?: (stored: Values, incoming: Values) => Values
  /** What becomes of the row when it is deleted with its clip. */
  whenDeleted?: (row: Values) => Values
}

interface TableDefinition<Values, PartName extends string> extends TableRules<NoInfer<Values>> {
  schema: z.ZodObject & z.ZodType<Values>
  /**
   * The fields of each part, whose time is `<part>UpdatedAt`. A field in no part never changes.
   * Without parts, the whole row is one.
   */
  parts?: Record<PartName, (keyof NoInfer<Values> & string)[]>
}

export interface SyncedTable<Row> extends TableRules<Row> {
  /** The table's schema with the times of its parts. */
  schema: z.ZodType<Row>
  timesSchema: z.ZodType<Times>
  parts: Part[]
  columns: string[]
  booleanColumns: string[]
}

type WithTimes<Values, PartName extends string> = Values & {
  [Name in PartName as `${Name}UpdatedAt`]?: number
}

/** Derives everything that devices and the server need to know of a table from its definition. */
export function defineTable<Values, PartName extends string = never>(
  definition: TableDefinition<Values, PartName>
): SyncedTable<WithTimes<Values, PartName>> {
  const parts = listParts(definition.schema, definition.parts)
  const times: Record<string, z.ZodType> = {}
  for (const { timeField } of parts) times[timeField] = instantSchema.optional()
  times.updatedAt = instantSchema
  const schema: z.ZodObject = definition.schema.safeExtend(times)
  const timesSchema = z.object(times)

  const columns = Object.keys(schema.shape)
  const booleanColumns = columns.filter((column) => isBoolean(schema.shape[column]))
  const table = { ...definition, schema, timesSchema, parts, columns, booleanColumns }
  return table as unknown as SyncedTable<WithTimes<Values, PartName>>
}

function listParts(schema: z.ZodObject, parts: Record<string, string[]> | undefined): Part[] {
  if (!parts) return [{ name: 'row', fields: Object.keys(schema.shape), timeField: 'updatedAt' }]
  return Object.entries(parts).map(([name, fields]) => ({
    name,
    fields,
    timeField: `${name}UpdatedAt`
  }))
}

function isBoolean(field: unknown): boolean {
  return (field instanceof z.ZodDefault ? field.unwrap() : field) instanceof z.ZodBoolean
}
