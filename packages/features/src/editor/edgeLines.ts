import { linesInRange, MIN_CLIP_MS, type TimedLine, type TimeRange } from '@cuepin/core'

export interface EdgeLine extends TimedLine {
  /** 'cut' is a line that the clip starts or ends in the middle of. */
  state: 'outside' | 'cut' | 'inside'
  /** The clip's range after a tap, or null for a line that the clip cannot do without. */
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
  const held = linesInRange(lines, range)
  const before = lines.findLast((line) => line.endMs <= startMs)
  const after = lines.find((line) => line.startMs >= endMs)
  const [first, second] = held
  // A clip's only line is shown once, as its first.
  const [nextToLast, last] = held.length > 1 ? held.slice(-2) : []

  function takenIn(line: TimedLine): TimeRange {
    return { startMs: Math.min(startMs, line.startMs), endMs: Math.max(endMs, line.endMs) }
  }

  function heldLine(line: TimedLine, leftOut: TimeRange | undefined): EdgeLine {
    const isCut = line.startMs < startMs || line.endMs > endMs
    if (isCut) return { ...line, state: 'cut', toggled: takenIn(line) }
    const leavesAClip = leftOut && leftOut.endMs - leftOut.startMs >= MIN_CLIP_MS
    return { ...line, state: 'inside', toggled: leavesAClip ? leftOut : null }
  }

  const atStart: EdgeLine[] = []
  const atEnd: EdgeLine[] = []
  if (before) atStart.push({ ...before, state: 'outside', toggled: takenIn(before) })
  if (first) atStart.push(heldLine(first, second && { startMs: second.startMs, endMs }))
  if (last) atEnd.push(heldLine(last, nextToLast && { startMs, endMs: nextToLast.endMs }))
  if (after) atEnd.push({ ...after, state: 'outside', toggled: takenIn(after) })
  return { atStart, betweenCount: Math.max(0, held.length - 2), atEnd }
}

/** A last caption can outlast its video, and a clip cannot. */
function withinVideo(lines: TimedLine[], durationMs: number): TimedLine[] {
  return lines
    .filter((line) => line.startMs < durationMs)
    .map((line) => ({ ...line, endMs: Math.min(line.endMs, durationMs) }))
}
