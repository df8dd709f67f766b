import type { ShownVideo } from '@cuepin/core'
import type { ClipQuery, LibraryClip } from '@cuepin/library'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useClip, useLibraryQuery } from '../library/useLibraryQuery.ts'

export interface VideoWithClips {
  video: ShownVideo
  /** In playing order. */
  clips: LibraryClip[]
}

export function clipsOfVideo(videoId: string): ClipQuery {
  return { videoId, sort: 'start' }
}

/**
 * Loads a video's page, whose data is null if the library has no such video. When all of its clips
 * are given another link, the page goes with them. Give each `openedId` a component of its own.
 */
export function useVideoPage(openedId: string): UseQueryResult<VideoWithClips | null> {
  const [id, setId] = useState(openedId)
  const page = useLibraryQuery(['videoPage', id], async ({ videos, clips }) => {
    const video = await videos.get(id)
    return video && { video, clips: await clips.list(clipsOfVideo(id)) }
  })

  const firstClipId = page.data?.clips[0]?.id
  const [followedId, setFollowedId] = useState('')
  const { data: followed } = useClip(followedId)
  if (firstClipId && firstClipId !== followedId) setFollowedId(firstClipId)

  const isEmptied = page.isSuccess && !firstClipId
  if (isEmptied && followed && followed.video.id !== id) setId(followed.video.id)

  return page
}
