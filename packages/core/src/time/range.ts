import type { Settings } from '../model/settings.ts'
import { formatExactTime, formatTime } from './formatTime.ts'

export const MIN_CLIP_MS = 1000

export interface TimeRange {
  startMs: number
  endMs: number
}

export type RangeEdge = keyof TimeRange

export interface MovedRange {
  range: TimeRange
  /** Why the edge stopped short of where it was sent, if it did. */
  notice: string | null
}

/** "12:04–13:30". */
export function formatRange({ startMs, endMs }: TimeRange): string {
  return `${formatTime(startMs)}–${formatTime(endMs)}`
}

export function overlaps(one: TimeRange, other: TimeRange): boolean {
  return one.startMs < other.endMs && one.endMs > other.startMs
}

/** Players report zero or less for a live stream, whose duration is unknown. */
export function knownDuration(reportedMs: number | null): number | null {
  const isKnown = reportedMs !== null && Number.isFinite(reportedMs) && reportedMs >= MIN_CLIP_MS
  return isKnown ? Math.round(reportedMs) : null
}

/** A range of the given length, cut to fit the video but never below the shortest clip. */
export function rangeFrom(
  startMs: number,
  lengthSec: number,
  durationMs: number | null
): TimeRange {
  const endMs = Math.min(startMs + lengthSec * 1000, knownDuration(durationMs) ?? Infinity)
  return { startMs: Math.min(startMs, endMs - MIN_CLIP_MS), endMs }
}

/** The range for a tap at `positionMs`. */
export function captureRange(
  { positionMs, durationMs }: { positionMs: number; durationMs: number | null },
  { preRollSec, defaultLengthSec }: Pick<Settings, 'preRollSec' | 'defaultLengthSec'>
): TimeRange {
  const startMs = Math.max(0, Math.round(positionMs) - preRollSec * 1000)
  return rangeFrom(startMs, defaultLengthSec, durationMs)
}

/** Moves one edge as far towards `toMs` as it may go: for steppers and handles, which clamp. */
export function moveEdge(
  { startMs, endMs }: TimeRange,
  edge: RangeEdge,
  toMs: number,
  durationMs: number | null
): MovedRange {
  const stopAt = (ms: number, notice: string | null): MovedRange => ({
    range: { startMs, endMs, [edge]: Math.round(ms) },
    notice
  })

  if (edge === 'startMs') {
    const latest = endMs - MIN_CLIP_MS
    if (toMs < 0) return stopAt(0, 'That is the start of the video')
    if (toMs > latest) return stopAt(latest, 'The start stays 1 s before the end')
  } else {
    const earliest = startMs + MIN_CLIP_MS
    const latest = Math.max(earliest, durationMs ?? Infinity)
    if (toMs < earliest) return stopAt(earliest, 'The end stays 1 s after the start')
    if (toMs > latest) return stopAt(latest, 'That is the end of the video')
  }
  return stopAt(toMs, null)
}

/** Why a typed range cannot be saved, or null if it can. */
export function rangeProblem(
  { startMs, endMs }: TimeRange,
  durationMs: number | null
): string | null {
  if (endMs <= startMs) return 'The end must be after the start'
  if (endMs - startMs < MIN_CLIP_MS) return 'A clip lasts at least 1 second'
  if (durationMs !== null && endMs > durationMs) {
    return `The video ends at ${formatExactTime(durationMs)}`
  }
  return null
}
