import { TABLES, upsertOf, type PullReply, type PushReply } from '@cuepin/core'
import type { Sqlite, Work } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'
import { queueChanges, withoutQueuedRows } from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'

/** Ends a run whose server turned out to be restored from a backup. The next run starts afresh. */
export class ServerRestored extends Error {}

/** Stores a reply in one transaction, unless it comes from a new epoch. */
export async function takeReply(
  store: Store,
  reply: PushReply | PullReply,
  take: Work<void>
): Promise<void> {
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

/** The server may have lost any row, so every one is queued, with its stamps unchanged. */
async function offerEverything(sqlite: Sqlite): Promise<void> {
  await saveProgress(sqlite, { since: 0 })
  // The server's jobs are gone too, so only a summary's finished text is worth offering.
  await sqlite.exec(`
    DELETE FROM summaries WHERE text IS NULL;
    UPDATE summaries SET status = 'ready', errorCode = NULL`)

  for (const table of TABLES) {
    const changes = (await selectRows(sqlite, table)).map((row) => upsertOf(table, row))
    await queueChanges(sqlite, await withoutQueuedRows(sqlite, changes))
  }
}
