import { countOf, formatRange, type RangeEdge, type TimeRange } from '@cuepin/core'

export const PLAY_A_VIDEO_FIRST = 'Play a video in YouTube first'

export const CARD_NOTE_PLACEHOLDER = 'Add a note'

/** "Saved 12:07–12:37". */
export function describeSaved(range: TimeRange): string {
  return `Saved ${formatRange(range)}`
}

/** What a screen reader says for a stepper: "Start 5 seconds earlier". */
export function stepLabel(edge: RangeEdge, seconds: number): string {
  const name = edge === 'startMs' ? 'Start' : 'End'
  return `${name} ${countOf(Math.abs(seconds), 'second')} ${seconds < 0 ? 'earlier' : 'later'}`
}
