import { ApiError, type Change, type PushResult, type StampSpan } from '@cuepin/core'
import { applyChanges } from '../applyChanges.ts'
import type { Sqlite } from '../database/database.ts'
import type { Store } from '../store.ts'
import {
  clearEntries,
  nextBatch,
  postponeEntries,
  refuseEntry,
  type OutboxEntry
} from './outbox.ts'
import type { Remote } from './remote.ts'
import { takeReply } from './takeReply.ts'

/** Sends every entry that is due, and gives the spans of stamps that the server wrote them under. */
export async function pushOutbox(store: Store, remote: Remote): Promise<StampSpan[]> {
  const written: StampSpan[] = []
  while (true) {
    const batch = await store.database.read((sqlite) => nextBatch(sqlite, store.device.now()))
    if (batch.length === 0) return written

    try {
      const reply = await remote.api.push({ changes: batch.map(({ change }) => change) })
      await takeReply(store, reply, (sqlite) => takeResults(sqlite, batch, reply.results))
      written.push(reply.written)
    } catch (error) {
      // Time offline uses up no attempts.
      if (error instanceof ApiError && remote.network.isOnline())
        await recordFailure(store, batch, error)
      throw error
    } finally {
      store.announce('sync')
    }
  }
}

async function takeResults(
  sqlite: Sqlite,
  batch: OutboxEntry[],
  results: PushResult[]
): Promise<void> {
  const accepted = new Map<number, Change | null>()
  for (const [index, { id }] of batch.entries()) {
    const result = results[index] ?? { outcome: 'refused', reason: 'The server gave no answer' }
    if (result.outcome === 'refused') await refuseEntry(sqlite, id, result.reason)
    else accepted.set(id, result.outcome === 'merged' ? result.change : null)
  }

  const cleared = await clearEntries(sqlite, [...accepted.keys()])
  await applyChanges(
    sqlite,
    [...cleared].flatMap((id) => accepted.get(id) ?? [])
  )
}

async function recordFailure(
  store: Store,
  batch: OutboxEntry[],
  { status, message }: ApiError
): Promise<void> {
  // A 401 signs the person out. Their entries wait as they are for the next sign-in.
  if (status === 401) return
  await store.database.write(async (sqlite) => {
    if (status === null || status >= 500) return postponeEntries(sqlite, batch, store.device.now())
    for (const { id } of batch) await refuseEntry(sqlite, id, message)
  })
}
