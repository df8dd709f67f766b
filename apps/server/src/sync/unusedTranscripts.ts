import type { Row } from '@cuepin/core'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { readRows, storeOwnRows } from './libraryRows.ts'

/**
 * Blanks the transcripts of those of these videos that have no clip left, not even a restorable one.
 * Call it inside `withUserLock`.
 */
export async function eraseUnusedTranscripts(
  tx: Database,
  userId: string,
  videoIds: string[]
): Promise<void> {
  const candidates = await readYouTubeIds(tx, userId, videoIds)
  if (candidates.size === 0) return
  // Several rows of `videos` can have one link, and they share its transcript.
  const inUse = await readYouTubeIds(tx, userId, await readClippedVideoIds(tx, userId))
  const unused = [...candidates].filter((youtubeVideoId) => !inUse.has(youtubeVideoId))

  const { rows: sections } = await sql<{ payload: Row<'transcripts'> }>`
    select payload from library_rows
    where user_id = ${userId} and table_name = 'transcripts'
      and payload ->> 'youtubeVideoId' = any(${unused})
  `.execute(tx)
  // With the time 0, any transcript replaces these, even an old one from a backup.
  const blanks = sections.map(({ payload }) => ({ ...payload, lines: '', updatedAt: 0 }))
  await storeOwnRows(tx, userId, 'transcripts', blanks)
}

async function readYouTubeIds(
  tx: Database,
  userId: string,
  videoIds: string[]
): Promise<Set<string>> {
  const videos = await readRows(tx, userId, 'videos', videoIds)
  return new Set(videos.map((video) => video.youtubeVideoId).filter((id) => id !== null))
}

async function readClippedVideoIds(tx: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ videoId: string }>`
    select distinct payload ->> 'videoId' as "videoId" from library_rows
    where user_id = ${userId} and table_name = 'clips' and payload is not null
  `.execute(tx)
  return rows.map(({ videoId }) => videoId)
}
