import type { ShownVideo } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { wholeVideos } from './wholeVideos.ts'

/** Holds for each row of one video. It takes a YouTube id or a row's id, three times. */
export const IS_ROW_OF_VIDEO = `(videos.id = ? OR videos.youtubeVideoId =
  ifnull((SELECT youtubeVideoId FROM videos WHERE id = ?), ?))`

/** How each of these rows shows, by its id. */
export async function loadVideos(sqlite: Sqlite, ids: string[]): Promise<Map<string, ShownVideo>> {
  const shown = new Map<string, ShownVideo>()
  for (const [id, video] of await wholeVideos(sqlite, ids)) {
    shown.set(id, { ...video, id: video.youtubeVideoId ?? video.id, isLinkAutomatic: false })
  }
  return shown
}
