import {
  countOf,
  durationsAgree,
  idSchema,
  positionSchema,
  videoFactsSchema,
  type RangeEdge,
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

export const STEPS_SEC = [-5, -1, 1, 5] as const

/** What a screen reader says for a stepper: "Start 5 seconds earlier". */
export function stepLabel(edge: RangeEdge, seconds: number): string {
  const name = edge === 'startMs' ? 'Start' : 'End'
  return `${name} ${countOf(Math.abs(seconds), 'second')} ${seconds < 0 ? 'earlier' : 'later'}`
}

export function isSameVideo(first: VideoFacts, second: VideoFacts): boolean {
  if (first.youtubeVideoId) return first.youtubeVideoId === second.youtubeVideoId
  return (
    first.title === second.title &&
    first.channel === second.channel &&
    durationsAgree(first.durationMs, second.durationMs)
  )
}
