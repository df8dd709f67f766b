import { ServiceError, type Change } from '@cuepin/core'
import { hasRoom, withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { captionVideo, isTemporary } from './captionVideo.ts'
import { nextVideo } from './nextVideo.ts'
import type { SummaryParts } from './parts.ts'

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
  await withUserLock(parts.db, userId, async (tx, user) => {
    if (hasRoom(user)) await queueLook(parts, tx, userId)
  })
}

/** The pause sets the user's pace, however often they push. */
function queueLook({ jobs, settings }: SummaryParts, tx: Database, userId: string): Promise<void> {
  return jobs.add(tx, 'fillCaptions', { userId }, settings.YOUTUBE_PAUSE_SECONDS)
}
