import {
  fillVideoGaps,
  parseInput,
  videoFactsSchema,
  type Video,
  type VideoFacts
} from '@cuepin/core'
import { columnsOf, selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'
import { namesakesOf } from './matchVideo.ts'
import { videosWithTwins } from './wholeVideos.ts'

export interface UnlinkedVideo extends Video {
  clipCount: number
  newestClipId: string
  newestClipAt: number
}

export interface Videos {
  /** The videos that have clips and no link, the most recently clipped first. */
  withoutLink: () => Promise<UnlinkedVideo[]>
  /** Changes a video for all of its clips. Give it a link here only if it has none. */
  edit: (id: string, edits: Partial<VideoFacts>) => Promise<void>
  /**
   * For a watch page, which knows every fact: links the videos that have its title, channel and
   * length, and fills in what they and the ones already linked to it lack.
   */
  linkNamesakes: (facts: VideoFacts) => Promise<void>
}

export function createVideos(store: Store): Videos {
  return {
    withoutLink: () =>
      store.database.read((sqlite) =>
        // Beside max(), SQLite takes a bare column such as clips.id from the row that has the max.
        sqlite.query<UnlinkedVideo>(
          `SELECT ${columnsOf('videos')
            .map((column) => `videos.${column}`)
            .join()},
             count(*) AS clipCount, clips.id AS newestClipId, max(clips.createdAt) AS newestClipAt
           FROM videos JOIN clips ON clips.videoId = videos.id AND clips.deletedAt IS NULL
           WHERE youtubeVideoId IS NULL
           GROUP BY videos.id ORDER BY newestClipAt DESC`
        )
      ),

    edit: (id, edits) =>
      store.edit(async ({ sqlite, update }) => {
        await update('videos', await videosWithTwins(sqlite, [id]), edits)
      }),

    linkNamesakes: (given) =>
      store.edit(async ({ sqlite, update }) => {
        const facts = parseInput(videoFactsSchema, given)
        const linked = await selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [
          facts.youtubeVideoId
        ])
        // A daily stream keeps its title, so without both lengths a link would be a guess.
        const unlinked = (await namesakesOf(sqlite, facts)).filter(
          (video) => !video.youtubeVideoId && video.durationMs && facts.durationMs
        )
        for (const video of [...linked, ...unlinked]) {
          await update('videos', [video], fillVideoGaps(video, facts))
        }
      })
  }
}
