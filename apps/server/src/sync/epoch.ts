import { randomUUID } from 'node:crypto'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../database/database.ts'

/** It includes the user's id, because an account that is made again has lost its rows too. */
export function epochFor(userId: string): RawBuilder<string> {
  return sql`sync_epoch.epoch || '/' || ${userId}`
}

export async function readEpoch(db: Database, userId: string): Promise<string> {
  const { epoch } = await db
    .selectFrom('sync_epoch')
    .select(epochFor(userId).as('epoch'))
    .executeTakeFirstOrThrow()
  return epoch
}

/** Tells every device that the server may have lost rows, so that each sends all of its own. */
export async function beginNewEpoch(db: Database): Promise<void> {
  await db.updateTable('sync_epoch').set({ epoch: randomUUID() }).execute()
}
