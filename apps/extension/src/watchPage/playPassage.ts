import { delay } from 'es-toolkit'
import type { Passage, PlayOutcome } from '@/messages/messages'
import { findVideo, readPlayback, readPlayerError, readVideoId } from './youtubePage'

// `timeupdate` comes only four times a second, which would overshoot the end.
const CHECK_EVERY_MS = 25
/** Further past the end than this, the person has skipped ahead and wants to watch on. */
const SKIPPED_AHEAD_MS = 3000

/** Waits out loading and ads, plays from the passage's start, and pauses at its end. */
export async function playPassage(
  { youtubeVideoId, startMs, endMs }: Passage,
  signal: AbortSignal
): Promise<PlayOutcome> {
  let hasStarted = false

  while (!signal.aborted && readVideoId() === youtubeVideoId) {
    const reason = readPlayerError()
    if (reason) return { type: 'unplayable', reason }

    const video = findVideo()
    const playback = readPlayback()
    if (video && playback) {
      if (!hasStarted) {
        if (startMs >= (playback.video.durationMs ?? Infinity)) {
          return { type: 'unplayable', reason: 'The video ends before the clip starts' }
        }
        hasStarted = true
        video.currentTime = startMs / 1000
        // Where the browser forbids autoplay, the video waits at the start for a press on Play.
        video.play().catch(() => {})
      } else if (endMs === null) {
        break
      } else if (playback.positionMs > endMs + SKIPPED_AHEAD_MS) {
        return { type: 'soughtPastEnd' }
      } else if (playback.positionMs >= endMs || video.ended) {
        video.pause()
        return { type: 'ended' }
      }
    }
    await delay(CHECK_EVERY_MS)
  }
  return { type: 'left' }
}
