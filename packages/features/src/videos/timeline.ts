import { countOf, type ShownVideo, type TimeRange } from '@cuepin/core'
import { clamp, maxBy } from 'es-toolkit'
import { useStore, type StoreApi } from 'zustand'

type Percent = `${number}%`

/** How much time a video's timeline spans. Until its length is known, that is up to its last clip. */
export function timelineLength({ durationMs }: ShownVideo, clips: TimeRange[]): number {
  const lastEndMs = maxBy(clips, ({ endMs }) => endMs)?.endMs ?? 0
  return Math.max(durationMs ?? 0, lastEndMs)
}

export function timelineLabel(clips: TimeRange[]): string {
  return `Timeline with ${countOf(clips.length, 'clip')}`
}

export function percentOf(ms: number, lengthMs: number): Percent {
  return `${clamp((100 * ms) / lengthMs, 0, 100)}%`
}

/** The style that puts a clip's mark on the timeline. */
export function markPlace(
  { startMs, endMs }: TimeRange,
  lengthMs: number
): { left: Percent; width: Percent } {
  return { left: percentOf(startMs, lengthMs), width: percentOf(endMs - startMs, lengthMs) }
}

/** Where a player is. It is a store, so that only what shows the position is drawn as it plays. */
export type PositionStore = Pick<
  StoreApi<{ positionMs: number | null }>,
  'getState' | 'getInitialState' | 'subscribe'
>

export function useIsPlayerIn(store: PositionStore, { startMs, endMs }: TimeRange): boolean {
  return useStore(
    store,
    ({ positionMs }) => positionMs !== null && positionMs >= startMs && positionMs < endMs
  )
}
