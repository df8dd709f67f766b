import { sql } from 'kysely'
import { hashOf } from '../secrets.ts'
import type { Database } from '../database/database.ts'
import { eraseHitsOf } from '../database/rateLimits.ts'
import { route, type Route } from '../http/route.ts'
import { withUserLock } from './userLock.ts'

/** Erases a user's queued jobs, which no foreign key reaches. */
type EraseJobs = (tx: Database, userId: string) => Promise<void>

export function accountRoutes(db: Database, eraseJobsOf: EraseJobs): Route[] {
  return [
    route({
      method: 'delete',
      path: '/account',
      summary: 'Delete the account and everything in it',
      handle: ({ userId }) => deleteAccount(db, userId, eraseJobsOf)
    })
  ]
}

function deleteAccount(db: Database, userId: string, eraseJobsOf: EraseJobs): Promise<void> {
  return withUserLock(db, userId, async (tx, { email }) => {
    // The token hashes stay, tied to nobody, so that each of the account's devices can be told.
    const sessions = await tx
      .updateTable('sessions')
      .set({ user_id: null, expires_at: sql`'infinity'` })
      .where('user_id', '=', userId)
      .returning('token_hash')
      .execute()

    const tokenHashes = sessions.map((session) => session.token_hash)
    await eraseHitsOf(tx, [hashOf(userId), hashOf(email), ...tokenHashes])
    await tx.deleteFrom('sign_in_attempts').where('email', '=', email).execute()
    await eraseJobsOf(tx, userId)
    // Every other table follows by ON DELETE CASCADE.
    await tx.deleteFrom('users').where('id', '=', userId).execute()
  })
}
