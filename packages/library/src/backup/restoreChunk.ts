import {
  describeTable,
  mergeRows,
  TABLES,
  withPartTimes,
  type Backup,
  type Row,
  type RowInput,
  type Table
} from '@cuepin/core'
import { isEqual } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { queueForFilling } from '../transcripts/clipsToFill.ts'
import { deletedFromLibrary, fitToLibrary } from './fitToLibrary.ts'

export interface RestorePreview {
  newClips: number
  newBoards: number
  /** Clips that the backup has a later edit of. */
  updatedClips: number
  /** Clips in the backup that were deleted from this library. */
  deletedClips: number
  deletedBoards: number
  changesSettings: boolean
  /** False when the library has it all already, deleted clips and boards aside. */
  changesAnything: boolean
}

export interface RestoreOptions {
  bringBackDeleted: boolean
}

interface Differences {
  added: RowInput[]
  updated: RowInput[]
}

export async function previewChunk(sqlite: Sqlite, chunk: Backup): Promise<RestorePreview> {
  const rows = await fitToLibrary(sqlite, chunk)
  const deleted = await deletedFromLibrary(sqlite, chunk)
  const differences = new Map<Table, Differences>()
  for (const table of TABLES) {
    const found = await compare(sqlite, table, rows[table])
    if (found.added.length + found.updated.length > 0) differences.set(table, found)
  }

  return {
    newClips: differences.get('clips')?.added.length ?? 0,
    newBoards: differences.get('boards')?.added.length ?? 0,
    updatedClips: differences.get('clips')?.updated.length ?? 0,
    deletedClips: deleted.clips.length,
    deletedBoards: deleted.boards.length,
    changesSettings: differences.has('settings'),
    changesAnything: differences.size > 0
  }
}

export async function restoreChunk(
  { sqlite, keep, save }: EditTransaction,
  chunk: Backup,
  { bringBackDeleted }: RestoreOptions
): Promise<void> {
  if (bringBackDeleted) {
    const deleted = await deletedFromLibrary(sqlite, chunk)
    await keep('boards', deleted.boards)
    await keep('clips', deleted.clips)
  }
  const rows = await fitToLibrary(sqlite, chunk)
  for (const table of TABLES) {
    const { added, updated } = await compare(sqlite, table, rows[table])
    await save(table, [...added, ...updated])
  }
  // Where the library's own transcript is the newer one, the restored clips take their words from it.
  const sectionIds = rows.transcripts.map(({ id }) => id)
  if (sectionIds.length > 0) await queueForFilling(sqlite, 'transcripts', sectionIds)
}

/** A backup's row is merged with the library's as in sync, so it never replaces a newer edit. */
async function compare(sqlite: Sqlite, table: Table, rows: RowInput[]): Promise<Differences> {
  const ids = rows.map(({ id }) => id)
  const ownRows = await rowsById(sqlite, table, ids)
  const added: RowInput[] = []
  const updated: RowInput[] = []

  for (const row of rows) {
    const own = ownRows.get(row.id)
    if (!own) {
      added.push(row)
      continue
    }
    // Merging prefers pasted words to newer captions, and would bring back words that were cleared.
    if (table === 'spokenWords' && own.updatedAt > row.updatedAt) continue
    const whole = withMissingFields(table, row, own)
    const merged = mergeRows(table, own, withPartTimes(table, whole, own))
    if (!isEqual(merged, own)) updated.push(merged)
  }
  return { added, updated }
}

/** A field that an older backup lacks keeps the library's value. The times stay the backup's. */
function withMissingFields(table: Table, row: RowInput, own: Row): RowInput {
  const ownValues: Record<string, unknown> = { ...own }
  for (const { timeField } of describeTable(table).parts) ownValues[timeField] = undefined
  return { ...ownValues, ...row }
}
