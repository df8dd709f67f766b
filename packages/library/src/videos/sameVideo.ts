// Finds videos by the title, channel and length that a player reports.
import { durationsAgree, videoSchema, type Row, type VideoFacts } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

const namesSchema = videoSchema.pick({ title: true, channel: true })

/**
 * The rows with this title, channel and length that meet the condition. A blank title matches
 * nothing, and an unknown length, as of a live stream, only another unknown one.
 */
export async function selectSameVideo<T extends 'videos' | 'youtubeVideos'>(
  sqlite: Sqlite,
  table: T,
  { title, channel, durationMs }: VideoFacts,
  condition = 'true'
): Promise<Row<T>[]> {
  if (!title) return []
  const hasNames = `title = ? AND channel = ? AND ${condition}`
  const rows = await selectRows(sqlite, table, hasNames, [title, channel])
  return rows.filter((row: VideoFacts) => isSameLength(row.durationMs, durationMs))
}

/** The greatest length that is known for a video with this title and channel. */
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

function isSameLength(firstMs: number | null, secondMs: number | null): boolean {
  if (firstMs === null || secondMs === null) return firstMs === secondMs
  return durationsAgree(firstMs, secondMs)
}
