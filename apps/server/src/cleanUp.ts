import { NOW, type Database } from './database/database.ts'
import type { Log } from './log.ts'
import { eraseExpiredDeletions } from './sync/deletedClips.ts'

const CLEAN_UP_EVERY_MS = 10 * 60_000

/** Clears what has expired, now and every few minutes until `stop` is called. */
export async function startCleanUp(db: Database, log: Log): Promise<{ stop: () => void }> {
  await clearExpired(db)
  const timer = setInterval(() => {
    clearExpired(db).catch((err: unknown) => log.warn({ err }, 'Expired rows were not cleared'))
  }, CLEAN_UP_EVERY_MS)
  return { stop: () => clearInterval(timer) }
}

export async function clearExpired(db: Database): Promise<void> {
  // This only frees space, because every read of these tables checks `expires_at` for itself.
  for (const table of ['sign_in_attempts', 'sessions', 'rate_limits'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', NOW).execute()
  }
  await eraseExpiredDeletions(db)
}
