import { SYNC_LIMITS, type DeletedClipsReply, type Row } from '@cuepin/core'
import { sql, type SqlBool } from 'kysely'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { eraseEarlierNotes } from './earlierNotes.ts'
import { addToByteCount, totalBytes } from './libraryRows.ts'
import { eraseUnusedTranscripts } from './unusedTranscripts.ts'

const CLIPS_PER_PAGE = 30
const KEPT_MS = SYNC_LIMITS.deletedClipDays * 86_400_000

const IS_RESTORABLE = sql<SqlBool>`deleted_at is not null and payload is not null`

export async function listDeletedClips(
  db: Database,
  userId: string,
  offset: number
): Promise<DeletedClipsReply> {
  const clips = await db
    .selectFrom('library_rows')
    .select(['payload as clip', 'deleted_at as deletedAt'])
    .where((eb) => eb.and({ user_id: userId, table_name: 'clips' }))
    .where(IS_RESTORABLE)
    .where('deleted_at', '>', Date.now() - KEPT_MS)
    .orderBy('deleted_at', 'desc')
    .orderBy('id', 'desc')
    .offset(offset)
    .limit(CLIPS_PER_PAGE + 1)
    .$castTo<{ clip: Row<'clips'>; deletedAt: number }>()
    .execute()
  const next = clips.length > CLIPS_PER_PAGE ? offset + CLIPS_PER_PAGE : null
  return { clips: clips.slice(0, CLIPS_PER_PAGE), next }
}

interface Erasure {
  id?: string
  deletedBy?: number
}

/**
 * Erases all but the tombstones of a user's deleted rows, or of those that are named. A clip's summary
 * and words have its id and its time of deletion, so they go with it. A video's transcript goes with
 * its last clip.
 */
export function eraseDeletedRows(
  db: Database,
  userId: string,
  { id, deletedBy }: Erasure = {}
): Promise<void> {
  const conditions = [sql`user_id = ${userId}`, IS_RESTORABLE]
  if (id) conditions.push(sql`id = ${id}`)
  if (deletedBy) conditions.push(sql`deleted_at <= ${deletedBy}`)
  const isErased = sql<SqlBool>`${sql.join(conditions, sql` and `)}`

  return withUserLock(db, userId, async (tx) => {
    const rows = await tx
      .selectFrom('library_rows')
      .select(['id', 'bytes', sql<string | null>`payload ->> 'videoId'`.as('videoId')])
      .where(isErased)
      .execute()
    const ids = rows.map((row) => row.id)
    await tx.updateTable('library_rows').set({ payload: null }).where(isErased).execute()
    await addToByteCount(tx, userId, -totalBytes(rows))
    await eraseEarlierNotes(tx, userId, ids)
    const videoIds = rows.map((row) => row.videoId).filter((videoId) => videoId !== null)
    await eraseUnusedTranscripts(tx, userId, videoIds)
  })
}

/** Erases what was deleted longer ago than it is kept, for every user. */
export async function eraseExpiredDeletions(db: Database): Promise<void> {
  const deletedBy = Date.now() - KEPT_MS
  const users = await db
    .selectFrom('library_rows')
    .select('user_id')
    .distinct()
    .where(IS_RESTORABLE)
    .where('deleted_at', '<=', deletedBy)
    .execute()
  for (const user of users) await eraseDeletedRows(db, user.user_id, { deletedBy })
}
