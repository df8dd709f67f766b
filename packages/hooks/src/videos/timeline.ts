import type { ShownVideo, TimeRange } from '@cuepin/core'
import { clamp, maxBy } from 'es-toolkit'

/** How much time a video's timeline spans. Until its length is known, that is up to its last clip. */
export function timelineLength({ durationMs }: ShownVideo, clips: TimeRange[]): number {
  const lastEndMs = maxBy(clips, ({ endMs }) => endMs)?.endMs ?? 0
  return Math.max(durationMs ?? 0, lastEndMs)
}

export function percentOf(ms: number, lengthMs: number): `${number}%` {
  return `${clamp((100 * ms) / lengthMs, 0, 100)}%`
}
