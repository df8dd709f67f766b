import {
  correctionsOf,
  NO_CORRECTIONS,
  UNKNOWN_VIDEO,
  type Clip,
  type Corrections,
  type TimeRange,
  type Video,
  type VideoFacts,
  type YouTubeFacts,
  type YouTubeVideo
} from '@cuepin/core'
import { isEqual } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import type { Store } from '../store.ts'
import { findOrAddRow } from '../videos/matchVideo.ts'
import { keepFacts, readYouTubeVideo } from '../videos/youtubeVideos.ts'
import { cameWithLink, readLinkGroup, seenApartFromLink } from './linkGroup.ts'

export interface LinkOptions {
  /** Leaves the other clips that were captured from the video with the link that they have. */
  onlyThisClip?: boolean
  /** Takes back the person's corrections to the video that was linked until now. */
  undoCorrections?: boolean
}

interface LinkChangePreview {
  /** What the clip knows of its video apart from its link. */
  seen: VideoFacts
  /** The clips that a new link goes to, this one included, by start. */
  clips: TimeRange[]
  /** Whether the person has corrected the video that is linked now. */
  hasCorrections: boolean
}

export interface LinkChange {
  /** YouTube ids. They are equal if nothing changed. */
  from: string | null
  to: string | null
  /** The clips whose link changed, by start. */
  clips: TimeRange[]
  /** The rows that were edited, as they were. */
  before: { videos: Video[]; clips: Clip[]; youtubeVideo: YouTubeVideo | null }
}

export interface ClipLinks {
  previewLinkChange: (id: string) => Promise<LinkChangePreview>
  /** Gives, changes or removes the link of a clip and of those captured from the same video. */
  setLink: (id: string, link: YouTubeFacts | null, options?: LinkOptions) => Promise<LinkChange>
  undoLinkChange: (change: LinkChange) => Promise<void>
}

export function createClipLinks(store: Store): ClipLinks {
  return {
    previewLinkChange: (id) => store.database.read((sqlite) => previewLinkChange(sqlite, id)),
    setLink: (id, link, options = {}) => store.edit((edit) => setLink(edit, id, link, options)),
    undoLinkChange: (change) => store.edit((edit) => undoLinkChange(edit, change))
  }
}

async function previewLinkChange(sqlite: Sqlite, id: string): Promise<LinkChangePreview> {
  const group = await readLinkGroup(sqlite, id)
  return {
    seen: seenApartFromLink(group),
    clips: rangesOf(group.clips),
    hasCorrections: !isEqual(correctionsOf(group.known ?? NO_CORRECTIONS), NO_CORRECTIONS)
  }
}

async function setLink(
  edit: Edit,
  id: string,
  link: YouTubeFacts | null,
  { onlyThisClip, undoCorrections }: LinkOptions
): Promise<LinkChange> {
  const group = await readLinkGroup(edit.sqlite, id)
  const { clip, video, known } = group
  const from = video.youtubeVideoId
  const to = link?.youtubeVideoId ?? null
  const before: LinkChange['before'] = { videos: [], clips: [], youtubeVideo: null }
  if (to === from) return { from, to, clips: [], before }

  const isAlone = cameWithLink(clip, video) || (onlyThisClip && group.clips.length > 1)
  if (isAlone) {
    const seen = { ...seenApartFromLink(group), youtubeVideoId: to }
    await setApart(edit, [clip], { ...seen, ...correctionsOf(video) })
    before.clips = [clip]
  } else {
    await setApart(edit, group.others, {
      ...UNKNOWN_VIDEO,
      ...NO_CORRECTIONS,
      youtubeVideoId: from
    })
    for (const row of group.videos) await edit.update('videos', [row], withLink(row, to))
    before.clips = group.others
    before.videos = group.videos
  }

  if (undoCorrections && known) {
    await edit.update('youtubeVideos', [known], NO_CORRECTIONS)
    before.youtubeVideo = known
  }
  if (link) await keepFacts(edit, link)
  return { from, to, clips: rangesOf(isAlone ? [clip] : group.clips), before }
}

/** Moves clips to a row that no capture joins, so that no other clip's correction moves them. */
async function setApart(
  edit: Edit,
  clips: Clip[],
  values: VideoFacts & Corrections
): Promise<void> {
  if (clips.length === 0) return
  const videoId = await findOrAddRow(edit, { ...values, origin: 'clip' })
  await edit.update('clips', clips, { videoId })
}

function withLink(row: Video, youtubeVideoId: string | null): Partial<Video> {
  return {
    youtubeVideoId,
    // From now on the linked video's facts show before this row's.
    origin: row.origin === 'unknown' ? 'capture' : row.origin,
    // No capture sees a date, so the date of a linked row came with that link.
    uploadedOn: row.youtubeVideoId ? null : row.uploadedOn
  }
}

async function undoLinkChange({ sqlite, update }: Edit, { before }: LinkChange): Promise<void> {
  for (const { id, youtubeVideoId, origin, uploadedOn } of before.videos) {
    const rows = await selectRows(sqlite, 'videos', 'id = ?', [id])
    await update('videos', rows, { youtubeVideoId, origin, uploadedOn })
  }
  for (const { id, videoId } of before.clips) {
    await update('clips', await selectRows(sqlite, 'clips', 'id = ?', [id]), { videoId })
  }
  if (before.youtubeVideo) {
    const known = await readYouTubeVideo(sqlite, before.youtubeVideo.youtubeVideoId)
    await update('youtubeVideos', [known], correctionsOf(before.youtubeVideo))
  }
}

function rangesOf(clips: Clip[]): TimeRange[] {
  return clips.map(({ startMs, endMs }) => ({ startMs, endMs }))
}
