import type { TimeRange } from '@cuepin/core'
import { clamp, range as numbersBetween } from 'es-toolkit'

// A window is the stretch of a video that the trim track shows.

const MIN_MARGIN_MS = 2000
const MOST_TICKS = 30
const TICK_SECONDS = [0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1800, 3600]

export function lengthOf({ startMs, endMs }: TimeRange): number {
  return endMs - startMs
}

/** The clip in the middle, with room to drag each edge out by half of its length. */
export function windowAround(clip: TimeRange, durationMs: number | null): TimeRange {
  return widened(clip, Math.max(lengthOf(clip) / 2, MIN_MARGIN_MS), durationMs)
}

/** A window is kept, so the track holds still, until a handle nears its end or the clip is a sliver. */
export function stillSuits(window: TimeRange, clip: TimeRange, durationMs: number | null): boolean {
  const needed = widened(clip, lengthOf(window) / 20, durationMs)
  const hasRoom = window.startMs <= needed.startMs && needed.endMs <= window.endMs
  return hasRoom && lengthOf(window) <= 2 * lengthOf(windowAround(clip, durationMs))
}

/** How far along the track a moment lies, from 0 to 1. */
export function shareOf(window: TimeRange, ms: number): number {
  return clamp((ms - window.startMs) / lengthOf(window), 0, 1)
}

/** Where a handle lands when dragged by a share of the track: on a tenth of a second, in view. */
export function draggedTo(window: TimeRange, fromMs: number, share: number): number {
  const ms = Math.round((fromMs + share * lengthOf(window)) / 100) * 100
  return clamp(ms, window.startMs, window.endMs)
}

/** The round times at which the track's ruler has a mark. */
export function ticksOf(window: TimeRange): number[] {
  const closestMs = lengthOf(window) / MOST_TICKS
  const stepMs = TICK_SECONDS.map((s) => s * 1000).find((ms) => ms >= closestMs) ?? closestMs
  return numbersBetween(Math.ceil(window.startMs / stepMs) * stepMs, window.endMs + 1, stepMs)
}

function widened(clip: TimeRange, marginMs: number, durationMs: number | null): TimeRange {
  const lastMs = Math.max(durationMs ?? Infinity, clip.endMs)
  return {
    startMs: Math.max(0, Math.floor((clip.startMs - marginMs) / 1000) * 1000),
    endMs: Math.min(lastMs, Math.ceil((clip.endMs + marginMs) / 1000) * 1000)
  }
}
