import { NOW } from './clock.ts'
import type { Database } from './database.ts'

/** Only frees space: every read checks `expires_at` for itself. */
export async function clearExpired(db: Database): Promise<void> {
  for (const table of ['sign_in_attempts', 'sessions', 'rate_limits'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', NOW).execute()
  }
}
