import { ApiError, SYNC_LIMITS, type Change, type PushReply, type PushResult } from '@cuepin/core'
import { attemptAsync } from 'es-toolkit'
import { applyChanges } from '../applyChanges.ts'
import type { Sqlite } from '../database/database.ts'
import { postponeDueEntries } from './backoff.ts'
import { clearEntries, nextBatch, refuseEntry, type OutboxEntry } from './outbox.ts'
import type { Run } from './remote.ts'
import { takeReply } from './takeReply.ts'

interface Push {
  batch: OutboxEntry[]
  outcome: Promise<[error: unknown, reply: PushReply | null]>
}

/** Sends every entry that is due. Each batch travels while the reply to the last one is stored. */
export async function pushOutbox(run: Run, most = SYNC_LIMITS.changesPerPush): Promise<void> {
  const { database, device, announce } = run.store
  const now = device.now()
  const readBatch = (afterId = 0): Promise<OutboxEntry[]> =>
    database.read((sqlite) => nextBatch(sqlite, { afterId, most, now }))

  let inFlight = send(run, await readBatch())
  while (inFlight) {
    const { batch, outcome } = inFlight
    const following = await readBatch(batch.at(-1)?.id)
    const [error, reply] = await outcome
    if (!reply) {
      if (!(error instanceof ApiError)) throw error
      // A proxy in front of the server may allow less than the server does.
      if (error.status === 413 && batch.length > 1)
        return pushOutbox(run, Math.ceil(batch.length / 2))
      await takeFailure(run, batch, error).finally(() => announce('sync'))
      return pushOutbox(run, most)
    }

    inFlight = send(run, following)
    await takeReply(run, reply, (sqlite) => takeResults(sqlite, batch, reply.results))
    run.pushed.push(reply.written)
    announce('sync')
    // Entries may have been made meanwhile, or have waited for one that is now cleared.
    inFlight ??= send(run, await readBatch())
  }
}

function send({ api, signal }: Run, batch: OutboxEntry[]): Push | null {
  if (batch.length === 0 || signal.aborted) return null
  const changes = batch.map(({ change }) => change)
  return { batch, outcome: attemptAsync(() => api.push({ changes }, signal)) }
}

async function takeResults(
  sqlite: Sqlite,
  batch: OutboxEntry[],
  results: PushResult[]
): Promise<void> {
  const acceptedIds: number[] = []
  const toApply = new Map<number, Change>()
  for (const [index, { id, change }] of batch.entries()) {
    const result = results[index] ?? { outcome: 'refused', reason: 'The server gave no answer' }
    if (result.outcome === 'refused') {
      await refuseEntry(sqlite, id, result.reason)
      continue
    }
    acceptedIds.push(id)
    if (result.outcome === 'merged') toApply.set(id, result.change)
    // A deleted row was only hidden until now.
    else if (change.op === 'delete') toApply.set(id, change)
  }

  const clearedIds = await clearEntries(sqlite, acceptedIds)
  await applyChanges(
    sqlite,
    clearedIds.flatMap((id) => toApply.get(id) ?? [])
  )
}

/** Fails the rows of a batch that was refused whole. Any other failure ends the push. */
async function takeFailure(
  { store, network, signal }: Run,
  batch: OutboxEntry[],
  error: ApiError
): Promise<void> {
  // Neither time offline nor the wait for the next sign-in uses up attempts.
  if (signal.aborted || !network.isOnline() || error.status === 401) throw error

  if (error.status === null || error.status >= 500) {
    await store.database.write((sqlite) => postponeDueEntries(sqlite, store.device.now()))
    throw error
  }
  await store.database.write(async (sqlite) => {
    for (const { id } of batch) await refuseEntry(sqlite, id, error.message)
  })
}
