import type { StampSpan, SyncApi } from '@cuepin/core'
import { applyChanges } from '../applyChanges.ts'
import type { Store } from '../store.ts'
import { withoutQueuedRows } from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'
import { takeReply } from './takeReply.ts'

/** Brings in every change since the cursor, except the spans that this run has just pushed. */
export async function pullChanges(
  store: Store,
  api: SyncApi,
  pushed: StampSpan[],
  onClips: (count: number) => void
): Promise<void> {
  let { since } = await store.database.read(readProgress)

  async function pullUntil(until?: number): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const reply = await api.pull({ since, until })
      await takeReply(store, reply, async (sqlite) => {
        await applyChanges(sqlite, await withoutQueuedRows(sqlite, reply.changes))
        await saveProgress(sqlite, { since: reply.since })
      })
      if (reply.changes.length > 0) store.announce('sync')
      onClips(reply.changes.filter(({ table, op }) => table === 'clips' && op === 'upsert').length)
      since = reply.since
      hasMore = reply.hasMore
    }
  }

  for (const { after, through } of pushed) {
    if (since < after) await pullUntil(after)
    since = through
  }
  await pullUntil()
}
