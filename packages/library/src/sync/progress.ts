import { invariant } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'

/** How far this device has come with its server. */
export interface SyncProgress {
  epoch: string | null
  /** The cursor: the server's stamp up to which this device has every change. */
  since: number
  /** The newest version of the protocol that the server is known to speak. */
  serverVersion: number
  /** The server's clock less this device's. */
  clockOffsetMs: number
  lastSyncedAt: number | null
}

export async function readProgress(sqlite: Sqlite): Promise<SyncProgress> {
  const [progress] = await sqlite.query<SyncProgress>('SELECT * FROM syncProgress')
  invariant(progress, 'The first migration adds the one row of syncProgress')
  return progress
}

export async function saveProgress(sqlite: Sqlite, fields: Partial<SyncProgress>): Promise<void> {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`)
  await sqlite.query(`UPDATE syncProgress SET ${assignments.join()}`, Object.values(fields))
}
