import type { VideoFacts } from '../model/video.ts'
import { onOneLine } from '../text/characters.ts'
import { foldText } from '../text/fold.ts'

type Names = Pick<VideoFacts, 'title' | 'channel'>

/** Channels reuse titles, so two known durations that are further apart mean two videos. */
export const DURATION_TOLERANCE_MS = 2000

export function durationsAgree(firstMs: number | null, secondMs: number | null): boolean {
  if (firstMs === null || secondMs === null) return true
  return Math.abs(firstMs - secondMs) <= DURATION_TOLERANCE_MS
}

/** Whether two titles or channels read the same to a person. A blank one matches nothing. */
export function isSameName(first: string, second: string): boolean {
  return first !== '' && onOneLine(foldText(first)) === onOneLine(foldText(second))
}

/** One difference proves little, since YouTube translates titles and tries out several. */
export function seemsAnotherVideo(seen: Names, linked: Names): boolean {
  if (!seen.title || !linked.title) return false
  return !isSameName(seen.title, linked.title) && !isSameName(seen.channel, linked.channel)
}

/** Players differ a little on a video's length, so a clip of its last moment does not count. */
export function endsPastVideo({ endMs, video }: { endMs: number; video: VideoFacts }): boolean {
  return video.durationMs !== null && endMs > video.durationMs + DURATION_TOLERANCE_MS
}
