import type { StoreApi } from 'zustand/vanilla'
import type { Store } from '../store.ts'
import {
  countUnsynced,
  discardRefused,
  forgetRefusal,
  listRefused,
  type RefusedRow,
  type Unsynced
} from './failedRows.ts'
import type { Remote } from './remote.ts'
import { createRunner, type SyncStatus } from './runner.ts'

export type { SyncStatus }

export interface Sync {
  status: StoreApi<SyncStatus>
  /** Runs now, and from then on after each edit, when the network returns and when a retry is due. */
  start: () => void
  /** Also ends a run in flight. */
  stop: () => void
  /** Runs without waiting for any backoff. It never rejects: a failure shows in `status`. */
  run: () => Promise<void>
  /** Like `run`, but leaves the entries that are in their backoff. */
  runDue: () => Promise<void>
  unsynced: () => Promise<Unsynced>
  refused: () => Promise<RefusedRow[]>
  /** Sends the row again, with every other that was refused for the same reason. */
  retry: (row: RefusedRow) => Promise<void>
  discard: (row: RefusedRow) => Promise<void>
}

export async function createSync(store: Store, remote: Remote): Promise<Sync> {
  const { database } = store
  const runner = await createRunner(store, remote, runAgainIn)
  let subscriptions: (() => void)[] = []
  let timer: ReturnType<typeof setTimeout> | undefined

  function runAgainIn(ms: number): void {
    clearTimeout(timer)
    const isStarted = subscriptions.length > 0
    if (isStarted && ms < Infinity)
      timer = setTimeout(() => void runner.run('due'), Math.max(ms, 0))
  }

  function followNetwork(): void {
    // A request on a connection that is gone would hold up the next run until it timed out.
    if (!remote.network.isOnline()) runner.cancel()
    void runner.run('all')
  }

  function start(): void {
    if (subscriptions.length > 0) return
    subscriptions = [
      store.subscribe((origin) => {
        if (origin === 'edit') void runner.run('due')
      }),
      remote.network.subscribe(followNetwork)
    ]
    void runner.run('all')
  }

  function stop(): void {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
    clearTimeout(timer)
    runner.cancel()
  }

  return {
    status: runner.status,
    start,
    stop,
    run: () => runner.run('all'),
    runDue: () => runner.run('due'),
    unsynced: () => database.read(countUnsynced),
    refused: () => database.read(listRefused),
    retry: async (row) => {
      await database.write((sqlite) => forgetRefusal(sqlite, row))
      store.announce('sync')
      await runner.run('all')
    },
    discard: (row) => runner.betweenRuns(() => discardRefused(store, remote.api, row))
  }
}
