import { parseRow, timeOrderedId, tombstoneOf, upsertOf, type Row, type Table } from '@cuepin/core'
import { isEqual } from 'es-toolkit'
import { applyChanges } from './applyChanges.ts'
import { LIST, type Sqlite } from './database/database.ts'
import { queueChanges } from './sync/outbox.ts'
import { readProgress } from './sync/progress.ts'

export interface Device {
  newId: () => string
  now: () => number
}

/** One transaction of changes by the person. Each writes its rows and their outbox entries. */
export interface Edit {
  sqlite: Sqlite
  /** The time by the server's clock, and always later than the stamp that it follows. */
  stampAfter: (previous: number) => number
  newRow: () => { id: string; createdAt: number; updatedAt: number }
  /** Checks and saves rows with the stamps that they have. */
  save: <T extends Table>(table: T, rows: Row<T>[]) => Promise<void>
  /** Sets fields on rows and stamps them. A row that this would not change is left alone. */
  update: <T extends Table>(table: T, rows: Row<T>[], fields: Partial<Row<T>>) => Promise<void>
  /** Hides rows. Their deletion is held back from the server for `holdMs`. */
  remove: <T extends 'clips' | 'boards'>(table: T, rows: Row<T>[], holdMs?: number) => Promise<void>
}

export async function beginEdit(sqlite: Sqlite, device: Device): Promise<Edit> {
  const { clockOffsetMs } = await readProgress(sqlite)
  // A clock that was ahead and has since been reset would otherwise give a time before 1970.
  const now = Math.max(0, device.now() + clockOffsetMs)
  const stampAfter = (previous: number): number => Math.max(now, previous + 1)

  const save: Edit['save'] = async (table, rows) => {
    const changes = rows.map((row) => upsertOf(table, parseRow(table, row)))
    await applyChanges(sqlite, changes)
    await queueChanges(sqlite, changes)
  }

  return {
    sqlite,
    stampAfter,
    save,
    newRow: () => ({ id: timeOrderedId(now, device.newId()), createdAt: now, updatedAt: now }),

    update: (table, rows, fields) =>
      save(
        table,
        rows
          .filter((row) => !isEqual(row, { ...row, ...fields }))
          .map((row) => ({ ...row, ...fields, updatedAt: stampAfter(row.updatedAt) }))
      ),

    remove: async (table, rows, holdMs = 0) => {
      const ids = JSON.stringify(rows.map(({ id }) => id))
      await sqlite.query(`UPDATE ${table} SET deletedAt = ? WHERE id IN ${LIST}`, [now, ids])
      const tombstones = rows.map((row) => tombstoneOf(table, row.id, stampAfter(row.updatedAt)))
      await queueChanges(sqlite, tombstones, device.now() + holdMs)
    }
  }
}
