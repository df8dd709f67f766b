import { timesOf, type Deletion, type Times } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'

// A tombstone is all that a device keeps of a deleted clip or board: the times that its deletion had
// seen. It keeps a backup or a restored server from bringing the row back.

/** What this device deleted and another has changed or restored, so that it is back. */
export interface OverruledDeletions {
  clipIds: string[]
  boardNames: string[]
}

export async function keepTombstones(
  sqlite: Sqlite,
  deletions: Deletion[],
  { isOwn }: { isOwn: boolean }
): Promise<void> {
  const tombstones = deletions.map(({ rowId, table, payload }) => [
    rowId,
    table,
    timesOf(table, payload)
  ])
  await sqlite.query(
    `INSERT INTO tombstones (id, "table", times, isOwn)
     SELECT value ->> 0, value ->> 1, value -> 2, ? FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET times = excluded.times, isOwn = isOwn OR excluded.isOwn`,
    [Number(isOwn), JSON.stringify(tombstones)]
  )
}

export async function readTombstones(sqlite: Sqlite, ids: string[]): Promise<Map<string, Times>> {
  const rows = await sqlite.query<{ id: string; times: string }>(
    `SELECT id, times FROM tombstones WHERE id IN ${LIST}`,
    [JSON.stringify(ids)]
  )
  return new Map(rows.map(({ id, times }) => [id, JSON.parse(times) as Times]))
}

export async function forgetTombstones(sqlite: Sqlite, ids: string[]): Promise<void> {
  await sqlite.query(`DELETE FROM tombstones WHERE id IN ${LIST}`, [JSON.stringify(ids)])
}

/** Drops the tombstones of rows that are back, and records those that this device had deleted. */
export async function recordOverruledDeletions(sqlite: Sqlite, ids: string[]): Promise<void> {
  await sqlite.query(
    `INSERT OR IGNORE INTO overruledDeletions SELECT id FROM tombstones WHERE isOwn AND id IN ${LIST}`,
    [JSON.stringify(ids)]
  )
  await forgetTombstones(sqlite, ids)
}

export async function listOverruled(sqlite: Sqlite): Promise<OverruledDeletions> {
  const isBack = 'id IN (SELECT id FROM overruledDeletions) AND deletedAt IS NULL'
  const clips = await sqlite.query<{ id: string }>(`SELECT id FROM clips WHERE ${isBack}`)
  const boards = await sqlite.query<{ name: string }>(`SELECT name FROM boards WHERE ${isBack}`)
  return { clipIds: clips.map(({ id }) => id), boardNames: boards.map(({ name }) => name) }
}

export async function forgetOverruled(sqlite: Sqlite): Promise<void> {
  await sqlite.exec('DELETE FROM overruledDeletions')
}
