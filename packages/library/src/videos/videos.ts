import {
  factsOf,
  showVideo,
  type Corrections,
  type ShownVideo,
  type VideoFacts,
  type YouTubeFacts
} from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { rowsById, selectRows } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import type { LibraryContext } from '../context.ts'
import { linkToFound, mayLinkAutomatically } from './automaticLinks.ts'
import { HAS_CLIPS, isRowOfVideo } from './conditions.ts'
import { loadVideos } from './loadVideos.ts'
import { longestDuration } from './sameVideo.ts'
import { readYouTubeVideo, saveFacts, shouldSaveFacts } from './youtubeVideos.ts'

interface ClipTotals {
  id: string
  clipCount: number
  newestClipId: string
  newestClipAt: number
}

export interface UnlinkedVideo extends ShownVideo, ClipTotals {
  /** What the capture saw, without the person's corrections. */
  seen: VideoFacts
  /** False once a person has removed its link. */
  mayLinkAutomatically: boolean
}

type VideoDetails = Partial<Pick<VideoFacts, 'title' | 'channel' | 'uploadedOn'>>

/** An `id` is a clip's `video.id`. One from before the video got its link still finds it. */
export interface Videos {
  /** Null if the video has no clips. */
  get: (id: string) => Promise<ShownVideo | null>
  /** What YouTube has said of a video, without corrections or anything that a capture saw. */
  knownFacts: (youtubeVideoId: string) => Promise<VideoFacts>
  /** The greatest length that is known for a video with this title and channel. */
  longestDuration: (video: VideoFacts) => Promise<number | null>
  /** The videos that have clips and no link, the most recently clipped first. */
  withoutLink: () => Promise<UnlinkedVideo[]>
  /** A person's corrections, for all of the video's clips. A blank title gives the original back. */
  correct: (id: string, details: VideoDetails) => Promise<void>
  /** Keeps what YouTube says of a video that was clipped, and links the captures that it fits. */
  saveFacts: (facts: YouTubeFacts) => Promise<void>
  /** Gives a video the link that Cuepin found, unless a person has given or removed one. */
  linkAutomatically: (id: string, facts: YouTubeFacts) => Promise<void>
}

export function createVideos(context: LibraryContext): Videos {
  const { read } = context.database
  return {
    get: (id) => read((sqlite) => getVideo(sqlite, id)),
    knownFacts: async (id) => factsOf(await read((sqlite) => readYouTubeVideo(sqlite, id))),
    longestDuration: (video) => read((sqlite) => longestDuration(sqlite, video)),
    withoutLink: () => read(listWithoutLink),
    correct: (id, details) => context.edit((tx) => correctVideo(tx, id, details)),
    saveFacts: async (facts) => {
      // Every edit starts a sync, so none is begun for nothing.
      const shouldSave = await read((sqlite) => shouldSaveFacts(sqlite, facts))
      if (shouldSave) await context.edit((tx) => saveFacts(tx, facts))
    },
    linkAutomatically: (id, facts) =>
      context.edit(async (tx) => {
        await linkToFound(tx, id, facts.youtubeVideoId)
        if (await shouldSaveFacts(tx.sqlite, facts)) await saveFacts(tx, facts)
      })
  }
}

async function getVideo(sqlite: Sqlite, id: string): Promise<ShownVideo | null> {
  const { sql, params } = isRowOfVideo(id)
  const rows = await selectRows(sqlite, 'videos', `${sql} AND ${HAS_CLIPS}`, params)
  const oldestFirst = sortBy(rows, ['createdAt', 'id'])
  const row = oldestFirst.find(({ title }) => title) ?? oldestFirst[0]
  if (!row) return null
  return (await loadVideos(sqlite, [row.id])).get(row.id) ?? null
}

async function listWithoutLink(sqlite: Sqlite): Promise<UnlinkedVideo[]> {
  // Beside max(), SQLite takes a bare column such as clips.id from the row that has the max.
  const allTotals = await sqlite.query<ClipTotals>(
    `SELECT videos.id,
       count(*) AS clipCount, clips.id AS newestClipId, max(clips.createdAt) AS newestClipAt
     FROM videos JOIN clips ON clips.videoId = videos.id AND clips.deletedAt IS NULL
     WHERE youtubeVideoId IS NULL
     GROUP BY videos.id ORDER BY newestClipAt DESC`
  )
  const ids = allTotals.map(({ id }) => id)
  const rows = await rowsById(sqlite, 'videos', ids)

  const videos: UnlinkedVideo[] = []
  for (const totals of allTotals) {
    const row = rows.get(totals.id)
    if (!row) continue
    videos.push({
      ...showVideo({ seen: row }),
      ...totals,
      seen: factsOf(row),
      mayLinkAutomatically: mayLinkAutomatically(row)
    })
  }
  return videos
}

/** A linked video's corrections belong to its YouTube id, so that its later clips get them too. */
async function correctVideo(tx: EditTransaction, id: string, details: VideoDetails): Promise<void> {
  const corrections = asCorrections(details)
  const { sql, params } = isRowOfVideo(id)
  const rows = await selectRows(tx.sqlite, 'videos', sql, params)
  const youtubeVideoId = rows[0]?.youtubeVideoId
  if (!youtubeVideoId) return tx.update('videos', rows, corrections)

  const known = await readYouTubeVideo(tx.sqlite, youtubeVideoId)
  await tx.update('youtubeVideos', [known], corrections)
}

function asCorrections({ title, channel, uploadedOn }: VideoDetails): Partial<Corrections> {
  const corrections: Partial<Corrections> = {}
  if (title !== undefined) corrections.correctedTitle = title
  if (channel !== undefined) corrections.correctedChannel = channel
  if (uploadedOn !== undefined) corrections.correctedUploadedOn = uploadedOn ?? ''
  return corrections
}
