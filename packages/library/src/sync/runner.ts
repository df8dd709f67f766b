import { describeError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { catchUpIndex } from '../search/searchIndex.ts'
import type { Store } from '../store.ts'
import { backoffMs, endBackoffs, mendWaits, nextDueAt } from './backoff.ts'
import { exchange } from './exchange.ts'
import { readProgress, saveProgress } from './progress.ts'
import type { Remote } from './remote.ts'

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failing'
  /** Why the last run failed, in words. */
  problem: string | null
  /** How many clips the current run has brought in so far. */
  receivedClips: number
  lastSyncedAt: number | null
}

/** Makes one run at a time, and keeps the status. */
export interface Runner {
  status: StoreApi<SyncStatus>
  /** However many calls come during a run, one more run follows it. Never rejects. */
  run: (entries: 'all' | 'due') => Promise<void>
  /** Ends the run in flight, and the one that waits for it. */
  cancel: () => void
  betweenRuns: (work: () => Promise<void>) => Promise<void>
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
    lastSyncedAt
  }))
  const oneAtATime = new Mutex()
  let controller = new AbortController()
  let waitingRun: Promise<void> | null = null
  let skipsBackoffs = false
  let failures = 0

  async function runOnce(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return
    waitingRun = null
    if (!remote.network.isOnline()) {
      // The next network starts afresh, since its first request often fails too.
      failures = 0
      return status.setState({ phase: 'offline', problem: null })
    }

    status.setState({ phase: 'syncing', receivedClips: 0 })
    try {
      await prepareOutbox()
      await exchange({ ...remote, store, signal, onClips })
      await succeed()
    } catch (error) {
      if (signal.aborted) status.setState({ phase: 'idle' })
      else await fail(error)
    }
  }

  function prepareOutbox(): Promise<void> {
    const endsBackoffs = skipsBackoffs
    skipsBackoffs = false
    return database.write(async (sqlite) => {
      await mendWaits(sqlite, device.now())
      if (endsBackoffs) await endBackoffs(sqlite)
    })
  }

  function onClips(count: number): void {
    status.setState(({ receivedClips }) => ({ receivedClips: receivedClips + count }))
  }

  async function succeed(): Promise<void> {
    const finished = { lastSyncedAt: device.now() }
    await database.write((sqlite) => saveProgress(sqlite, finished))
    failures = 0
    runAgainIn((await database.read(nextDueAt)) - device.now())
    status.setState({ phase: 'idle', problem: null, ...finished })
    // A search catches up for itself, and would report the same failure.
    catchUpIndex(database).catch(() => {})
  }

  async function fail(error: unknown): Promise<void> {
    // An entry keeps its own time. One that is due already met this failure, and waits with the run.
    const dueInMs = (await database.read(nextDueAt).catch(() => Infinity)) - device.now()
    runAgainIn(Math.min(backoffMs(++failures), dueInMs > 0 ? dueInMs : Infinity))
    const phase = remote.network.isOnline() ? 'failing' : 'offline'
    status.setState({ phase, problem: describeError(error) })
  }

  return {
    status,
    run: (entries) => {
      const { signal } = controller
      skipsBackoffs ||= entries === 'all'
      waitingRun ??= oneAtATime.runExclusive(() => runOnce(signal))
      return waitingRun
    },
    cancel: () => {
      controller.abort()
      controller = new AbortController()
      waitingRun = null
    },
    betweenRuns: (work) => oneAtATime.runExclusive(work)
  }
}
