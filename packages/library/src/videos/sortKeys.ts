import { foldText, videoTitle, type Video } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { wholeVideos } from './wholeVideos.ts'

/** Gives these videos their place in the title sort. Twins share one, so their clips interleave. */
export async function updateSortKeys(sqlite: Sqlite, ids: string[]): Promise<void> {
  const keys = [...(await wholeVideos(sqlite, ids))].map(([id, video]) => [id, sortKey(video)])
  await sqlite.query(
    'UPDATE videos SET sortKey = value ->> 1 FROM json_each(?) WHERE videos.id = value ->> 0',
    [JSON.stringify(keys)]
  )
}

function sortKey(video: Video): string {
  // Padded numbers put "Lecture 2" before "Lecture 10".
  const title = foldText(videoTitle(video)).replace(/\d+/g, (digits) => digits.padStart(6, '0'))
  return `${title}\t${video.id}`
}
