import { mergeRow, TABLES, upsertOf, type Backup, type Row, type Table } from '@cuepin/core'
import { chunk, isEqual } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import {
  readDeletionTimes,
  withBoardsMatchedByName,
  withDeletedBroughtBack,
  withoutDeleted
} from './fitToLibrary.ts'

const ROWS_PER_BATCH = 500

export interface RestorePreview {
  newClips: number
  newBoards: number
  /** Clips that the backup has a later edit of. */
  updatedClips: number
  /** Clips in the backup that were deleted from this library. */
  deletedClips: number
  /** False when the library has it all already, deleted clips aside. */
  changesAnything: boolean
}

export interface RestoreBatch {
  table: Table
  rows: Row[]
}

interface Differences {
  added: Row[]
  updated: Row[]
}

export async function previewRestore(sqlite: Sqlite, backup: Backup): Promise<RestorePreview> {
  const deleted = await readDeletionTimes(sqlite)
  const rows = withoutDeleted(await withBoardsMatchedByName(sqlite, backup), deleted)
  const differences = new Map<Table, Differences>()
  for (const table of TABLES) differences.set(table, await compare(sqlite, table, rows[table]))

  return {
    newClips: differences.get('clips')?.added.length ?? 0,
    newBoards: differences.get('boards')?.added.length ?? 0,
    updatedClips: differences.get('clips')?.updated.length ?? 0,
    deletedClips: backup.clips.length - rows.clips.length,
    changesAnything: [...differences.values()].some(
      ({ added, updated }) => added.length + updated.length > 0
    )
  }
}

export async function planRestore(
  sqlite: Sqlite,
  backup: Backup,
  bringBackDeleted: boolean
): Promise<RestoreBatch[]> {
  const settleDeleted = bringBackDeleted ? withDeletedBroughtBack : withoutDeleted
  const fitted = settleDeleted(
    await withBoardsMatchedByName(sqlite, backup),
    await readDeletionTimes(sqlite)
  )
  return TABLES.flatMap((table) =>
    chunk<Row>(fitted[table], ROWS_PER_BATCH).map((rows) => ({ table, rows }))
  )
}

export async function restoreBatch(
  { sqlite, save }: Edit,
  { table, rows }: RestoreBatch
): Promise<void> {
  const { added, updated } = await compare(sqlite, table, rows)
  await save(table, [...added, ...updated])
}

/** A backup's row meets the library's by the rule of sync, so it never replaces a newer edit. */
async function compare(sqlite: Sqlite, table: Table, rows: Row[]): Promise<Differences> {
  const ownRows = await rowsById(
    sqlite,
    table,
    rows.map(({ id }) => id)
  )
  return {
    added: rows.filter(({ id }) => !ownRows.has(id)),
    updated: rows.flatMap((row) => {
      const own = ownRows.get(row.id)
      const merged = own && mergeRow(upsertOf(table, own), upsertOf(table, row))
      return merged?.op === 'upsert' && !isEqual(merged.payload, own) ? merged.payload : []
    })
  }
}
