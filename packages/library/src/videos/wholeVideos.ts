import { fillVideoGaps, type Video } from '@cuepin/core'
import { groupBy, maxBy, sortBy } from 'es-toolkit'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

// Two devices may each make a row for one video. Rows with the same YouTube id are twins, and are
// shown, sorted and edited as one.

export async function videosWithTwins(sqlite: Sqlite, ids: string[]): Promise<Video[]> {
  const list = JSON.stringify(ids)
  return selectRows(
    sqlite,
    'videos',
    `id IN ${LIST} OR youtubeVideoId IN (SELECT youtubeVideoId FROM videos WHERE id IN ${LIST})`,
    [list, list]
  )
}

/** For these rows and their twins, by row id, the one video that they stand for. */
export async function wholeVideos(sqlite: Sqlite, ids: string[]): Promise<Map<string, Video>> {
  const oldestFirst = sortBy(await videosWithTwins(sqlite, ids), ['createdAt', 'id'])
  // The prefix keeps an id such as "constructor" from meeting a property of the object.
  const groups = groupBy(oldestFirst, (row) => `video ${row.youtubeVideoId ?? row.id}`)
  return new Map(
    Object.values(groups).flatMap((twins) => {
      const video = asOneVideo(twins)
      return twins.map(({ id }) => [id, video] as const)
    })
  )
}

/** The longest duration counts, because a row that was made during an ad has the ad's. */
function asOneVideo(twins: Video[]): Video {
  const longest = maxBy(twins, ({ durationMs }) => durationMs ?? 0)
  return { ...twins.reduce(fillVideoGaps), durationMs: longest?.durationMs ?? null }
}
