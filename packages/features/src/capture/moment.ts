import {
  durationsAgree,
  idSchema,
  positionSchema,
  videoFactsSchema,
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
