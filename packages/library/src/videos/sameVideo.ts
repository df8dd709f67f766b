import { durationsAgree, type Row, type VideoFacts } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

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

function isSameLength(firstMs: number | null, secondMs: number | null): boolean {
  if (firstMs === null || secondMs === null) return firstMs === secondMs
  return durationsAgree(firstMs, secondMs)
}
