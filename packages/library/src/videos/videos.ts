import {
  fillVideoGaps,
  parseInput,
  videoFactsSchema,
  UNKNOWN_VIDEO,
  type ShownVideo,
  type VideoFacts,
  type YouTubeFacts
} from '@cuepin/core'
import { selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'
import { IS_ROW_OF_VIDEO, loadVideos } from './loadVideos.ts'
import { longestDuration } from './longestDuration.ts'
import { namesakesOf } from './matchVideo.ts'

export interface UnlinkedVideo extends ShownVideo {
  /** What the capture saw, without the person's corrections. */
  seen: VideoFacts
  /** False once a person has removed its link. */
  mayLinkAutomatically: boolean
  clipCount: number
  newestClipId: string
  newestClipAt: number
}

export type VideoCorrections = Partial<Pick<VideoFacts, 'title' | 'channel' | 'uploadedOn'>>

/** An `id` is a clip's `video.id`. One from before the video got its link still finds it. */
export interface Videos {
  get: (id: string) => Promise<ShownVideo | null>
  /** The greatest length that is known for a video with this title and channel. */
  longestDuration: (video: VideoFacts) => Promise<number | null>
  /** What YouTube has said of a video, without corrections or anything that a capture saw. */
  knownFacts: (youtubeVideoId: string) => Promise<VideoFacts | null>
  /** The videos that have clips and no link, the most recently clipped first. */
  withoutLink: () => Promise<UnlinkedVideo[]>
  /** A person's corrections, for all of the video's clips. */
  correct: (id: string, corrections: VideoCorrections) => Promise<void>
  /** Keeps what YouTube says of a video, and links the captures that it fits exactly. */
  saveFacts: (facts: YouTubeFacts) => Promise<void>
  /** Gives a video the link that Cuepin found, unless a person has given or removed one. */
  linkAutomatically: (id: string, facts: YouTubeFacts) => Promise<void>
}

export function createVideos(store: Store): Videos {
  return {
    get: (id) =>
      store.database.read(async (sqlite) => {
        const [row] = await selectRows(sqlite, 'videos', IS_ROW_OF_VIDEO, [id, id, id])
        return row ? ((await loadVideos(sqlite, [row.id])).get(row.id) ?? null) : null
      }),

    longestDuration: (video) => store.database.read((sqlite) => longestDuration(sqlite, video)),
    knownFacts: async (id) =>
      (
        await store.database.read((sqlite) =>
          selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [id])
        )
      ).map((row) => videoFactsSchema.parse(row))[0] ?? null,

    withoutLink: () =>
      store.database.read(async (sqlite) => {
        // Beside max(), SQLite takes a bare column such as clips.id from the row that has the max.
        const counts = await sqlite.query<Omit<UnlinkedVideo, 'seen'>>(
          `SELECT videos.id,
             count(*) AS clipCount, clips.id AS newestClipId, max(clips.createdAt) AS newestClipAt
           FROM videos JOIN clips ON clips.videoId = videos.id AND clips.deletedAt IS NULL
           WHERE youtubeVideoId IS NULL
           GROUP BY videos.id ORDER BY newestClipAt DESC`
        )
        const videos = await loadVideos(
          sqlite,
          counts.map(({ id }) => id)
        )
        return counts.flatMap((count) => {
          const video = videos.get(count.id)
          return video ? { ...video, ...count, seen: video, mayLinkAutomatically: true } : []
        })
      }),

    correct: (id, edits) =>
      store.edit(async ({ sqlite, update }) => {
        await update(
          'videos',
          await selectRows(sqlite, 'videos', IS_ROW_OF_VIDEO, [id, id, id]),
          edits
        )
      }),

    linkAutomatically: (id, { youtubeVideoId }) =>
      store.edit(async ({ sqlite, update }) => {
        const rows = await selectRows(sqlite, 'videos', 'id = ? AND youtubeVideoId IS NULL', [id])
        await update('videos', rows, { youtubeVideoId })
      }),

    saveFacts: (given) =>
      store.edit(async ({ sqlite, update }) => {
        const facts = parseInput(videoFactsSchema, { ...UNKNOWN_VIDEO, ...given })
        const linked = await selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [
          facts.youtubeVideoId
        ])
        // A daily stream keeps its title, so without both lengths a link would be a guess.
        const unlinked = (await namesakesOf(sqlite, facts)).filter(
          (video) => !video.youtubeVideoId && video.durationMs && facts.durationMs
        )
        for (const video of [...linked, ...unlinked]) {
          await update(
            'videos',
            [video],
            fillVideoGaps({ ...video, durationMs: facts.durationMs ?? video.durationMs }, facts)
          )
        }
      })
  }
}
