import { captureRange, formatRange, formatTime, type Settings } from '@cuepin/core'

const EXAMPLE = { positionMs: 730_000, durationMs: null }

export interface CaptureExample {
  text: string
  missesMoment: boolean
}

/** Shows what the clip length and the pre-roll come to together. */
export function captureExample(settings: Settings): CaptureExample {
  const range = captureRange(EXAMPLE, settings)
  const kept = `A capture at ${formatTime(EXAMPLE.positionMs)} keeps ${formatRange(range)}`
  const missesMoment = range.endMs <= EXAMPLE.positionMs
  const text = missesMoment
    ? `${kept}, and misses that moment. Make clips longer than the pre-roll.`
    : `${kept}.`
  return { text, missesMoment }
}
