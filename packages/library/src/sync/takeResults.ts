import { upsertOf, type Change, type PushResult } from '@cuepin/core'
import { applyChanges } from '../applyChanges.ts'
import { LIST, type Sqlite } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import {
  clearEntries,
  queueChanges,
  refuseEntry,
  withoutQueuedRows,
  type OutboxEntry
} from './outbox.ts'

/** Settles each entry of a batch by the server's answer to it. */
export async function takeResults(
  sqlite: Sqlite,
  batch: OutboxEntry[],
  results: PushResult[]
): Promise<void> {
  const acceptedIds: number[] = []
  const toApply = new Map<number, Change>()
  for (const [index, { id, change }] of batch.entries()) {
    const result = results[index] ?? { outcome: 'refused', reason: 'The server gave no answer' }
    if (result.outcome === 'refused') {
      await refuseEntry(sqlite, id, result.reason)
      continue
    }
    acceptedIds.push(id)
    if (result.outcome === 'merged') toApply.set(id, result.change)
    // A deleted row was only hidden until now.
    else if (change.op === 'delete') toApply.set(id, change)
  }

  const changes = (await clearEntries(sqlite, acceptedIds)).flatMap((id) => toApply.get(id) ?? [])
  if (changes.length === 0) return
  await offerSurvivors(sqlite, changes)
  await applyChanges(sqlite, await withoutQueuedRows(sqlite, changes))
}

/** A clip whose deletion lost is sent as it was, since the deletion may have replaced an unsent note. */
async function offerSurvivors(sqlite: Sqlite, changes: Change[]): Promise<void> {
  const living = changes.filter(({ table, op }) => table === 'clips' && op === 'upsert')
  const survivors = await sqlite.query<{ id: string }>(
    `UPDATE clips SET deletedAt = NULL WHERE id IN ${LIST} AND deletedAt IS NOT NULL RETURNING id`,
    [JSON.stringify(living.map(({ rowId }) => rowId))]
  )
  const ids = survivors.map(({ id }) => id)
  const clips = [...(await rowsById(sqlite, 'clips', ids)).values()]
  const offers = clips.map((clip) => upsertOf('clips', clip))
  await queueChanges(sqlite, offers)
}
