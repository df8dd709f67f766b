import { deletionOf, InputError, isDeletable, type RowKey, type SyncApi } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { LibraryContext } from '../context.ts'
import { clearEntries, IS_FAILED } from './outbox.ts'
import { applyServerChanges } from './storeReply.ts'
import { forgetTombstones } from './tombstones.ts'

export interface Unsynced {
  pending: number
  /** Refused, or out of attempts. */
  failed: number
}

export interface RefusedRow extends RowKey {
  entryId: number
  /** The board's name or the video's title, where the row has one. */
  name: string | null
  reason: string
}

export async function countUnsynced(sqlite: Sqlite): Promise<Unsynced> {
  const [counts] = await sqlite.query<Unsynced>(
    `SELECT count(*) FILTER (WHERE NOT ${IS_FAILED}) AS pending,
            count(*) FILTER (WHERE ${IS_FAILED}) AS failed
     FROM outbox`
  )
  return { pending: 0, failed: 0, ...counts }
}

export function listRefused(sqlite: Sqlite): Promise<RefusedRow[]> {
  return sqlite.query<RefusedRow>(
    `SELECT outbox.id AS entryId, "table", outbox.rowId, refusal AS reason,
            coalesce(boards.name, videos.title) AS name
     FROM outbox
     LEFT JOIN boards ON boards.id = outbox.rowId
     LEFT JOIN clips ON clips.id = outbox.rowId
     LEFT JOIN videos ON videos.id = coalesce(clips.videoId, outbox.rowId)
     WHERE refusal IS NOT NULL ORDER BY outbox.id`
  )
}

export async function forgetRefusal(sqlite: Sqlite, { reason }: RefusedRow): Promise<void> {
  await sqlite.query('UPDATE outbox SET refusal = NULL WHERE refusal = ?', [reason])
}

/** Gives up this device's version of a row for the server's, or for none if it has none. */
export async function discardRefused(
  context: LibraryContext,
  api: SyncApi,
  { entryId, table, rowId }: RefusedRow
): Promise<void> {
  const change =
    (await api.fetchRow({ table, rowId })) ?? deletionOf(table, rowId, { updatedAt: 0 })
  await context.database.write(async (sqlite) => {
    const removesVideo = table === 'videos' && change.op === 'delete'
    if (removesVideo && (await selectRows(sqlite, 'clips', 'videoId = ?', [rowId])).length > 0) {
      throw new InputError('has-clips', 'To discard this video, discard or delete its clips first')
    }
    await clearEntries(sqlite, [entryId])
    // A deletion that the person gave up has not been overruled.
    if (isDeletable(table)) await forgetTombstones(sqlite, [rowId])
    await applyServerChanges(sqlite, [change])
  })
  context.announce('sync')
}
