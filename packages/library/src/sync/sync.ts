import type { StoreApi } from 'zustand/vanilla'
import type { LibraryContext } from '../context.ts'
import {
  countUnsynced,
  discardRefused,
  forgetRefusal,
  listRefused,
  type RefusedRow,
  type Unsynced
} from './failedRows.ts'
import { releaseDeletions } from './outbox.ts'
import type { Remote } from './remote.ts'
import { createRunner, type SyncStatus } from './runner.ts'
import { forgetOverruled, listOverruled, type OverruledDeletions } from './tombstones.ts'
import { watchServer } from './watch.ts'

export type { SyncStatus }

export interface Sync {
  status: StoreApi<SyncStatus>
  /** Runs now, and from then on after each edit, when the network returns and when a retry is due. */
  start: () => void
  /** Also ends a run in flight. */
  stop: () => void
  /** While the app is on screen, another device's edit starts a run at once. */
  setVisible: (isVisible: boolean) => void
  /** Runs without waiting for any backoff. It never rejects: a failure shows in `status`. */
  run: () => Promise<void>
  /** Like `run`, but leaves the entries that are in their backoff. */
  runDue: () => Promise<void>
  /** Like `run`, but also sends the deletions whose Undo has not expired. */
  flush: () => Promise<void>
  /** Like `run`, but says whether it got through. */
  catchUp: () => Promise<boolean>
  unsynced: () => Promise<Unsynced>
  refused: () => Promise<RefusedRow[]>
  /** Sends the row again, with every other that was refused for the same reason. */
  retry: (row: RefusedRow) => Promise<void>
  discard: (row: RefusedRow) => Promise<void>
  overruledDeletions: () => Promise<OverruledDeletions>
  dismissOverruledDeletions: () => Promise<void>
}

export async function createSync(context: LibraryContext, remote: Remote): Promise<Sync> {
  const { database } = context
  const runner = await createRunner(context, remote, runAgainIn)
  const subscriptions: (() => void)[] = []
  const isStarted = (): boolean => subscriptions.length > 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let isOnScreen = false
  let watching: AbortController | undefined

  function runAgainIn(ms: number): void {
    clearTimeout(retryTimer)
    if (!isStarted() || ms === Infinity) return
    retryTimer = setTimeout(() => void runner.run('due'), Math.max(ms, 0))
  }

  function restartWatching(): void {
    watching?.abort()
    if (!isOnScreen || !isStarted() || !remote.network.isOnline()) return
    watching = new AbortController()
    void watchServer(context, remote, runner, watching.signal)
  }

  function followNetwork(): void {
    // A request on a connection that is gone would hold up the next run until it timed out.
    if (!remote.network.isOnline()) runner.cancel()
    void runner.run('all')
    restartWatching()
  }

  function start(): void {
    if (isStarted()) return
    subscriptions.push(
      context.subscribe((origin) => {
        if (origin === 'edit') void runner.run('due')
      }),
      remote.network.subscribe(followNetwork)
    )
    followNetwork()
  }

  function stop(): void {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
    clearTimeout(retryTimer)
    runner.cancel()
    watching?.abort()
  }

  return {
    status: runner.status,
    start,
    stop,
    setVisible: (isVisible) => {
      isOnScreen = isVisible
      restartWatching()
    },
    run: () => runner.run('all'),
    runDue: () => runner.run('due'),
    flush: async () => {
      await database.write((sqlite) => releaseDeletions(sqlite))
      await runner.run('all')
    },
    catchUp: async () => {
      await runner.run('all')
      const { phase, problem } = runner.status.getState()
      return phase !== 'offline' && problem === null
    },
    unsynced: () => database.read(countUnsynced),
    refused: () => database.read(listRefused),
    retry: async (row) => {
      await database.write((sqlite) => forgetRefusal(sqlite, row))
      context.announce('sync')
      await runner.run('all')
    },
    discard: (row) => runner.betweenRuns(() => discardRefused(context, remote.api, row)),
    overruledDeletions: () => database.read(listOverruled),
    dismissOverruledDeletions: async () => {
      await database.write(forgetOverruled)
      context.announce('sync')
    }
  }
}
