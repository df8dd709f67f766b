import { randomUUID } from 'node:crypto'
import type { Database } from '../database/database.ts'

export async function readEpoch(db: Database): Promise<string> {
  const { epoch } = await db.selectFrom('sync_epoch').select('epoch').executeTakeFirstOrThrow()
  return epoch
}

/** Tells every device that the server may have lost rows, so that each sends all of its own. */
export async function beginNewEpoch(db: Database): Promise<void> {
  await db.updateTable('sync_epoch').set({ epoch: randomUUID() }).execute()
}
