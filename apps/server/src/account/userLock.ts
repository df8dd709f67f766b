import { ACCOUNT_DELETED, ApiError, SYNC_LIMITS } from '@cuepin/core'
import type { Selectable, Transaction } from 'kysely'
import type { Database } from '../database/database.ts'
import type { Tables } from '../database/tables.ts'

export type LockedUser = Selectable<Tables['users']>

export function accountDeleted(): ApiError {
  return new ApiError(401, ACCOUNT_DELETED, 'This account has been deleted.')
}

export function hasRoom(user: LockedUser): boolean {
  return user.byte_count < SYNC_LIMITS.bytesPerUser
}

/**
 * Runs `work` in a transaction that holds the user's row lock. One user's writes therefore take
 * turns, on every copy of the server, and none can follow the deletion of the account.
 */
export function withUserLock<Result>(
  db: Database,
  userId: string,
  work: (tx: Transaction<Tables>, user: LockedUser) => Promise<Result>
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const user = await tx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(accountDeleted)
    return work(tx, user)
  })
}
