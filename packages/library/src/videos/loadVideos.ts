import { showVideo, type Row, type ShownVideo, type YouTubeVideo } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

/** Holds for each row of one video. It takes a YouTube id or a row's id, three times. */
export const IS_ROW_OF_VIDEO = `(videos.id = ? OR videos.youtubeVideoId =
  ifnull((SELECT youtubeVideoId FROM videos WHERE id = ?), ?))`

interface LinkedRow {
  row: Row<'videos'>
  /** What is known of the YouTube video that the row's link points to. */
  known: YouTubeVideo | undefined
}

/** How each of these rows shows, by its id. */
export async function loadVideos(sqlite: Sqlite, ids: string[]): Promise<Map<string, ShownVideo>> {
  const rows = await followLinks(sqlite, ids)
  return new Map(rows.map(({ row, known }) => [row.id, showVideo(row, known)]))
}

export async function followLinks(sqlite: Sqlite, ids: string[]): Promise<LinkedRow[]> {
  const rows = await selectRows(sqlite, 'videos', `id IN ${LIST}`, [JSON.stringify(ids)])
  const links = JSON.stringify(rows.map(({ youtubeVideoId }) => youtubeVideoId))
  const known = await selectRows(sqlite, 'youtubeVideos', `youtubeVideoId IN ${LIST}`, [links])
  const knownByLink = new Map(known.map((video) => [video.youtubeVideoId, video]))
  return rows.map((row) => ({ row, known: knownByLink.get(row.youtubeVideoId ?? '') }))
}
