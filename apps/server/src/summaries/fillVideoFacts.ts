import { fillInRow, UNKNOWN_VIDEO } from '@cuepin/core'
import { compact } from 'es-toolkit'
import { withUserLock } from '../account/userLock.ts'
import { writeRows } from '../sync/libraryRows.ts'
import { readVideosWithLink } from './linkedClips.ts'
import type { SummaryParts } from './parts.ts'

/** Fills in what a citation needs and a phone cannot learn, such as the upload date. */
export async function fillVideoFacts(
  { db, log, youtube }: SummaryParts,
  userId: string,
  youtubeVideoId: string
): Promise<void> {
  const videos = await readVideosWithLink(db, userId, youtubeVideoId)
  const hasGaps = videos.some(
    ({ title, durationMs, uploadedOn }) => !title || !durationMs || !uploadedOn
  )
  if (!youtube || !hasGaps) return

  const facts = await youtube.facts(youtubeVideoId).catch((err: unknown) => {
    log.warn({ err }, 'YouTube gave no facts about a video')
    return UNKNOWN_VIDEO
  })

  await withUserLock(db, userId, async (tx) => {
    const rows = await readVideosWithLink(tx, userId, youtubeVideoId)
    const filled = compact(rows.map((video) => fillInRow('videos', video, facts)))
    await writeRows(tx, userId, 'videos', filled)
  })
}
