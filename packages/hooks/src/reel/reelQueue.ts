import { formatRange, videoTitle } from '@cuepin/core'
import { streamClips, type ClipQuery, type Library, type LibraryClip } from '@cuepin/library'
import type { SkippedClip } from './reelState.ts'

export interface ReelQueue {
  /** The clips to play, video by video, and within a video by their starts. */
  ids: string[]
  /** Left out from the start. */
  unlinked: SkippedClip[]
}

export async function readQueue(library: Library, query: ClipQuery): Promise<ReelQueue> {
  const unlinked: SkippedClip[] = []
  for await (const clip of streamClips(library, { ...query, sort: 'title', hasLink: false })) {
    unlinked.push(skippedFor('Its link is missing', clip))
  }
  return {
    ids: await library.clips.ids({ ...query, sort: 'title', hasLink: true }),
    unlinked
  }
}

export function skippedFor(reason: string, clip: LibraryClip): SkippedClip {
  // Without the left-to-right mark, an Arabic title would swap the start and the end.
  return { id: clip.id, name: `\u200e${formatRange(clip)} · ${videoTitle(clip.video)}`, reason }
}
