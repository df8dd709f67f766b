import {
  allOf,
  clipFilters,
  SIBLINGS,
  type ClipCursor,
  type ClipQuery
} from '../clips/clipQuery.ts'
import { findPage, type PageEnds } from '../clips/findClips.ts'
import { loadClips, type LibraryClip } from '../clips/loadClips.ts'
import { LIST, type Sqlite } from '../database/database.ts'
import type { LibraryContext } from '../context.ts'

const VIDEOS_PER_PAGE = 20

interface VideoTotals {
  clipCount: number
  /** How many of its clips the query matches. */
  matchCount: number
  lastClippedAt: number
}

export interface ListedVideo extends VideoTotals {
  id: string
  video: LibraryClip['video']
  newestMatch: LibraryClip
}

export interface VideoPage extends PageEnds {
  videos: ListedVideo[]
}

export interface VideoList {
  /** The videos that have a clip which the query matches. */
  page: (query: ClipQuery, cursor?: ClipCursor) => Promise<VideoPage>
}

export function createVideoList({ database }: LibraryContext): VideoList {
  return {
    page: async (query, cursor) => {
      const newest = { ...query, newestOfEachVideo: true }
      const { ids, ...ends } = await findPage(database, newest, VIDEOS_PER_PAGE, cursor)
      return {
        videos: await database.read((sqlite) => loadListedVideos(sqlite, ids, query)),
        ...ends
      }
    }
  }
}

async function loadListedVideos(
  sqlite: Sqlite,
  clipIds: string[],
  query: ClipQuery
): Promise<ListedVideo[]> {
  const totalsByClip = await readTotals(sqlite, clipIds, query)
  const videos: ListedVideo[] = []
  for (const clip of await loadClips(sqlite, clipIds)) {
    const totals = totalsByClip.get(clip.id)
    if (totals) videos.push({ ...totals, id: clip.video.id, video: clip.video, newestMatch: clip })
  }
  return videos
}

/** The totals of each clip's video, by the clip's id. */
async function readTotals(
  sqlite: Sqlite,
  clipIds: string[],
  query: ClipQuery
): Promise<Map<string, VideoTotals>> {
  const isMatch = allOf(clipFilters(query, 'sibling'))
  const rows = await sqlite.query<VideoTotals & { clipId: string }>(
    `SELECT clips.id AS clipId, count(*) AS clipCount, max(sibling.createdAt) AS lastClippedAt,
       count(*) FILTER (WHERE ${isMatch.sql}) AS matchCount
     FROM clips CROSS JOIN videos ON videos.id = clips.videoId CROSS JOIN ${SIBLINGS}
     WHERE clips.id IN ${LIST} GROUP BY clips.id`,
    [...isMatch.params, JSON.stringify(clipIds)]
  )
  return new Map(rows.map(({ clipId, ...totals }) => [clipId, totals]))
}
