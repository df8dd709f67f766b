import { ApiError, type SignedIn } from '@cuepin/core'
import { accountDeleted } from '../account/userLock.ts'
import { fromNow, NOW, type Database } from '../database/database.ts'
import { hashOf, newSecret } from '../secrets.ts'

/** A session ends after this long without a request. */
const IDLE_DAYS = 90

/** One signed-in device. */
export interface StoredSession {
  userId: string
  tokenHash: string
}

/** Signs in whoever has proved to own `email`, and makes their account if it is their first time. */
export async function openSession(db: Database, email: string): Promise<SignedIn> {
  const user = await db
    .insertInto('users')
    .values({ email })
    // The update changes nothing, but makes PostgreSQL lock and return the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow()

  const token = newSecret()
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: user.id, expires_at: fromNow(IDLE_DAYS, 'days') })
    .execute()
  return { token, user: { id: user.id, email, createdAt: user.created_at.getTime() } }
}

/** Finds the session that an Authorization header names, and extends it at most once a day. */
export async function authenticate(db: Database, authorization = ''): Promise<StoredSession> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1]
  if (!token) throw new ApiError(401, 'signed-out', 'Please sign in first.')

  const tokenHash = hashOf(token)
  const expiryIfExtendedYesterday = fromNow(IDLE_DAYS - 1, 'days')
  const session = await db
    .selectFrom('sessions')
    .select('user_id')
    .select((eb) => eb('expires_at', '<', expiryIfExtendedYesterday).as('needsExtending'))
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', NOW)
    .executeTakeFirst()
  if (!session) {
    throw new ApiError(401, 'session-ended', 'Your sign-in has ended. Please sign in again.')
  }
  // Deleting an account keeps its sessions without a user, so that its devices can be told.
  if (!session.user_id) throw accountDeleted()

  if (session.needsExtending) {
    await db
      .updateTable('sessions')
      .set({ expires_at: fromNow(IDLE_DAYS, 'days') })
      .where('token_hash', '=', tokenHash)
      // If the account has just been deleted, its session must stay without an expiry.
      .where('user_id', '=', session.user_id)
      .execute()
  }
  return { userId: session.user_id, tokenHash }
}

export async function closeSession(db: Database, { tokenHash }: StoredSession): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute()
}
