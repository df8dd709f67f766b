import type { Part, Times } from './defineTable.ts'
import { describeTable, isDeletable, type Row, type RowInput, type Table } from './tables.ts'

/** The time of a value that nobody has given, so that a new device cannot reset the account's. */
export const NEVER_GIVEN = 0
/** The time of a value that Cuepin fills in, so that it never beats what a person typed or cleared. */
export const FILLED_IN = 1

/** A row of any table, for code that goes through its fields by name. */
type AnyRow = Times & Record<string, unknown>

/** The time of an edit, which is later than what it replaces even if the clock is behind. */
export function timeAfter(previous: number, now: number): number {
  return Math.max(now, previous + 1)
}

export function latestTime(table: Table, times: Times): number {
  let latest = NEVER_GIVEN
  for (const part of describeTable(table).parts) latest = Math.max(latest, timeOf(part, times))
  return latest
}

export function timeOf(part: Part, times: Times): number {
  return times[part.timeField] ?? NEVER_GIVEN
}

/** A row's times without its values. A part that has no time gets `updatedAt`. */
export function timesOf(table: Table, row: Times): Times {
  const times: Times = { updatedAt: row.updatedAt }
  for (const { timeField } of describeTable(table).parts) {
    times[timeField] = row[timeField] ?? row.updatedAt
  }
  return times
}

/** A client that knows only `updatedAt` sends no other time, or sends back those that it pulled. */
export function movedOnlyUpdatedAt(table: Table, sent: Times): boolean {
  return sent.updatedAt > latestTime(table, sent)
}

/**
 * Gives each part of a row its time. Where the sender does not say when a part was edited, it was
 * at `updatedAt` if its value differs from the stored one.
 */
export function withPartTimes<T extends Table>(
  table: T,
  sent: RowInput<T>,
  stored?: RowInput<T>
): Row<T> {
  const row: AnyRow = { ...sent }
  const areTimesStale = movedOnlyUpdatedAt(table, row)

  for (const part of describeTable(table).parts) {
    if (row[part.timeField] === undefined || areTimesStale) {
      row[part.timeField] = inferPartTime(table, part, sent, stored)
    }
  }

  // A later `updatedAt` with nothing changed is how a client without part times undeletes a row.
  const isLater = stored !== undefined && sent.updatedAt > stored.updatedAt
  if (isLater && isDeletable(table) && movedOnlyUpdatedAt(table, row)) {
    row.keptUpdatedAt = sent.updatedAt
  }
  return withUpdatedAt(table, row)
}

function inferPartTime(table: Table, part: Part, sent: AnyRow, stored?: AnyRow): number {
  const before: Partial<AnyRow> = stored ?? describeTable(table).unset ?? {}
  const sentTime = sent[part.timeField]
  // Version 1 has a time for the note alone, which holds whatever `updatedAt` says.
  if (part.name === 'note' && sentTime !== undefined && sentTime !== before[part.timeField]) {
    return sentTime
  }
  if (!differs(part, sent, before)) return timeOf(part, sent)
  // The stored part's own time makes a tie, so that part stays.
  if (stored && isBehind(table, part, sent, stored)) return timeOf(part, stored)
  return sent.updatedAt
}

/**
 * Whether a part differs only because a client that knows just `updatedAt` has yet to pull it. Such a
 * client sends rows that it has not edited when it repeats a push, and at each new epoch.
 */
function isBehind(table: Table, part: Part, sent: AnyRow, stored: Times): boolean {
  if (sent.updatedAt > stored.updatedAt) return false
  const { parts, unset = {} } = describeTable(table)
  const wasMergedBefore = parts.some((each) => timeOf(each, stored) === sent.updatedAt)
  const lacksFilledInValue = timeOf(part, stored) === FILLED_IN && !differs(part, sent, unset)
  return wasMergedBefore || lacksFilledInValue
}

/** The later version of each part. On a tie the stored one stays, so that a push can be repeated. */
export function mergeRows<T extends Table>(table: T, stored: Row<T>, incoming: Row<T>): Row<T> {
  const { parts, merge } = describeTable(table)
  if (merge) return merge(stored, incoming) as Row<T>

  const from: AnyRow = incoming
  const merged: AnyRow = { ...incoming, ...stored }
  for (const part of parts) {
    if (timeOf(part, incoming) <= timeOf(part, stored)) continue
    for (const field of [...part.fields, part.timeField]) merged[field] = from[field]
  }
  return withUpdatedAt(table, merged)
}

/** A person's edit, which moves the times of the parts that it changes. Null if it changes none. */
export function editRow<T extends Table>(
  table: T,
  row: RowInput<T>,
  fields: Partial<RowInput<T>>,
  now: number
): Row<T> | null {
  const edited: AnyRow = { ...withOwnTimes(table, row), ...fields }
  const changed = describeTable(table).parts.filter((part) => differs(part, edited, row))
  for (const { timeField } of changed) edited[timeField] = timeAfter(row.updatedAt, now)
  return changed.length > 0 ? withUpdatedAt(table, edited) : null
}

/** Fills in those of these fields that nobody has given yet. Null if there are none. */
export function fillInRow<T extends Table>(
  table: T,
  row: RowInput<T>,
  fields: Partial<RowInput<T>>
): Row<T> | null {
  const filled = withOwnTimes(table, row)
  const offered: AnyRow = { ...filled, ...fields }
  const gaps = describeTable(table).parts.filter(
    (part) => timeOf(part, filled) === NEVER_GIVEN && differs(part, offered, filled)
  )
  for (const part of gaps) {
    for (const field of part.fields) filled[field] = offered[field]
    filled[part.timeField] = FILLED_IN
  }
  return gaps.length > 0 ? withUpdatedAt(table, filled) : null
}

/**
 * Adds only the times that the row lacks. Its `updatedAt` may be later than all of the others, when a
 * newer app has edited a part that this one does not know, and they must not count as stale then.
 */
function withOwnTimes<T extends Table>(table: T, row: RowInput<T>): AnyRow {
  return { ...withPartTimes(table, row), ...row }
}

function differs(part: Part, first: Partial<AnyRow>, second: Partial<AnyRow>): boolean {
  return part.fields.some((field) => first[field] !== second[field])
}

function withUpdatedAt<T extends Table>(table: T, row: AnyRow): Row<T> {
  row.updatedAt = latestTime(table, row)
  return row as Row<T>
}
