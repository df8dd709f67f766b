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
import type { SyncRun } from './remote.ts'
import { recordOverruledDeletions } from './tombstones.ts'

const ROWS_AT_ONCE = 500

type Outcome = 'stored' | 'serverRestored'

/** What every reply says about the server. */
type ServerState = Pick<PullReply, 'version' | 'epoch' | 'head' | 'serverTime'>

/** Settles each entry of a batch by the server's answer to it. */
export async function storePushReply(
  run: SyncRun,
  batch: OutboxEntry[],
  reply: PushReply
): Promise<void> {
  const { version, epoch, serverTime, results, written } = reply
  // Only the head from before this push can show that the server has lost changes.
  const server = { version, epoch, serverTime, head: written.after }
  await storeReply(run, server, async (sqlite) => {
    const acceptedIds: number[] = []
    const changes: Change[] = []
    for (const [index, { id, change }] of batch.entries()) {
      const result = results[index] ?? { outcome: 'refused', reason: 'The server gave no answer' }
      if (result.outcome === 'refused') {
        await refuseEntries(sqlite, [id], result.reason)
        continue
      }
      acceptedIds.push(id)
      if (result.outcome === 'merged') {
        changes.push(result.change)
      } else if (change.op === 'delete') {
        // The deleted row was only hidden until now, and applying the deletion removes it.
        changes.push(change)
      }
    }
    await clearEntries(sqlite, acceptedIds)
    await applyServerChanges(sqlite, changes)

    // If no other device wrote in between, the next pull need not bring back what was just sent.
    const { since } = await readProgress(sqlite)
    if (since === written.after) await saveProgress(sqlite, { since: written.through })
  })
  run.context.announce('sync')
}

/** Stores a page with its cursor. If the server was restored, the pull must start over instead. */
export async function storePullReply(run: SyncRun, page: PullReply): Promise<Outcome> {
  const outcome = await storeReply(run, page, async (sqlite) => {
    await applyServerChanges(sqlite, page.changes)
    await saveProgress(sqlite, { since: page.since })
  })
  if (outcome === 'stored' && page.changes.length > 0) {
    run.context.announce('sync')
    const clips = page.changes.filter(({ table, op }) => table === 'clips' && op === 'upsert')
    run.countReceivedClips(clips.length)
  }
  return outcome
}

/** Takes the server's version of each row. One that waits in the outbox is settled by its push. */
export async function applyServerChanges(sqlite: Sqlite, changes: Change[]): Promise<void> {
  if (changes.length === 0) return
  const taken = await withoutQueuedRows(sqlite, changes)
  await applyChanges(sqlite, taken)
  const living = taken.filter(({ table, op }) => op === 'upsert' && isDeletable(table))
  await recordOverruledDeletions(
    sqlite,
    living.map(({ rowId }) => rowId)
  )
}

/** Stores a reply in one transaction. Nothing is taken from a server that is older or restored. */
async function storeReply(
  { context, signal, startedAt }: SyncRun,
  { version: serverVersion, epoch, head, serverTime }: ServerState,
  storeRows: Work<void>
): Promise<Outcome> {
  if (signal.aborted) throw new Error('The run was stopped')
  if (serverVersion < PROTOCOL_VERSION) {
    await context.database.write((sqlite) => saveProgress(sqlite, { serverVersion }))
    throw serverTooOld()
  }

  // The server read its clock at some time during this run, so the true offset lies in this range.
  const leastOffsetMs = serverTime - context.device.now()
  const greatestOffsetMs = serverTime - startedAt

  return context.database.write(async (sqlite) => {
    const known = await readProgress(sqlite)
    // An offset inside the range stays as it is, so that a slow reply cannot set a right clock back.
    const clockOffsetMs = Math.max(leastOffsetMs, Math.min(known.clockOffsetMs, greatestOffsetMs))
    await saveProgress(sqlite, { epoch, serverVersion, clockOffsetMs })

    const isNewEpoch = known.epoch !== null && known.epoch !== epoch
    if (isNewEpoch || known.since > head) {
      await queueEverything(sqlite)
      return 'serverRestored'
    }
    await storeRows(sqlite)
    return 'stored'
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
