import {
  isDeletable,
  PROTOCOL_VERSION,
  serverTooOld,
  TABLES,
  upsertOf,
  type Change,
  type PullReply,
  type PushReply
} from '@cuepin/core'
import { chunk } from 'es-toolkit'
import { applyChanges } from '../applyChanges.ts'
import type { Sqlite, Work } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import {
  clearEntries,
  queueChanges,
  refuseEntries,
  withoutQueuedRows,
  type OutboxEntry
} from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'
import type { Run } from './remote.ts'
import { noteReturns } from './tombstones.ts'

const ROWS_AT_ONCE = 500

/** Settles each entry of a batch by the server's answer to it. */
export async function storePushReply(
  run: Run,
  batch: OutboxEntry[],
  reply: PushReply
): Promise<void> {
  const { results, written } = reply
  // The head before this push is the one that shows whether the server has lost changes.
  await storeReply(run, { ...reply, head: written.after }, async (sqlite) => {
    const acceptedIds: number[] = []
    const changes: Change[] = []
    for (const [index, { id, change }] of batch.entries()) {
      const result = results[index] ?? { outcome: 'refused', reason: 'The server gave no answer' }
      if (result.outcome === 'refused') {
        await refuseEntries(sqlite, [id], result.reason)
        continue
      }
      acceptedIds.push(id)
      if (result.outcome === 'merged') changes.push(result.change)
      // A deleted row was only hidden until now.
      else if (change.op === 'delete') changes.push(change)
    }
    await clearEntries(sqlite, acceptedIds)
    await applyServerChanges(sqlite, changes)

    // If no other device wrote in between, the next pull need not bring back what was just sent.
    const { since } = await readProgress(sqlite)
    if (since === written.after) await saveProgress(sqlite, { since: written.through })
  })
  run.store.announce('sync')
}

/** Stores a page with its cursor. False if the server was restored, so that the pull starts over. */
export async function storePullReply(run: Run, page: PullReply): Promise<boolean> {
  const wasStored = await storeReply(run, page, async (sqlite) => {
    await applyServerChanges(sqlite, page.changes)
    await saveProgress(sqlite, { since: page.since })
  })
  if (wasStored && page.changes.length > 0) {
    run.store.announce('sync')
    run.onClips(page.changes.filter(({ table, op }) => table === 'clips' && op === 'upsert').length)
  }
  return wasStored
}

/** Takes the server's version of each row, unless it has an entry: the reply to that settles it. */
export async function applyServerChanges(sqlite: Sqlite, changes: Change[]): Promise<void> {
  if (changes.length === 0) return
  const taken = await withoutQueuedRows(sqlite, changes)
  await applyChanges(sqlite, taken)
  const living = taken.filter(({ table, op }) => op === 'upsert' && isDeletable(table))
  await noteReturns(
    sqlite,
    living.map(({ rowId }) => rowId)
  )
}

/** Stores a reply in one transaction. Nothing is taken from a server that is older or restored. */
async function storeReply(
  { store, signal, startedAt }: Run,
  reply: PushReply | PullReply,
  storeRows: Work<void>
): Promise<boolean> {
  if (signal.aborted) throw new Error('The run was stopped')

  const { epoch, serverTime, version: serverVersion } = reply
  if (serverVersion < PROTOCOL_VERSION) {
    await store.database.write((sqlite) => saveProgress(sqlite, { serverVersion }))
    throw serverTooOld()
  }

  const receivedAt = store.device.now()
  return store.database.write(async (sqlite) => {
    const known = await readProgress(sqlite)
    const isRestored = (known.epoch !== null && known.epoch !== epoch) || known.since > reply.head
    // The server read its clock at some time during this run. The offset changes only as far as
    // that proves it wrong, or a slow reply would set a right clock back.
    const atMost = Math.min(known.clockOffsetMs, serverTime - startedAt)
    const clockOffsetMs = Math.max(atMost, serverTime - receivedAt)
    await saveProgress(sqlite, { epoch, serverVersion, clockOffsetMs })
    await (isRestored ? queueEverything(sqlite) : storeRows(sqlite))
    return !isRestored
  })
}

/** The server may have lost any row or deletion, so all are queued, with their times unchanged. */
async function queueEverything(sqlite: Sqlite): Promise<void> {
  await saveProgress(sqlite, { since: 0 })
  // The server's jobs are gone too, so only a summary's finished text is worth sending.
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
    SELECT "table", id, 'delete', times, 0 FROM tombstones`)
}
