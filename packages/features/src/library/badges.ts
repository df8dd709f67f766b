import { endsPastVideo } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'

/** Each tone is the name of a colour in the theme. */
export const BADGES = {
  summary: { label: 'Summary', tone: 'success' },
  linkMissing: { label: 'Link missing', tone: 'warning' },
  pastEnd: { label: 'Past the end', tone: 'warning' },
  pending: { label: 'Pending', tone: 'quiet' },
  failed: { label: 'Sync failed', tone: 'danger' }
} as const

export type Badge = keyof typeof BADGES

export interface BadgeOptions {
  /** A video's own page says once that the link is missing, so its rows need not. */
  hidesLinkMissing?: boolean
}

/** What sets a clip apart. Being synced is usual, and has no badge. */
export function badgesOf(clip: LibraryClip, { hidesLinkMissing }: BadgeOptions): Badge[] {
  const { summary, video, syncState } = clip
  const badges: Badge[] = []
  if (summary?.text) badges.push('summary')
  if (!video.youtubeVideoId && !hidesLinkMissing) badges.push('linkMissing')
  if (endsPastVideo(clip)) badges.push('pastEnd')
  if (syncState !== 'synced') badges.push(syncState)
  return badges
}
