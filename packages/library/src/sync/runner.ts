import { describeError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { catchUpIndex } from '../search/searchIndex.ts'
import type { LibraryContext } from '../context.ts'
import { backoffMs, endBackoffs, shortenOverlongWaits, nextDueAt } from './backoff.ts'
import { exchange } from './exchange.ts'
import { readProgress, saveProgress } from './progress.ts'
import type { Remote } from './remote.ts'

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failing'
  /** Why the last run failed, in words. */
  problem: string | null
  /** How many clips the current run has brought in so far. */
  receivedClips: number
  /** How many runs in a row have failed. */
  failures: number
  lastSyncedAt: number | null
}

/** Which outbox entries a run sends: `all` ends their backoffs, and `due` leaves them to wait. */
type RunScope = 'all' | 'due'

interface WaitingRun {
  scope: RunScope
  done: Promise<void>
}

/** Makes one run at a time, and keeps the status. */
export interface Runner {
  status: StoreApi<SyncStatus>
  /** However many calls come during a run, one more run follows it. Never rejects. */
  run: (scope: RunScope) => Promise<void>
  /** Ends the run in flight, and the one that waits for it. */
  cancel: () => void
  betweenRuns: <Result>(work: () => Promise<Result>) => Promise<Result>
}

export async function createRunner(
  context: LibraryContext,
  remote: Remote,
  runAgainIn: (ms: number) => void
): Promise<Runner> {
  const { database, device } = context
  const { lastSyncedAt } = await database.read(readProgress)
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    problem: null,
    receivedClips: 0,
    failures: 0,
    lastSyncedAt
  }))
  const oneAtATime = new Mutex()
  let controller = new AbortController()
  let waiting: WaitingRun | null = null

  function run(scope: RunScope): Promise<void> {
    const { signal } = controller
    waiting ??= { scope, done: oneAtATime.runExclusive(() => startWaitingRun(signal)) }
    if (scope === 'all') waiting.scope = 'all'
    return waiting.done
  }

  async function startWaitingRun(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return
    const scope = waiting?.scope
    waiting = null
    if (!remote.network.isOnline()) {
      // The first request on a new network often fails, and should then get the shortest backoff.
      return status.setState({ phase: 'offline', problem: null, failures: 0 })
    }

    status.setState({ phase: 'syncing', receivedClips: 0 })
    try {
      await database.write(async (sqlite) => {
        await shortenOverlongWaits(sqlite, device.now())
        if (scope === 'all') await endBackoffs(sqlite)
      })
      await exchange({ ...remote, context, signal, startedAt: device.now(), countReceivedClips })
      await succeed()
    } catch (error) {
      if (signal.aborted) status.setState({ phase: 'idle' })
      else await fail(error)
    }
  }

  function countReceivedClips(count: number): void {
    status.setState(({ receivedClips }) => ({ receivedClips: receivedClips + count }))
  }

  async function succeed(): Promise<void> {
    const finished = { lastSyncedAt: device.now() }
    await database.write((sqlite) => saveProgress(sqlite, finished))
    runAgainIn((await database.read(nextDueAt)) - device.now())
    status.setState({ phase: 'idle', problem: null, failures: 0, ...finished })
    // The next search updates the index too, and reports the error if that fails again.
    catchUpIndex(database).catch(() => {})
  }

  async function fail(error: unknown): Promise<void> {
    const dueInMs = (await database.read(nextDueAt).catch(() => Infinity)) - device.now()
    const failures = status.getState().failures + 1
    // An entry that falls due during the backoff is sent on time. One that is due now has just
    // failed, and running for it at once would never stop.
    runAgainIn(dueInMs > 0 ? Math.min(dueInMs, backoffMs(failures)) : backoffMs(failures))
    const phase = remote.network.isOnline() ? 'failing' : 'offline'
    status.setState({ phase, problem: describeError(error), failures })
  }

  return {
    status,
    run,
    cancel: () => {
      controller.abort()
      controller = new AbortController()
      waiting = null
    },
    betweenRuns: (work) => oneAtATime.runExclusive(work)
  }
}
