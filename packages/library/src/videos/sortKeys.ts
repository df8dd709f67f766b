import { titleSortKey, videoTitle, type Video } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { wholeVideos } from './wholeVideos.ts'

/** Gives these videos their place in the title sort. Twins share one, so their clips interleave. */
export async function updateSortKeys(sqlite: Sqlite, ids: string[]): Promise<void> {
  // A row whose link was replaced must not leave its key with the twins that it had.
  const formerTwins = await sqlite.query<{ id: string }>(
    `SELECT id FROM videos
     WHERE sortKey IN (SELECT sortKey FROM videos WHERE id IN ${LIST} AND sortKey != '')`,
    [JSON.stringify(ids)]
  )
  const videos = await wholeVideos(sqlite, [...ids, ...formerTwins.map(({ id }) => id)])
  const keys = [...videos].map(([id, video]) => [id, sortKey(video)])
  await sqlite.query(
    'UPDATE videos SET sortKey = value ->> 1 FROM json_each(?) WHERE videos.id = value ->> 0',
    [JSON.stringify(keys)]
  )
}

function sortKey(video: Video): string {
  return `${titleSortKey(videoTitle(video))}\t${video.id}`
}
