import { delay } from 'es-toolkit'
import type { Store } from '../store.ts'
import { backoffMs } from './backoff.ts'
import { readProgress } from './progress.ts'
import type { Remote } from './remote.ts'
import type { Runner } from './runner.ts'

/** Keeps a long poll open until the signal ends it, and starts a run whenever the account changes. */
export async function watchServer(
  { database }: Store,
  { api }: Remote,
  runner: Runner,
  signal: AbortSignal
): Promise<void> {
  let failures = 0
  while (!signal.aborted) {
    const hasWorked = await pollOnce().catch(() => false)
    failures = hasWorked ? 0 : failures + 1
    // The delay rejects only when the signal ends it, which also ends the loop.
    if (failures > 0) await delay(backoffMs(failures), { signal }).catch(() => {})
  }

  async function pollOnce(): Promise<boolean> {
    // A run that is under way is about to move the cursor.
    const { since } = await runner.betweenRuns(() => database.read(readProgress))
    if (signal.aborted || !(await api.waitForChanges(since, signal))) return true
    await runner.run('due')
    return runner.status.getState().failures === 0
  }
}
