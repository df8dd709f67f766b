import { describeError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { catchUpIndex } from '../search/searchIndex.ts'
import type { Store } from '../store.ts'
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

/** Which entries a run sends: `all` ends their backoffs, and `due` leaves them to wait. */
type Entries = 'all' | 'due'

interface WaitingRun {
  entries: Entries
  done: Promise<void>
}

/** Makes one run at a time, and keeps the status. */
export interface Runner {
  status: StoreApi<SyncStatus>
  /** However many calls come during a run, one more run follows it. Never rejects. */
  run: (entries: Entries) => Promise<void>
  /** Ends the run in flight, and the one that waits for it. */
  cancel: () => void
  betweenRuns: <Result>(work: () => Promise<Result>) => Promise<Result>
}

export async function createRunner(
  store: Store,
  remote: Remote,
  runAgainIn: (ms: number) => void
): Promise<Runner> {
  const { database, device } = store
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

  function run(entries: Entries): Promise<void> {
    const { signal } = controller
    waiting ??= { entries, done: oneAtATime.runExclusive(() => startWaitingRun(signal)) }
    if (entries === 'all') waiting.entries = 'all'
    return waiting.done
  }

  async function startWaitingRun(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return
    const entries = waiting?.entries
    waiting = null
    // The next network starts with no failures, since its first request often fails too.
    if (!remote.network.isOnline()) {
      return status.setState({ phase: 'offline', problem: null, failures: 0 })
    }

    status.setState({ phase: 'syncing', receivedClips: 0 })
    try {
      await database.write(async (sqlite) => {
        await shortenOverlongWaits(sqlite, device.now())
        if (entries === 'all') await endBackoffs(sqlite)
      })
      await exchange({ ...remote, store, signal, startedAt: device.now(), onClips })
      await succeed()
    } catch (error) {
      if (signal.aborted) status.setState({ phase: 'idle' })
      else await fail(error)
    }
  }

  function onClips(count: number): void {
    status.setState(({ receivedClips }) => ({ receivedClips: receivedClips + count }))
  }

  async function succeed(): Promise<void> {
    const finished = { lastSyncedAt: device.now() }
    await database.write((sqlite) => saveProgress(sqlite, finished))
    runAgainIn((await database.read(nextDueAt)) - device.now())
    status.setState({ phase: 'idle', problem: null, failures: 0, ...finished })
    // A search catches up for itself, and would report the same failure.
    catchUpIndex(database).catch(() => {})
  }

  async function fail(error: unknown): Promise<void> {
    // An entry keeps its own time. One that is due already met this failure, and waits with the run.
    const dueInMs = (await database.read(nextDueAt).catch(() => Infinity)) - device.now()
    const failures = status.getState().failures + 1
    runAgainIn(Math.min(backoffMs(failures), dueInMs > 0 ? dueInMs : Infinity))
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
