import { delay } from 'es-toolkit'
import type { LibraryContext } from '../context.ts'
import { backoffMs } from './backoff.ts'
import { readProgress } from './progress.ts'
import type { Remote } from './remote.ts'
import type { Runner } from './runner.ts'

/** Someone is looking at the app, so it does not back off as far as a run does. */
const LONGEST_PAUSE_MS = 60_000

/** Keeps a long poll open until the signal ends it, and starts a run whenever the account changes. */
export async function watchServer(
  { database }: LibraryContext,
  { api }: Remote,
  runner: Runner,
  signal: AbortSignal
): Promise<void> {
  let failures = 0
  while (!signal.aborted) {
    const hasWorked = await pollOnce().catch(() => false)
    failures = hasWorked ? 0 : failures + 1
    if (failures === 0) continue
    // The delay rejects only when the signal ends it, which also ends the loop.
    await delay(Math.min(backoffMs(failures), LONGEST_PAUSE_MS), { signal }).catch(() => {})
  }

  async function pollOnce(): Promise<boolean> {
    // A run that is under way is about to move the cursor.
    const { since } = await runner.betweenRuns(() => database.read(readProgress))
    try {
      if (!(await api.waitForChanges(since, signal))) return true
    } catch {
      // The run finds out whether the server is down, so that the status stays true.
      if (!signal.aborted) await runner.run('due')
      return false
    }
    await runner.run('due')
    const { phase } = runner.status.getState()
    return phase !== 'failing' && phase !== 'offline'
  }
}
