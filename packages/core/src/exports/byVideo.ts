import { groupBy, sortBy, uniqBy } from 'es-toolkit'
import type { FullClip } from '../model/fullClip.ts'
import type { Video } from '../model/video.ts'

export interface VideoClips {
  video: Video
  clips: FullClip[]
}

/** The videos in the order in which they first appear, each with its clips by start. */
export function byVideo(clips: FullClip[]): VideoClips[] {
  const groups = groupBy(clips, ({ video }) => video.id)
  return uniqBy(clips, ({ video }) => video.id).map(({ video }) => ({
    video,
    clips: sortBy(groups[video.id] ?? [], ['startMs', 'endMs'])
  }))
}
