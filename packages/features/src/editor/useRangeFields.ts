import { formatExactTime, moveEdge, type RangeEdge, type TimeRange } from '@cuepin/core'
import { clamp } from 'es-toolkit'
import { useState } from 'react'
import { normalizeTime, readRange, type RangeTexts, type TypedRange } from './typedRange.ts'

export const RANGE_EDGES = [
  { edge: 'startMs', label: 'Start' },
  { edge: 'endMs', label: 'End' }
] as const

interface RangeFieldsOptions {
  texts: RangeTexts
  onChange: (edge: RangeEdge, text: string) => void
  durationMs: number | null
  /** The stored range, when a clip is being edited. */
  saved?: TimeRange
}

export interface RangeFields extends TypedRange {
  texts: RangeTexts
  /** Why the last move stopped short, if it did. */
  notice: string | null
  /** Takes the text as typed. One that makes no clip shows in `problems`. */
  type: (edge: RangeEdge, text: string) => void
  /** For when a field loses the focus. It then shows how its text was read. */
  finishTyping: (edge: RangeEdge) => void
  set: (range: TimeRange) => void
  /** Takes a player's position. It is not clamped, so a later passage can be marked start first. */
  setToPosition: (edge: RangeEdge, positionMs: number) => void
  /** For steppers and handles, which clamp. Gives where the edge stopped, or null without `times`. */
  move: (edge: RangeEdge, toMs: number) => number | null
}

/** The behaviour of a start and an end field. The caller holds their texts. */
export function useRangeFields({
  texts,
  onChange,
  durationMs,
  saved
}: RangeFieldsOptions): RangeFields {
  const [notice, setNotice] = useState<string | null>(null)
  const typed = readRange(texts, durationMs, saved)

  return {
    ...typed,
    texts,
    notice,
    type: (edge, text) => {
      setNotice(null)
      onChange(edge, text)
    },
    finishTyping: (edge) => {
      const normalized = normalizeTime(texts[edge])
      if (normalized !== texts[edge]) onChange(edge, normalized)
    },
    set: (range) => {
      setNotice(null)
      for (const { edge } of RANGE_EDGES) onChange(edge, formatExactTime(range[edge]))
    },
    setToPosition: (edge, positionMs) => {
      const wholeTenthsMs = positionMs - (positionMs % 100)
      setNotice(null)
      onChange(edge, formatExactTime(wholeTenthsMs))
    },
    move: (edge, toMs) => {
      if (!typed.times) return null
      const fromMs = typed.times[edge]
      const moved = moveEdge(typed.times, edge, toMs, durationMs)
      // Typed times may already cross. Even then an edge never goes the wrong way, or below zero.
      const stoppedMs =
        toMs > fromMs ? Math.max(moved.range[edge], fromMs) : clamp(moved.range[edge], 0, fromMs)
      setNotice(moved.notice)
      onChange(edge, formatExactTime(stoppedMs))
      return stoppedMs
    }
  }
}
