import type { PullReply } from '@cuepin/core'
import { applyChanges } from '../applyChanges.ts'
import { withoutQueuedRows } from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'
import type { Run } from './remote.ts'
import { takeReply } from './takeReply.ts'

/** Brings in every change since the cursor, except those that this run has just pushed. */
export async function pullChanges(run: Run): Promise<void> {
  let { since } = await run.store.database.read(readProgress)
  for (const { after, through } of run.pushed) {
    if (since < after) await pullPages(run, since, after)
    since = through
  }
  await pullPages(run, since)
}

async function pullPages(run: Run, since: number, until?: number): Promise<void> {
  let coming: Promise<PullReply> | null = run.api.pull({ since, until }, run.signal)
  while (coming) {
    const page: PullReply = await coming
    // The next page travels while this one is stored. If storing fails, nothing waits for it.
    coming = page.hasMore ? run.api.pull({ since: page.since, until }, run.signal) : null
    coming?.catch(() => {})
    await storePage(run, page)
  }
}

async function storePage(run: Run, page: PullReply): Promise<void> {
  await takeReply(run, page, async (sqlite) => {
    await applyChanges(sqlite, await withoutQueuedRows(sqlite, page.changes))
    await saveProgress(sqlite, { since: page.since })
  })
  if (page.changes.length === 0) return
  run.store.announce('sync')
  run.onClips(page.changes.filter(({ table, op }) => table === 'clips' && op === 'upsert').length)
}
