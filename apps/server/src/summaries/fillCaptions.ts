import type { Change } from '@cuepin/core'
import { minBy, union } from 'es-toolkit'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { ServiceError } from '../serviceError.ts'
import { captionVideo, isTemporary, needsCaptions } from './captionVideo.ts'
import { clipIdsOfVideos, linkedClipBatches } from './linkedClips.ts'
import type { SummaryParts } from './parts.ts'

// The server reads a user's changes as a device does, from a cursor, and looks for clips that lack
// their words. So a push only has to say "look", and a look costs no more than what has changed.

const CHANGES_PER_PAGE = 200

interface ChangedRow {
  id: string
  table_name: string
  stamp: number
}

export async function queueCaptions(
  parts: SummaryParts,
  tx: Database,
  userId: string,
  pushed: Change[]
): Promise<void> {
  const mayNeedCaptions = pushed.some(
    ({ op, table }) => op === 'upsert' && ['clips', 'videos', 'spokenWords'].includes(table)
  )
  if (parts.youtube && mayNeedCaptions) await queueLook(parts, tx, userId)
}

/** Fetches one video and queues the next look, so that no user crowds out the others. */
export async function fillCaptions(parts: SummaryParts, userId: string): Promise<void> {
  const youtubeVideoId = await nextVideo(parts.db, userId)
  if (!youtubeVideoId) return

  await captionVideo(parts, userId, youtubeVideoId).catch((error: unknown) => {
    // A job that throws is tried again, after longer and longer waits.
    if (!(error instanceof ServiceError) || isTemporary(error.code)) throw error
  })
  await withUserLock(parts.db, userId, (tx) => queueLook(parts, tx, userId))
}

/** The pause sets the user's pace, however often they push. */
function queueLook({ jobs, settings }: SummaryParts, tx: Database, userId: string): Promise<void> {
  return jobs.add(tx, 'fillCaptions', { userId }, settings.YOUTUBE_PAUSE_SECONDS)
}

async function nextVideo(db: Database, userId: string): Promise<string | undefined> {
  while (true) {
    const page = await db
      .selectFrom('library_rows')
      .select(['id', 'table_name', 'stamp'])
      .where('user_id', '=', userId)
      .where(
        'stamp',
        '>',
        db.selectFrom('users').select('captioned_stamp').where('id', '=', userId)
      )
      .orderBy('stamp')
      .limit(CHANGES_PER_PAGE)
      .execute()
    const lastStamp = page.at(-1)?.stamp
    if (!lastStamp) return undefined

    const youtubeVideoId = await longestWaiting(db, userId, page, lastStamp)
    if (youtubeVideoId) return youtubeVideoId
    await db
      .updateTable('users')
      .set({ captioned_stamp: lastStamp })
      .where('id', '=', userId)
      .execute()
  }
}

/** A failure is stored under a new stamp, which sends its video to the back of the line. */
async function longestWaiting(
  db: Database,
  userId: string,
  page: ChangedRow[],
  lastStamp: number
): Promise<string | undefined> {
  const changedIds = page.map(({ id }) => id)
  const changedVideos = page.filter((row) => row.table_name === 'videos')
  const clipIds = union(changedIds, await clipIdsOfVideos(db, userId, changedVideos))

  const waiting: { youtubeVideoId: string; wordsStamp: number }[] = []
  for await (const clips of linkedClipBatches(db, userId, clipIds)) {
    for (const { youtubeVideoId, wordsStamp } of clips.filter(needsCaptions)) {
      if (wordsStamp <= lastStamp) waiting.push({ youtubeVideoId, wordsStamp })
    }
  }
  return minBy(waiting, ({ wordsStamp }) => wordsStamp)?.youtubeVideoId
}
