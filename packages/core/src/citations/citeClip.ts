import { timedLink } from '../links/youtubeLinks.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { formatRange } from '../time/range.ts'

/** The link that opens a clip's video at its start, or null while the video has no link. */
export function clipLink({ video, startMs }: FullClip): string | null {
  return video.youtubeVideoId && timedLink(video.youtubeVideoId, startMs)
}

/** "Title – Channel – 12:04–13:30 – link with time", without any part that is unknown. */
export function citeClip(clip: FullClip): string {
  const parts = [videoTitle(clip.video), clip.video.channel, formatRange(clip), clipLink(clip)]
  return parts.filter(Boolean).join(' – ')
}
