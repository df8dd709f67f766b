import { SYNC_LIMITS } from '@cuepin/core'
import type { Database } from '../database/database.ts'
import type { Caller } from '../http/route.ts'
import type { ChangeFeed } from './changeFeed.ts'
import { readEpochAndHead } from './epoch.ts'

/** The long poll. It holds no database connection while it waits. */
export async function waitForChanges(
  db: Database,
  feed: ChangeFeed,
  { userId, signal }: Caller,
  since: number
): Promise<boolean> {
  // A head behind the cursor counts too, since the pull then finds that the server was restored.
  const hasChanges = async (): Promise<boolean> =>
    (await readEpochAndHead(db, userId)).head !== since

  const { promise: woken, resolve: wake } = Promise.withResolvers<void>()
  // Subscribed before the first look, so that no change can fall between the two.
  const unsubscribe = feed.subscribe(userId, wake)
  const timer = setTimeout(wake, SYNC_LIMITS.waitMs)
  signal.addEventListener('abort', () => wake())
  try {
    if (await hasChanges()) return true
    await woken
    return !signal.aborted && (await hasChanges())
  } finally {
    unsubscribe()
    clearTimeout(timer)
  }
}
