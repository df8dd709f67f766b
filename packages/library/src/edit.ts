import {
  deletionOf,
  editRow,
  fillInRow,
  isDeletable,
  parseRow,
  timeAfter,
  timeOrderedId,
  upsertOf,
  withPartTimes,
  type Row,
  type RowInput,
  type Table
} from '@cuepin/core'
import { isNotNil } from 'es-toolkit'
import { applyChanges } from './applyChanges.ts'
import { LIST, type Sqlite } from './database/database.ts'
import { rowsById } from './database/rows.ts'
import { DELETION_HOLD_MS, queueChanges } from './sync/outbox.ts'
import { readProgress } from './sync/progress.ts'
import { forgetTombstones, keepTombstones, readTombstones } from './sync/tombstones.ts'

/** The device's source of random UUIDs, and its own clock, which may be wrong. */
export interface Device {
  newId: () => string
  now: () => number
}

type Deletable = 'clips' | 'boards'
type SetFields = <T extends Table>(
  table: T,
  rows: RowInput<T>[],
  fields: Partial<RowInput<T>>
) => Promise<void>

/** One transaction of changes by the person. Each writes its rows and their outbox entries. */
export interface EditTransaction {
  sqlite: Sqlite
  /** The time by the server's clock. */
  now: number
  newRow: () => { id: string; createdAt: number; updatedAt: number }
  /** Checks and saves rows with the times that they have. A part that has none gets `updatedAt`. */
  save: <T extends Table>(table: T, rows: RowInput<T>[]) => Promise<void>
  /** Sets fields, and moves the times of the parts that this changes. */
  update: SetFields
  /** Sets those of the fields that nobody has given, at a time that never beats a person's edit. */
  fillIn: SetFields
  /** Hides rows. Their deletion is held back from the server for as long as Undo is offered. */
  remove: <T extends Deletable>(table: T, rows: Row<T>[]) => Promise<void>
  /** Says that rows are wanted: this brings deleted ones back, and overrules an unseen deletion. */
  keep: <T extends Deletable>(table: T, rows: RowInput<T>[]) => Promise<void>
}

export async function beginEdit(sqlite: Sqlite, device: Device): Promise<EditTransaction> {
  const { clockOffsetMs } = await readProgress(sqlite)
  // A clock that was ahead and has since been reset would otherwise give a time before 1970.
  const now = Math.max(0, device.now() + clockOffsetMs)

  const save: EditTransaction['save'] = async (table, rows) => {
    if (rows.length === 0) return
    const changes = rows.map((row) => upsertOf(table, parseRow(table, row)))
    await applyChanges(sqlite, changes)
    await queueChanges(sqlite, changes)
    if (isDeletable(table)) await forgetTombstones(sqlite, idsOf(rows))
  }

  const remove: EditTransaction['remove'] = async (table, rows) => {
    const deletions = rows.map((row) => deletionOf(table, row.id, row))
    await setDeletedAt(table, rows, now)
    await keepTombstones(sqlite, deletions, { isOwn: true })
    await queueChanges(sqlite, deletions, device.now() + DELETION_HOLD_MS)
  }

  const keep: EditTransaction['keep'] = async (table, rows) => {
    // This device's own copy, hidden or not, is at least as new as the one that the caller has.
    await setDeletedAt(table, rows, null)
    const own = await rowsById(sqlite, table, idsOf(rows))
    const tombstones = await readTombstones(sqlite, idsOf(rows))

    const kept = rows.map((given) => {
      const row = own.get(given.id) ?? withPartTimes(table, given)
      const time = timeAfter(Math.max(row.updatedAt, tombstones.get(row.id)?.updatedAt ?? 0), now)
      return { ...row, keptUpdatedAt: time, updatedAt: time }
    })
    await save(table, kept)
  }

  async function setDeletedAt(
    table: Table,
    rows: { id: string }[],
    time: number | null
  ): Promise<void> {
    const ids = JSON.stringify(idsOf(rows))
    await sqlite.query(`UPDATE ${table} SET deletedAt = ? WHERE id IN ${LIST}`, [time, ids])
  }

  return {
    sqlite,
    now,
    save,
    remove,
    keep,
    newRow: () => ({ id: timeOrderedId(now, device.newId()), createdAt: now, updatedAt: now }),
    update: (table, rows, fields) =>
      save(table, rows.map((row) => editRow(table, row, fields, now)).filter(isNotNil)),
    fillIn: (table, rows, fields) =>
      save(table, rows.map((row) => fillInRow(table, row, fields)).filter(isNotNil))
  }
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id)
}
