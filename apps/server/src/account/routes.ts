import { sql, type Transaction } from 'kysely'
import { hashOf } from '../auth/secrets.ts'
import type { Database } from '../database/database.ts'
import type { Tables } from '../database/tables.ts'
import { route, type Route } from '../http/route.ts'
import { withUserLock } from './userLock.ts'

/** Erases what others keep of a user where no foreign key reaches, such as queued jobs. */
export type ForgetUser = (tx: Transaction<Tables>, userId: string) => Promise<void>

export function accountRoutes(db: Database, forgetUser: ForgetUser): Route[] {
  return [
    route({
      method: 'delete',
      path: '/account',
      summary: 'Delete the account and everything in it',
      handle: ({ userId }) => deleteAccount(db, userId, forgetUser)
    })
  ]
}

function deleteAccount(db: Database, userId: string, forgetUser: ForgetUser): Promise<void> {
  return withUserLock(db, userId, async (tx, { email }) => {
    // The token hashes stay, tied to nobody, so that each of the account's devices can be told.
    const sessions = await tx
      .updateTable('sessions')
      .set({ user_id: null, expires_at: sql`'infinity'` })
      .where('user_id', '=', userId)
      .returning('token_hash')
      .execute()

    const subjects = [hashOf(email), ...sessions.map((session) => session.token_hash)]
    await tx
      .deleteFrom('rate_limits')
      .where(sql`split_part(subject, ' ', 1)`, 'in', subjects)
      .execute()
    await tx.deleteFrom('sign_in_attempts').where('email', '=', email).execute()
    await forgetUser(tx, userId)
    // Every other table follows by ON DELETE CASCADE.
    await tx.deleteFrom('users').where('id', '=', userId).execute()
  })
}
