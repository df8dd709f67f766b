import { countOf, type ShownVideo, type TimeRange } from '@cuepin/core'
import { clamp, maxBy } from 'es-toolkit'
import { useStore, type StoreApi } from 'zustand'

type Percent = `${number}%`

/** A gap under this share of the timeline is less than a point wide on a phone. */
const NARROWEST_GAP = 1 / 300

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

/** Joins clips that have no gap to see between them, so that thousands need only a few marks. */
export function timelineMarks(clipsByStart: TimeRange[], lengthMs: number): TimeRange[] {
  const marks: TimeRange[] = []
  for (const { startMs, endMs } of clipsByStart) {
    const last = marks.at(-1)
    if (last && startMs - last.endMs < lengthMs * NARROWEST_GAP) {
      last.endMs = Math.max(last.endMs, endMs)
    } else {
      marks.push({ startMs, endMs })
    }
  }
  return marks
}

/** The style that puts a mark on the timeline. */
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
