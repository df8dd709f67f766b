import { linesInRange, MIN_CLIP_MS, type TimedLine, type TimeRange } from '@cuepin/core'

export interface EdgeLine extends TimedLine {
  /** 'cut' is a line that the clip starts or ends in the middle of. */
  state: 'outside' | 'cut' | 'inside'
  /** The clip's range after a tap, or null if leaving the line out would leave no clip. */
  toggled: TimeRange | null
}

export interface EdgeLines {
  /** The line before the clip, and its first line. */
  atStart: EdgeLine[]
  /** How many of the clip's lines lie between its first and its last. */
  betweenCount: number
  /** Its last line, and the line after it. */
  atEnd: EdgeLine[]
}

/** The lines at a clip's edges. A tap takes a line in whole, or leaves a whole one out. */
export function edgeLines(
  transcript: TimedLine[],
  range: TimeRange,
  durationMs: number | null
): EdgeLines {
  const { startMs, endMs } = range
  const lines = withinVideo(transcript, durationMs ?? Infinity)
  const linesInClip = linesInRange(lines, range)
  const before = lines.findLast((line) => line.endMs <= startMs)
  const after = lines.find((line) => line.startMs >= endMs)
  const [first, second] = linesInClip
  // A clip's only line is shown once, as its first.
  const [nextToLast, last] = linesInClip.length > 1 ? linesInClip.slice(-2) : []

  function rangeWith(line: TimedLine): TimeRange {
    return { startMs: Math.min(startMs, line.startMs), endMs: Math.max(endMs, line.endMs) }
  }

  function lineInClip(line: TimedLine, rangeWithout: TimeRange | undefined): EdgeLine {
    const isCut = line.startMs < startMs || line.endMs > endMs
    if (isCut) return { ...line, state: 'cut', toggled: rangeWith(line) }
    const leavesAClip = rangeWithout && rangeWithout.endMs - rangeWithout.startMs >= MIN_CLIP_MS
    return { ...line, state: 'inside', toggled: leavesAClip ? rangeWithout : null }
  }

  const atStart: EdgeLine[] = []
  const atEnd: EdgeLine[] = []
  if (before) atStart.push({ ...before, state: 'outside', toggled: rangeWith(before) })
  if (first) atStart.push(lineInClip(first, second && { startMs: second.startMs, endMs }))
  if (last) atEnd.push(lineInClip(last, nextToLast && { startMs, endMs: nextToLast.endMs }))
  if (after) atEnd.push({ ...after, state: 'outside', toggled: rangeWith(after) })
  return { atStart, betweenCount: Math.max(0, linesInClip.length - 2), atEnd }
}

/** A last caption can end after its video does. A clip may not, so the lines are cut to fit. */
function withinVideo(lines: TimedLine[], durationMs: number): TimedLine[] {
  return lines
    .filter((line) => line.startMs < durationMs)
    .map((line) => ({ ...line, endMs: Math.min(line.endMs, durationMs) }))
}
