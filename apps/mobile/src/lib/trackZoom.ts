import type { TimeRange } from '@cuepin/core'
import { clamp, range as numbersBetween } from 'es-toolkit'

// A zoom is the stretch of a video that the trim track shows.

const MIN_MARGIN_MS = 2000
const MAX_TICKS = 30
const TICK_SECONDS = [0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1800, 3600]

export function lengthOf({ startMs, endMs }: TimeRange): number {
  return endMs - startMs
}

/** The clip in the middle, with room to drag each edge out by half of its length. */
export function zoomAround(clip: TimeRange, durationMs: number | null): TimeRange {
  return widened(clip, Math.max(lengthOf(clip) / 2, MIN_MARGIN_MS), durationMs)
}

/**
 * The track should hold still during small edits, so a zoom is kept until a handle comes near an
 * end of the track, or the clip has become much shorter.
 */
export function zoomStillFits(
  zoom: TimeRange,
  clip: TimeRange,
  durationMs: number | null
): boolean {
  const needed = widened(clip, lengthOf(zoom) / 20, durationMs)
  const hasRoom = zoom.startMs <= needed.startMs && needed.endMs <= zoom.endMs
  const isCloseEnough = lengthOf(zoom) <= 2 * lengthOf(zoomAround(clip, durationMs))
  return hasRoom && isCloseEnough
}

/** How far along the track a time lies, from 0 to 1. */
export function fractionOf(zoom: TimeRange, ms: number): number {
  return clamp((ms - zoom.startMs) / lengthOf(zoom), 0, 1)
}

/** Where a handle lands when dragged by a fraction of the track: on a tenth of a second, in view. */
export function draggedTo(zoom: TimeRange, fromMs: number, fraction: number): number {
  const ms = Math.round((fromMs + fraction * lengthOf(zoom)) / 100) * 100
  return clamp(ms, zoom.startMs, zoom.endMs)
}

/** The round times at which the track's ruler has a mark. */
export function ticksOf(zoom: TimeRange): number[] {
  const minStepMs = lengthOf(zoom) / MAX_TICKS
  const roundStepsMs = TICK_SECONDS.map((seconds) => seconds * 1000)
  const stepMs = roundStepsMs.find((ms) => ms >= minStepMs) ?? minStepMs
  const firstTickMs = Math.ceil(zoom.startMs / stepMs) * stepMs
  return numbersBetween(firstTickMs, zoom.endMs + 1, stepMs)
}

function widened(clip: TimeRange, marginMs: number, durationMs: number | null): TimeRange {
  const lastMs = Math.max(durationMs ?? Infinity, clip.endMs)
  return {
    startMs: Math.max(0, Math.floor((clip.startMs - marginMs) / 1000) * 1000),
    endMs: Math.min(lastMs, Math.ceil((clip.endMs + marginMs) / 1000) * 1000)
  }
}
