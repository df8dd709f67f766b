import { describeError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { catchUpIndex } from '../search/searchIndex.ts'
import type { Store } from '../store.ts'
import {
  countUnsynced,
  discardRefused,
  forgetRefusal,
  listRefused,
  type RefusedRow,
  type Unsynced
} from './failedRows.ts'
import { backoffMs, endBackoffs, nextDueAt } from './outbox.ts'
import { readProgress, saveProgress } from './progress.ts'
import { pullChanges } from './pull.ts'
import { pushOutbox } from './push.ts'
import type { Remote } from './remote.ts'
import { ServerRestored } from './takeReply.ts'

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failing'
  /** Why the last run failed, in words. */
  problem: string | null
  /** How many clips the current run has brought in so far. */
  receivedClips: number
  lastSyncedAt: number | null
}

export interface Sync {
  status: StoreApi<SyncStatus>
  /** Runs now, and from then on after each edit, when the network returns and when a retry is due. */
  start: () => void
  stop: () => void
  /** Runs without waiting for any backoff. It never rejects: a failure shows in `status`. */
  run: () => Promise<void>
  /** Like `run`, but leaves the entries that are in their backoff. */
  runDue: () => Promise<void>
  unsynced: () => Promise<Unsynced>
  refused: () => Promise<RefusedRow[]>
  retry: (row: RefusedRow) => Promise<void>
  discard: (row: RefusedRow) => Promise<void>
}

export async function createSync(store: Store, remote: Remote): Promise<Sync> {
  const { database, device } = store
  const { lastSyncedAt } = await database.read(readProgress)
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    problem: null,
    receivedClips: 0,
    lastSyncedAt
  }))
  const oneAtATime = new Mutex()
  let waitingRun: Promise<void> | null = null
  let subscriptions: (() => void)[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let failures = 0

  async function exchange(): Promise<void> {
    try {
      const pushed = await pushOutbox(store, remote)
      await pullChanges(store, remote.api, pushed, (count) =>
        status.setState(({ receivedClips }) => ({ receivedClips: receivedClips + count }))
      )
    } catch (error) {
      if (!(error instanceof ServerRestored)) throw error
      await exchange()
    }
  }

  async function runOnce(): Promise<void> {
    waitingRun = null
    if (!remote.network.isOnline()) return status.setState({ phase: 'offline', problem: null })

    status.setState({ phase: 'syncing', receivedClips: 0 })
    try {
      await exchange()
      const finished = { lastSyncedAt: device.now() }
      await database.write((sqlite) => saveProgress(sqlite, finished))
      failures = 0
      status.setState({ phase: 'idle', problem: null, ...finished })
      runAgainAt(await database.read(nextDueAt))
      // A search catches up for itself, and would report the same failure.
      catchUpIndex(database).catch(() => {})
    } catch (error) {
      const phase = remote.network.isOnline() ? 'failing' : 'offline'
      status.setState({ phase, problem: describeError(error) })
      runAgainAt(device.now() + backoffMs(++failures))
    }
  }

  function runAgainAt(time: number | null): void {
    clearTimeout(timer)
    const isStarted = subscriptions.length > 0
    if (isStarted && time !== null) timer = setTimeout(() => void runDue(), time - device.now())
  }

  // However many calls come during a run, one more run follows it.
  function runDue(): Promise<void> {
    waitingRun ??= oneAtATime.runExclusive(runOnce)
    return waitingRun
  }

  async function run(): Promise<void> {
    // If the database fails here it fails in the run too, which reports it.
    await database.write(endBackoffs).catch(() => {})
    await runDue()
  }

  return {
    status,
    run,
    runDue,
    start: () => {
      subscriptions = [
        store.subscribe((origin) => {
          if (origin === 'edit') void runDue()
        }),
        remote.network.subscribe(() => void run())
      ]
      void run()
    },
    stop: () => {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
      clearTimeout(timer)
    },
    unsynced: () => database.read(countUnsynced),
    refused: () => database.read(listRefused),
    retry: async (row) => {
      await database.write((sqlite) => forgetRefusal(sqlite, row))
      store.announce('sync')
      await run()
    },
    discard: (row) => oneAtATime.runExclusive(() => discardRefused(store, remote.api, row))
  }
}
