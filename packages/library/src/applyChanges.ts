import { isDeletable, type Change, type Table } from '@cuepin/core'
import type { Sqlite } from './database/database.ts'
import { deleteRows, upsertRows } from './database/rows.ts'
import { markForIndexing } from './search/searchIndex.ts'
import { keepTombstones } from './sync/tombstones.ts'
import { markForFilling } from './transcripts/clipsToFill.ts'
import { updateDerivedColumns, videosTouchedBy } from './videos/derivedColumns.ts'
import { forgetFetchedCaptions } from './videos/youtubeLookups.ts'

/** Writes changes to their tables and keeps up what is derived from them. Edits and sync share it. */
export async function applyChanges(sqlite: Sqlite, changes: Change[]): Promise<void> {
  for (const table of new Set(changes.map((change) => change.table))) {
    await applyToTable(
      sqlite,
      table,
      changes.filter((change) => change.table === table)
    )
  }
}

async function applyToTable(sqlite: Sqlite, table: Table, changes: Change[]): Promise<void> {
  const ids = changes.map(({ rowId }) => rowId)
  const rows = changes.filter((change) => change.op === 'upsert').map(({ payload }) => payload)
  const deletions = changes.filter((change) => change.op === 'delete')

  if (rows.length > 0) await upsertRows(sqlite, table, rows)
  // Between the two, when both the new clips and the ones about to go are there to be marked.
  const videoIds = await videosTouchedBy(sqlite, table, ids)
  if (videoIds.length > 0) await markForIndexing(sqlite, 'videos', videoIds)
  else await markForIndexing(sqlite, table, ids)
  if (deletions.length > 0) {
    await deleteRows(sqlite, table, deletions)
    if (isDeletable(table)) await keepTombstones(sqlite, deletions, { isOwn: false })
  }
  if (videoIds.length > 0) await updateDerivedColumns(sqlite, videoIds)
  const writtenIds = rows.map(({ id }) => id)
  if (writtenIds.length > 0) await markForFilling(sqlite, table, writtenIds)
  if (table === 'transcripts') await forgetFetchedCaptions(sqlite, ids)
}
