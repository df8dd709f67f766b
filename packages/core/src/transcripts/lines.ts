import { overlaps, type TimeRange } from '../time/range.ts'

export interface TranscriptLine {
  startMs: number
  text: string
}

/** A line with its end, which is never later than the next line's start. */
export interface TimedLine extends TranscriptLine, TimeRange {}

// A transcript gives no ends, so a line before a silence lasts as long as a slow speaker would need.
const SLOW_MS_PER_CHARACTER = 200
const SHORTEST_LAST_LINE_MS = 5000

// These scripts put no space between words, and one there would hide a phrase from search.
const UNSPACED = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}]`
const BREAK_WITHOUT_SPACE = new RegExp(`(?<=${UNSPACED})\n(?=${UNSPACED})`, 'gu')

export function asRunningText(pieces: string[]): string {
  return pieces.join('\n').replace(BREAK_WITHOUT_SPACE, '').replaceAll('\n', ' ')
}

/** Sorts lines, and joins those that start together, since no range could tell them apart. */
export function inSpokenOrder(lines: TranscriptLine[]): TranscriptLine[] {
  const ordered: TranscriptLine[] = []
  for (const { startMs, text } of [...lines].sort((a, b) => a.startMs - b.startMs)) {
    const previous = ordered.at(-1)
    if (previous?.startMs === startMs) previous.text = asRunningText([previous.text, text])
    else ordered.push({ startMs, text })
  }
  return ordered
}

/** Takes lines in spoken order. */
export function withEnds(lines: TranscriptLine[]): TimedLine[] {
  return lines.map(({ startMs, text }, index) => {
    const longestMs = Math.max(text.length * SLOW_MS_PER_CHARACTER, SHORTEST_LAST_LINE_MS)
    const nextStartMs = lines[index + 1]?.startMs ?? Infinity
    return { startMs, endMs: Math.min(startMs + longestMs, nextStartMs), text }
  })
}

/** Every line that is at least partly in the range. */
export function linesInRange(lines: TimedLine[], range: TimeRange): TimedLine[] {
  return lines.filter((line) => overlaps(line, range))
}

export function wordsInRange(lines: TimedLine[], range: TimeRange): string {
  return asRunningText(linesInRange(lines, range).map(({ text }) => text))
}
