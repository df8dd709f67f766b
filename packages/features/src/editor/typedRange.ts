import {
  describeError,
  formatExactTime,
  parseTime,
  rangeProblem,
  type RangeEdge,
  type TimeRange
} from '@cuepin/core'

/** What the start and end fields hold. */
export type RangeTexts = Record<RangeEdge, string>

export interface TypedRange {
  /** Both times if both can be read, even when they make no clip. */
  times: TimeRange | null
  /** The range to save, or null while there is a problem. */
  range: TimeRange | null
  problems: Record<RangeEdge, string | null>
}

export function rangeTexts({ startMs, endMs }: TimeRange): RangeTexts {
  return { startMs: formatExactTime(startMs), endMs: formatExactTime(endMs) }
}

/** `saved` is always accepted: a duration learnt since must not block saving the clip's note. */
export function readRange(
  texts: RangeTexts,
  durationMs: number | null,
  saved?: TimeRange
): TypedRange {
  const start = readTime(texts.startMs)
  const end = readTime(texts.endMs)
  if (start.ms === null || end.ms === null) {
    return { times: null, range: null, problems: { startMs: start.problem, endMs: end.problem } }
  }

  const times = { startMs: start.ms, endMs: end.ms }
  const isSaved = times.startMs === saved?.startMs && times.endMs === saved.endMs
  const problem = isSaved ? null : rangeProblem(times, durationMs)
  return { times, range: problem ? null : times, problems: { startMs: null, endMs: problem } }
}

/** A typed time as Cuepin writes it, such as "2:10" for "130". Any other text stays as it is. */
export function normalizeTime(text: string): string {
  const { ms } = readTime(text)
  return ms === null ? text : formatExactTime(ms)
}

function readTime(text: string): { ms: number | null; problem: string | null } {
  try {
    return { ms: parseTime(text), problem: null }
  } catch (error) {
    return { ms: null, problem: describeError(error) }
  }
}
