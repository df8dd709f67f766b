import { formatRange, MIN_CLIP_MS, type TimedLine, type TimeRange } from '@cuepin/core'
import { useState } from 'react'

export interface LineSelection {
  /** Whether a tap on a line selects it. */
  isActive: boolean
  /** From the first selected line to the last, or null until one is selected. */
  range: TimeRange | null
  /** The range, or what to do to get one. */
  label: string
  hint: string | null
  start: () => void
  /** The first line given is one end of the range, and each later one moves the other end. */
  select: (line: TimedLine) => void
  clear: () => void
}

export function useLineSelection(durationMs: number | null): LineSelection {
  const [ends, setEnds] = useState<TimedLine[] | null>(null)
  const [first, second] = ends ?? []
  const range = first ? rangeOfLines(first, second ?? first, durationMs) : null

  return {
    isActive: ends !== null,
    range,
    label: range ? formatRange(range) : 'Choose the first line',
    hint: first && !second ? 'Now choose the last line' : null,
    start: () => setEnds([]),
    select: (line) => setEnds(first ? [first, line] : [line]),
    clear: () => setEnds(null)
  }
}

/** A last caption can outlast its video, and one line can be shorter than the shortest clip. */
function rangeOfLines(one: TimedLine, other: TimedLine, durationMs: number | null): TimeRange {
  const firstMs = Math.min(one.startMs, other.startMs)
  const lastMs = Math.max(one.endMs, other.endMs, firstMs + MIN_CLIP_MS)
  const endMs = Math.min(lastMs, durationMs ?? Infinity)
  return { startMs: Math.min(firstMs, endMs - MIN_CLIP_MS), endMs }
}
