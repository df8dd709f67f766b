import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { accountDeleted } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'

/**
 * A restore changes one of these values by itself, so the operator has nothing to remember. A
 * dump writes the row in a new transaction (`xmin`), perhaps in another cluster, and a recovery from
 * the write-ahead log begins a new timeline.
 */
const RESTORE_FINGERPRINT = sql`sync_epoch.xmin,
  (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id`

interface EpochAndHead {
  epoch: string
  /** The stamp of the user's newest change. */
  head: number
}

/** The epoch depends on the user's id, because an account that is made again has lost its rows too. */
export function readEpochAndHead(db: Database, userId: string): Promise<EpochAndHead> {
  const epoch = sql<string>`encode(sha256(
    concat_ws('/', sync_epoch.epoch, users.id, ${RESTORE_FINGERPRINT})::bytea), 'base64')`
  return db
    .selectFrom(['users', 'sync_epoch'])
    .select([epoch.as('epoch'), 'users.last_stamp as head'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted)
}

/** Tells every device that the server may have lost rows, so that each sends all of its own. */
export async function beginNewEpoch(db: Database): Promise<void> {
  await db.updateTable('sync_epoch').set({ epoch: randomUUID() }).execute()
}
