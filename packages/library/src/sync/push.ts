import { ApiError, SYNC_LIMITS, type PushReply } from '@cuepin/core'
import { attemptAsync } from 'es-toolkit'
import { postponeDueEntries } from './backoff.ts'
import { nextBatch, refuseEntry, type OutboxEntry } from './outbox.ts'
import type { Run } from './remote.ts'
import { takeReply } from './takeReply.ts'
import { takeResults } from './takeResults.ts'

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
