import type { TimeRange } from '@cuepin/core'
import { isEqual } from 'es-toolkit'
import { findProgressBar } from './youtubePage'

/** Gives a function that draws clips on the progress bar, or none while the duration is unknown. */
export function createMarks(): (ranges: TimeRange[], durationMs: number | null) => void {
  const layer = Object.assign(document.createElement('div'), { className: 'cuepin-marks' })
  let drawn = {}

  return (ranges, durationMs) => {
    const bar = findProgressBar()
    if (layer.parentElement !== bar) bar?.append(layer)
    if (isEqual(drawn, { ranges, durationMs })) return

    drawn = { ranges, durationMs }
    layer.replaceChildren(...(durationMs ? ranges.map((range) => markOf(range, durationMs)) : []))
  }
}

function markOf({ startMs, endMs }: TimeRange, durationMs: number): HTMLElement {
  const mark = Object.assign(document.createElement('div'), { className: 'cuepin-mark' })
  mark.style.left = `${(100 * startMs) / durationMs}%`
  mark.style.width = `${(100 * (endMs - startMs)) / durationMs}%`
  return mark
}
