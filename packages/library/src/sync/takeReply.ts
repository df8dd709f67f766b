import { TABLES, upsertOf, type PullReply, type PushReply } from '@cuepin/core'
import { chunk } from 'es-toolkit'
import type { Sqlite, Work } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import { queueChanges, withoutQueuedRows } from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'
import type { Run } from './remote.ts'

const ROWS_AT_ONCE = 500

/** Ends an exchange whose server turned out to be restored from a backup. */
export class ServerRestored extends Error {}

/** Stores a reply in one transaction, unless the run was stopped or the epoch is a new one. */
export async function takeReply(
  { store, signal }: Run,
  reply: PushReply | PullReply,
  take: Work<void>
): Promise<void> {
  if (signal.aborted) throw new Error('The run was stopped')

  const clockOffsetMs = reply.serverTime - store.device.now()
  const isRestored = await store.database.write(async (sqlite) => {
    const { epoch } = await readProgress(sqlite)
    const isNewEpoch = epoch !== null && epoch !== reply.epoch
    await saveProgress(sqlite, { epoch: reply.epoch, clockOffsetMs })
    await (isNewEpoch ? offerEverything(sqlite) : take(sqlite))
    return isNewEpoch
  })
  if (isRestored) throw new ServerRestored()
}

/** The server may have lost any row or deletion, so all are queued, with their stamps unchanged. */
async function offerEverything(sqlite: Sqlite): Promise<void> {
  await saveProgress(sqlite, { since: 0 })
  // The server's jobs are gone too, so only a summary's finished text is worth offering.
  await sqlite.exec(`
    DELETE FROM summaries WHERE text IS NULL;
    UPDATE summaries SET status = 'ready', errorCode = NULL`)

  for (const table of TABLES) {
    const ids = (await sqlite.query<{ id: string }>(`SELECT id FROM ${table}`)).map(({ id }) => id)
    for (const someIds of chunk(ids, ROWS_AT_ONCE)) {
      const rows = [...(await rowsById(sqlite, table, someIds)).values()]
      const changes = rows.map((row) => upsertOf(table, row))
      await queueChanges(sqlite, await withoutQueuedRows(sqlite, changes))
    }
  }
  await sqlite.exec(`
    INSERT OR IGNORE INTO outbox ("table", rowId, op, payload, heldUntil)
    SELECT "table", id, 'delete', json_object('updatedAt', deletedAt), 0 FROM deletedIds`)
}
