import { videoSchema, type VideoFacts } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'

const namesSchema = videoSchema.pick({ title: true, channel: true })

export async function longestDuration(sqlite: Sqlite, video: VideoFacts): Promise<number | null> {
  // Parsing tidies the names as they were tidied when stored. A blank title matches nothing.
  const names = namesSchema.safeParse(video).data
  if (!names?.title) return null

  const [longest] = await sqlite.query<{ durationMs: number | null }>(
    `SELECT max(durationMs) AS durationMs FROM (
       SELECT title, channel, durationMs FROM videos
       UNION ALL SELECT title, channel, durationMs FROM youtubeVideos
     ) WHERE title = ? AND channel = ?`,
    [names.title, names.channel]
  )
  return longest?.durationMs ?? null
}
