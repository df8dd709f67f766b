import { mapValues, sumBy } from 'es-toolkit'
import type { Board } from '../model/board.ts'
import { rowSchemas, TABLES, type Change, type RowKey, type Table } from './change.ts'
import type { HeldRow } from './pullBack.ts'

/** The rows that a push bears on, as they stand while it is merged. */
export interface Draft {
  get: (key: RowKey) => HeldRow | undefined
  put: (change: Change, pulledBack?: HeldRow['pulledBack']) => void
  boards: () => Board[]
  addedCount: () => number
  /** The rows that differ from those that the draft began with. */
  changed: () => HeldRow[]
}

export function createDraft(held: HeldRow[]): Draft {
  const original = byTableAndId(held)
  const rows = byTableAndId(held)

  return {
    get: ({ table, rowId }) => rows[table].get(rowId),
    put: (change, pulledBack = rows[change.table].get(change.rowId)?.pulledBack) => {
      // Moved to the end, so that boards are named in the order in which they were sent.
      rows[change.table].delete(change.rowId)
      rows[change.table].set(change.rowId, { change, pulledBack })
    },
    boards: () =>
      [...rows.boards.values()].flatMap(({ change }) =>
        change.table === 'boards' && change.op === 'upsert' ? change.payload : []
      ),
    addedCount: () => sumBy(TABLES, (table) => rows[table].size - original[table].size),
    changed: () =>
      TABLES.flatMap((table) =>
        [...rows[table].values()].filter(
          (row) => !isSameRow(original[table].get(row.change.rowId), row)
        )
      )
  }
}

function byTableAndId(held: HeldRow[]): Record<Table, Map<string, HeldRow>> {
  const rows = mapValues(rowSchemas, () => new Map<string, HeldRow>())
  for (const row of held) rows[row.change.table].set(row.change.rowId, row)
  return rows
}

function isSameRow(before: HeldRow | undefined, after: HeldRow): boolean {
  return (
    before !== undefined &&
    before.pulledBack === after.pulledBack &&
    hasSameFields(before.change.payload, after.change.payload)
  )
}

/** No payload nests, so this is all of equality, at a fraction of a deep comparison's cost. */
export function hasSameFields(first: object, second: object): boolean {
  const fields = Object.keys(first) as (keyof typeof first)[]
  return (
    fields.length === Object.keys(second).length &&
    fields.every((field) => first[field] === second[field])
  )
}
