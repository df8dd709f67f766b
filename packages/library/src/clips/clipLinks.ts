import { fillVideoGaps, UNKNOWN_VIDEO, type VideoFacts } from '@cuepin/core'
import { findRow } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import type { Store } from '../store.ts'
import { findOrAddVideo } from '../videos/matchVideo.ts'
import { getClip } from './clipEdits.ts'

type Link = Partial<VideoFacts> & { youtubeVideoId: string }

export interface ClipLinks {
  /** A first link serves every clip of the video. A changed link moves only this clip. */
  setLink: (id: string, link: Link) => Promise<void>
  /** How many clips got their link together with this one, itself included. 0 if it has none. */
  countLinkedWith: (id: string) => Promise<number>
  /** Corrects a wrong link for all of those. Clips that were made of the wrong video keep it. */
  replaceLink: (id: string, link: Link) => Promise<void>
}

export function createClipLinks(store: Store): ClipLinks {
  return {
    setLink: (id, link) => store.edit((edit) => setLink(edit, id, link)),
    replaceLink: (id, link) => store.edit((edit) => replaceLink(edit, id, link)),
    countLinkedWith: async (id) => {
      const [row] = await store.database.read((sqlite) =>
        sqlite.query<{ count: number }>(
          `SELECT count(*) AS count FROM videos JOIN clips ON clips.videoId = videos.id
           WHERE videos.id = (SELECT videoId FROM clips WHERE id = ?)
             AND youtubeVideoId IS NOT NULL AND deletedAt IS NULL`,
          [id]
        )
      )
      return row?.count ?? 0
    }
  }
}

async function setLink(edit: Edit, id: string, link: Link): Promise<void> {
  const clip = await getClip(edit, id)
  const video = await findRow(edit.sqlite, 'videos', clip.videoId)
  const facts = { ...UNKNOWN_VIDEO, ...link }

  if (video?.youtubeVideoId === null) {
    await edit.update('videos', [video], fillVideoGaps(video, facts))
  } else {
    await edit.update('clips', [clip], { videoId: await findOrAddVideo(edit, facts) })
  }
}

async function replaceLink(edit: Edit, id: string, link: Link): Promise<void> {
  const video = await findRow(edit.sqlite, 'videos', (await getClip(edit, id)).videoId)
  if (!video || video.youtubeVideoId === link.youtubeVideoId) return
  // By now the length and the date may be the wrong video's.
  await edit.update('videos', [video], { durationMs: null, uploadedOn: null, ...link })
}
