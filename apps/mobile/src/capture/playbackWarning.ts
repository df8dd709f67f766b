import { logError } from '@cuepin/core'
import type { Playback } from '@cuepin/features/capture'
import type { Library } from '@cuepin/library'

/** Why a clip of this moment may not be what the person saw, or null. It never rejects. */
export async function playbackWarning(
  library: Library,
  { positionMs, video }: Playback
): Promise<string | null> {
  if (video.durationMs === null) {
    return positionMs === 0 ? 'This may be live, and has no time' : null
  }

  // Only NewPipe and LibreTube give the video's id, and they show no ads.
  if (video.youtubeVideoId) return null

  // During an ad, YouTube keeps the video's title but reports the ad's position and length.
  const knownMs = await library.videos.longestDuration(video).catch(logError)
  return knownMs && video.durationMs < knownMs / 2 ? 'This may be an ad, not the video' : null
}
