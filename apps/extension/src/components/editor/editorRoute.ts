import type { FullClip } from '@cuepin/core'
import { useLocation } from 'react-router'

const FROM_VIDEO = '?from=video'

export function editorRouteFromVideo(clipId: string): string {
  return `/clips/${clipId}${FROM_VIDEO}`
}

/** Where closing the editor leads: to the video's page if it was opened there, or else the Library. */
export function useRouteUnderEditor({ video }: FullClip): string {
  return useLocation().search === FROM_VIDEO ? `/videos/${video.id}` : '/'
}
