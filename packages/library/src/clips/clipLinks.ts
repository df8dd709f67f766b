import {
  fillVideoGaps,
  UNKNOWN_VIDEO,
  type Clip,
  type TimeRange,
  type Video,
  type VideoFacts,
  type YouTubeFacts
} from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { findRow, selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import type { Store } from '../store.ts'
import { findOrAddVideo } from '../videos/matchVideo.ts'
import { getClip } from './clipEdits.ts'

export interface LinkOptions {
  onlyThisClip?: boolean
  undoCorrections?: boolean
}

interface LinkChangePreview {
  seen: VideoFacts
  clips: TimeRange[]
  hasCorrections: boolean
}

export interface LinkChange {
  from: string | null
  to: string | null
  clips: TimeRange[]
  before: { clip: Clip; video: Video | null }
}

export interface ClipLinks {
  previewLinkChange: (id: string) => Promise<LinkChangePreview>
  setLink: (id: string, link: YouTubeFacts | null, options?: LinkOptions) => Promise<LinkChange>
  undoLinkChange: (change: LinkChange) => Promise<void>
}

export function createClipLinks(store: Store): ClipLinks {
  return {
    previewLinkChange: (id) => store.database.read((sqlite) => preview(sqlite, id)),
    setLink: (id, link, options = {}) => store.edit((edit) => setLink(edit, id, link, options)),
    undoLinkChange: ({ before: { clip }, from }) =>
      store.edit(async (edit) => {
        const videos = await selectRows(edit.sqlite, 'videos', 'id = ?', [clip.videoId])
        await edit.update('videos', videos, { youtubeVideoId: from })
        await edit.update('clips', [await getClip(edit, clip.id)], { videoId: clip.videoId })
      })
  }
}

async function preview(sqlite: Sqlite, id: string): Promise<LinkChangePreview> {
  const videoId = (await findRow(sqlite, 'clips', id))?.videoId ?? ''
  const video = await findRow(sqlite, 'videos', videoId)
  const clips = sortBy(await selectRows(sqlite, 'clips', 'videoId = ?', [videoId]), ['startMs'])
  return {
    seen: { ...UNKNOWN_VIDEO, ...video, youtubeVideoId: null },
    clips,
    hasCorrections: false
  }
}

async function setLink(
  edit: Edit,
  id: string,
  link: YouTubeFacts | null,
  { onlyThisClip }: LinkOptions
): Promise<LinkChange> {
  const clip = await getClip(edit, id)
  const video = await findRow(edit.sqlite, 'videos', clip.videoId)
  const facts = { ...UNKNOWN_VIDEO, ...link }
  const clips = onlyThisClip ? [clip] : (await preview(edit.sqlite, id)).clips

  if (!video || onlyThisClip) {
    await edit.update('clips', [clip], { videoId: await findOrAddVideo(edit, facts) })
  } else if (video.youtubeVideoId === null) {
    await edit.update('videos', [video], fillVideoGaps(video, facts))
  } else {
    await edit.update('videos', [video], { youtubeVideoId: null, uploadedOn: null, ...link })
  }
  const from = video?.youtubeVideoId ?? null
  return { from, to: facts.youtubeVideoId, clips, before: { clip, video } }
}
