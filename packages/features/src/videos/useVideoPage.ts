import type { ShownVideo } from '@cuepin/core'
import type { ClipQuery, Library, LibraryClip } from '@cuepin/library'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRef } from 'react'
import { LONG_RESULT, useLibraryQuery } from '../library/useLibraryQuery.ts'

export interface VideoWithClips {
  video: ShownVideo
  /** In playing order. */
  clips: LibraryClip[]
}

export function clipsOfVideo(videoId: string): ClipQuery {
  return { videoId, sort: 'start' }
}

/** Its data is null if the library has no such video. Give each id a component of its own. */
export function useVideoPage(id: string): UseQueryResult<VideoWithClips | null> {
  const shownClip = useRef<LibraryClip>(undefined)

  async function readPage(library: Library): Promise<VideoWithClips | null> {
    let video = await library.videos.get(id)
    // A video leaves the library with its last clip. If its clips were given another link, the page
    // goes with them. If they were deleted, it stays open for Undo and for new ones.
    if (!video && shownClip.current) {
      const moved = await library.clips.get(shownClip.current.id)
      video = (moved ?? shownClip.current).video
    }
    if (!video) return null

    const clips = await library.clips.list(clipsOfVideo(video.id))
    shownClip.current = clips[0] ?? shownClip.current
    return { video, clips }
  }

  return useLibraryQuery(['videoPage', id], readPage, LONG_RESULT)
}
