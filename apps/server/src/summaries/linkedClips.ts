import type { SpokenWords, TimeRange, Video } from '@cuepin/core'
import { keyBy } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { readRows, rowsWithIds } from '../sync/libraryRows.ts'

/** As many clips as can be held at once, however many words each has. */
export const CLIPS_PER_BATCH = 200

export interface LinkedClip extends TimeRange {
  id: string
  youtubeVideoId: string
  words: SpokenWords | null
  /** When the server stored the words, or 0. */
  wordsStamp: number
}

/** Those of these clips that still exist and whose video has a link. */
export async function readLinkedClips(
  db: Database,
  userId: string,
  ids: string[]
): Promise<LinkedClip[]> {
  // Not a join: until it has statistics on a newly imported library, PostgreSQL plans that as one
  // scan of the library for each clip.
  const clips = await readRows(db, userId, 'clips', ids)
  const videoIds = clips.map(({ videoId }) => videoId)
  const videos = keyBy(await readRows(db, userId, 'videos', videoIds), ({ id }) => id)
  const { rows } = await sql<{ id: string; words: SpokenWords; wordsStamp: number }>`
    select id, payload as words, stamp as "wordsStamp" from ${rowsWithIds(userId, ids)}
    where table_name = 'spokenWords' and deleted_at is null
  `.execute(db)
  const stored = keyBy(rows, ({ id }) => id)

  return clips.flatMap(({ id, videoId, startMs, endMs }) => {
    const youtubeVideoId = videos[videoId]?.youtubeVideoId
    if (!youtubeVideoId) return []
    return { id, youtubeVideoId, startMs, endMs, words: null, wordsStamp: 0, ...stored[id] }
  })
}

export async function clipIdsOfVideos(
  db: Database,
  userId: string,
  videos: { id: string }[]
): Promise<string[]> {
  if (videos.length === 0) return []
  // One look-up for each video, for the reason that `rowsWithIds` gives.
  const { rows } = await sql<{ id: string }>`
    select found.id from unnest(${videos.map(({ id }) => id)}::text[]) as wanted, lateral (
      select id from library_rows
      where user_id = ${userId} and table_name = 'clips' and payload ->> 'videoId' = wanted offset 0
    ) as found
  `.execute(db)
  return rows.map(({ id }) => id)
}

/** Two devices may each have made a row for one video. */
export async function readVideosWithLink(
  db: Database,
  userId: string,
  youtubeVideoId: string
): Promise<Video[]> {
  const { rows } = await sql<{ payload: Video }>`
    select payload from library_rows
    where user_id = ${userId} and table_name = 'videos'
      and payload ->> 'youtubeVideoId' = ${youtubeVideoId}
  `.execute(db)
  return rows.map(({ payload }) => payload)
}
