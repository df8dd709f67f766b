import type { FullClip } from '@cuepin/core'
import type { Draft } from '@cuepin/library'

const FROM_VIDEO = '?from=video'

export function editorRouteFromVideo(clipId: string): string {
  return `/clips/${clipId}${FROM_VIDEO}`
}

/** Closing the editor leads to the video's page if it was opened there, or else to the Library. */
export function editorBackRoute({ video }: FullClip, search: string): string {
  return search === FROM_VIDEO ? `/videos/${video.id}` : '/'
}

/** The screen on which a draft can be finished. */
export function draftRoute({ kind, subject }: Pick<Draft, 'kind' | 'subject'>): string {
  if (kind === 'clipList') return '/import'
  if (kind === 'videoDetails') return `/videos/${subject}`
  return kind === 'newClip' ? '/add-clip' : `/clips/${subject}`
}
