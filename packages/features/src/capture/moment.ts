import {
  captureRange,
  durationsAgree,
  idSchema,
  positionSchema,
  videoFactsSchema,
  type Settings,
  type VideoFacts
} from '@cuepin/core'
import { z } from 'zod'

/** What a player shows at one instant. Pass its duration through `knownDuration`. */
export interface Playback {
  positionMs: number
  video: VideoFacts
}

export const momentSchema = z.object({
  id: idSchema,
  video: videoFactsSchema,
  startMs: positionSchema,
  endMs: positionSchema,
  /** Plain text, as typed. */
  note: z.string(),
  boardId: idSchema.nullable()
})

/** A captured moment that is not yet a clip. */
export type Moment = z.infer<typeof momentSchema>

/** A second tap this soon is a slip of the finger, and is ignored. */
export const DOUBLE_TAP_MS = 400

/** How far the card's steppers move a start or an end. */
export const STEPS_SEC = [-5, -1, 1, 5] as const

export function isSameVideo(first: VideoFacts, second: VideoFacts): boolean {
  if (first.youtubeVideoId) return first.youtubeVideoId === second.youtubeVideoId
  return (
    first.title === second.title &&
    first.channel === second.channel &&
    durationsAgree(first.durationMs, second.durationMs)
  )
}

/** Whether a capture would only make a twin of the open moment, as a double press does. */
export function repeatsMoment(open: Moment, playback: Playback, settings: Settings): boolean {
  const { positionMs, video } = playback
  if (open.note !== '' || !isSameVideo(open.video, video)) return false

  const { startMs, endMs } = captureRange({ positionMs, durationMs: video.durationMs }, settings)
  return (
    Math.abs(startMs - open.startMs) < DOUBLE_TAP_MS && Math.abs(endMs - open.endMs) < DOUBLE_TAP_MS
  )
}
