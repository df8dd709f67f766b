import {
  factsOf,
  InputError,
  UNKNOWN_VIDEO,
  type Clip,
  type Video,
  type VideoFacts,
  type YouTubeVideo
} from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { findRow, selectRows } from '../database/rows.ts'
import { selectCaptures } from '../videos/matchVideo.ts'
import { readYouTubeVideo } from '../videos/youtubeVideos.ts'
import { getClip } from './clipEdits.ts'

/** A clip, and all that a change of its link touches. */
export interface LinkGroup {
  clip: Clip
  video: Video
  /** What is known of the YouTube video that is linked now. */
  known: YouTubeVideo | null
  /** The rows that hold captures of the video, and have the same link as this clip. */
  videos: Video[]
  /** The clips that a new link goes to, this one included, by start. */
  clips: Clip[]
  /** The clips in `videos` that came with the link, and so keep it. */
  others: Clip[]
}

export async function readLinkGroup(sqlite: Sqlite, clipId: string): Promise<LinkGroup> {
  const clip = await getClip({ sqlite }, clipId)
  const video = await findRow(sqlite, 'videos', clip.videoId)
  if (!video) throw new InputError('no-video', 'This clip’s video has not synced yet')
  const known = video.youtubeVideoId ? await readYouTubeVideo(sqlite, video.youtubeVideoId) : null
  if (cameWithLink(clip, video))
    return { clip, video, known, videos: [], clips: [clip], others: [] }

  const videos = [video, ...(await otherCapturesOf(sqlite, video))]
  const clips: Clip[] = []
  const others: Clip[] = []
  for (const row of videos) {
    for (const each of await selectRows(sqlite, 'clips', 'videoId = ?', [row.id])) {
      if (cameWithLink(each, row)) others.push(each)
      else clips.push(each)
    }
  }
  return { clip, video, known, videos, clips: sortBy(clips, ['startMs']), others }
}

/** A row of unknown origin can hold captures beside clips that were added with its link. */
export function cameWithLink({ source }: Clip, { origin, youtubeVideoId }: Video): boolean {
  if (!youtubeVideoId) return false
  return origin === 'clip' || (origin === 'unknown' && source !== 'bubble')
}

/** What a clip keeps of its video when it loses its link. */
export function seenApartFromLink({ clip, video, known }: LinkGroup): VideoFacts {
  const seen = { ...factsOf(video), youtubeVideoId: null, uploadedOn: null }
  if (clip.source === 'bubble' || !cameWithLink(clip, video)) return seen
  // Nobody saw this video play. Its title is the person's only if the link did not give it.
  return video.title === known?.title ? UNKNOWN_VIDEO : { ...seen, durationMs: null }
}

async function otherCapturesOf(sqlite: Sqlite, video: Video): Promise<Video[]> {
  if (video.origin === 'clip') return []
  const captures = await selectCaptures(sqlite, video)
  return captures.filter(
    (row) => row.id !== video.id && row.youtubeVideoId === video.youtubeVideoId
  )
}
