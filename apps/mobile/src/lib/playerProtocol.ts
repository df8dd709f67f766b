import type { Ref } from 'react'
import { z } from 'zod'

export type PlayerCommand =
  /** Shows the video paused at a position. */
  | { type: 'cue'; videoId: string; atMs: number }
  | { type: 'playClip'; videoId: string; startMs: number; endMs: number }
  | { type: 'pause' | 'resume' }

// Every frame in the WebView can post a message, adverts included, so each one is checked.
export const playerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('progress'), positionMs: z.int(), isPlaying: z.boolean() }),
  z.object({ type: z.literal('duration'), videoId: z.string(), durationMs: z.int() }),
  z.object({ type: z.literal('clipEnded') }),
  /** YouTube will not play this video, and gave one of its error codes. */
  z.object({ type: z.literal('refused'), code: z.int() }),
  /** The player itself did not load, or has died. */
  z.object({ type: z.literal('unavailable') })
])

export type PlayerEvent = z.infer<typeof playerEventSchema>

export interface PlayerHandle {
  /** Call it only after the `ready` event. */
  send: (command: PlayerCommand) => void
}

/** A player fills its parent. */
export interface PlayerProps {
  ref: Ref<PlayerHandle>
  onEvent: (event: PlayerEvent) => void
}

/** The script that hands a command to `playerPage/player.ts`. */
export function commandScript(command: PlayerCommand): string {
  return `window.runCommand(${JSON.stringify(command)}); true`
}

const EMBEDDING_REFUSED = 'This video plays only on YouTube'

const PROBLEMS: Record<number, string> = {
  2: 'YouTube does not know this link',
  100: 'This video is private or has been removed',
  101: EMBEDDING_REFUSED,
  150: EMBEDDING_REFUSED
}

/** The words for an error code of YouTube's embedded player. */
export function playerProblem(code: number): string {
  return PROBLEMS[code] ?? 'YouTube could not play this video here'
}
