import type { Board } from '../model/board.ts'
import { keyOf, type Change, type RowKey } from './change.ts'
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
  const original = new Map(held.map((row) => [keyOf(row.change), row]))
  const rows = new Map(original)

  return {
    get: (key) => rows.get(keyOf(key)),
    put: (change, pulledBack = rows.get(keyOf(change))?.pulledBack) => {
      // Moved to the end, so that rows are named and stored in the order in which they were sent.
      rows.delete(keyOf(change))
      rows.set(keyOf(change), { change, pulledBack })
    },
    boards: () =>
      [...rows.values()].flatMap(({ change }) =>
        change.table === 'boards' && change.op === 'upsert' ? change.payload : []
      ),
    addedCount: () => rows.size - original.size,
    changed: () =>
      [...rows].filter(([key, row]) => !isSameRow(original.get(key), row)).map(([, row]) => row)
  }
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
