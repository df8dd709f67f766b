import { isDeletable, type Change, type Deletion, type Row, type Table } from '@cuepin/core'
import type { Sqlite } from './database/database.ts'
import { deleteRows, upsertRows } from './database/rows.ts'
import { markForIndexing } from './search/searchIndex.ts'
import { keepTombstones } from './sync/tombstones.ts'
import { queueForFilling } from './transcripts/clipsToFill.ts'
import { updateDerivedColumns, videosTouchedBy } from './videos/derivedColumns.ts'
import { forgetFetchedCaptions } from './videos/youtubeLookups.ts'

/** Writes changes to their tables and keeps up what is derived from them. Edits and sync share it. */
export async function applyChanges(sqlite: Sqlite, changes: Change[]): Promise<void> {
  const tables = new Set(changes.map((change) => change.table))
  for (const table of tables) {
    const ofTable = changes.filter((change) => change.table === table)
    const rows = ofTable.filter((change) => change.op === 'upsert').map(({ payload }) => payload)
    const deletions = ofTable.filter((change) => change.op === 'delete')

    if (rows.length > 0) await applyUpserts(sqlite, table, rows)
    if (deletions.length > 0) await applyDeletions(sqlite, table, deletions)
  }
}

async function applyUpserts(sqlite: Sqlite, table: Table, rows: Row[]): Promise<void> {
  const ids = rows.map(({ id }) => id)
  await upsertRows(sqlite, table, rows)

  if (table === 'videos' || table === 'youtubeVideos') {
    const videoIds = await videosTouchedBy(sqlite, table, ids)
    await updateDerivedColumns(sqlite, videoIds)
    await markForIndexing(sqlite, 'videos', videoIds)
  } else {
    await markForIndexing(sqlite, table, ids)
  }
  await queueForFilling(sqlite, table, ids)
  if (table === 'transcripts') await forgetFetchedCaptions(sqlite, ids)
}

async function applyDeletions(sqlite: Sqlite, table: Table, deletions: Deletion[]): Promise<void> {
  // The search index finds a clip's entry through the clip's row, so it is marked before that goes.
  const ids = deletions.map(({ rowId }) => rowId)
  await markForIndexing(sqlite, table, ids)
  await deleteRows(sqlite, table, deletions)
  if (isDeletable(table)) await keepTombstones(sqlite, deletions, { isOwn: false })
}
