import { sortBy } from 'es-toolkit'
import type { FullClip } from '../model/fullClip.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'

export interface VideoClips {
  video: ShownVideo
  clips: FullClip[]
}

/** The videos in the order in which they first appear, each with its clips by start. */
export function byVideo(clips: FullClip[]): VideoClips[] {
  const groups = new Map<string, VideoClips>()
  for (const clip of clips) {
    const group = groups.get(clip.video.id) ?? { video: clip.video, clips: [] }
    group.clips.push(clip)
    groups.set(clip.video.id, group)
  }
  return [...groups.values()].map((group) => ({
    video: group.video,
    clips: sortBy(group.clips, ['startMs', 'endMs'])
  }))
}
