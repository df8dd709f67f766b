import type { SpokenWords, TimeRange, Video } from '@cuepin/core'
import { chunk } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'

const CLIPS_PER_BATCH = 200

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
  const { rows } = await sql<LinkedClip>`
    select clip.id, clip.payload -> 'startMs' as "startMs", clip.payload -> 'endMs' as "endMs",
      video.payload ->> 'youtubeVideoId' as "youtubeVideoId",
      case when words.op = 'upsert' then words.payload end as words,
      coalesce(words.stamp, 0) as "wordsStamp"
    from library_rows as clip
    join library_rows as video on (video.user_id, video.id, video.table_name)
      = (clip.user_id, (clip.payload ->> 'videoId')::uuid, 'videos')
    left join library_rows as words on (words.user_id, words.id, words.table_name)
      = (clip.user_id, clip.id, 'spokenWords')
    where clip.user_id = ${userId} and clip.id = any(${ids}) and clip.table_name = 'clips'
      and video.payload ->> 'youtubeVideoId' is not null
  `.execute(db)
  return rows
}

/** The same in batches, for when there may be too many words to hold at once. */
export async function* linkedClipBatches(
  db: Database,
  userId: string,
  ids: string[]
): AsyncGenerator<LinkedClip[]> {
  for (const batch of chunk(ids, CLIPS_PER_BATCH)) yield await readLinkedClips(db, userId, batch)
}

export async function clipIdsOfVideos(
  db: Database,
  userId: string,
  videos: { id: string }[]
): Promise<string[]> {
  if (videos.length === 0) return []
  const { rows } = await sql<{ id: string }>`
    select id from library_rows
    where user_id = ${userId} and table_name = 'clips'
      and payload ->> 'videoId' = any(${videos.map(({ id }) => id)})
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
