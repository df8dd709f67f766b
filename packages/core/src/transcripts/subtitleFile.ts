import type { TimeRange } from '../time/range.ts'
import { CLOCK, clockMs, type Cue } from './cues.ts'

/** "00:00:01,000 --> 00:00:04,000". Its groups are the start and the end. */
const TIMING = new RegExp(String.raw`^(${CLOCK})\s*-->\s*(${CLOCK})`)
const COUNTER = /^\d+$/
const VTT_BLOCK = /^(?:NOTE|STYLE|REGION)(?:\s|$)/

/**
 * YouTube's automatic captions scroll. Between two lines, a block of 10 ms holds the earlier one on
 * the screen, and the next block then starts with it again.
 */
const LONGEST_HOLD_MS = 20

interface Block extends TimeRange {
  rows: string[]
}

export function isSubtitleFile(rows: string[]): boolean {
  return rows.some((row) => row.includes('-->') && TIMING.test(row.trim()))
}

/** The cues of an SRT or VTT file. */
export function* subtitleCues(rows: string[]): Generator<Cue> {
  let previous: Block | undefined
  for (const block of blocksOf(rows)) {
    const newRows = previous && repeatsLastLine(previous, block) ? block.rows.slice(1) : block.rows
    yield { startMs: block.startMs, endMs: block.endMs, text: newRows.join('\n') }
    previous = block
  }
}

/** Whether a block starts with the line that the one before it ended with, only to scroll it. */
function repeatsLastLine(previous: Block, block: Block): boolean {
  if (isHold(block)) return true
  return isHold(previous) && previous.rows.at(-1) === block.rows[0]
}

function isHold({ startMs, endMs }: Block): boolean {
  return endMs > startMs && endMs - startMs <= LONGEST_HOLD_MS
}

function* blocksOf(rows: string[]): Generator<Block> {
  const rowAt = (index: number): string => rows[index]?.trim() ?? ''
  let block: Block | undefined
  let isInComment = false

  for (let index = 0; index < rows.length; index++) {
    const row = rowAt(index)
    if (row === '') continue

    const [, start, end] = TIMING.exec(row) ?? []
    if (start && end) {
      if (block) yield block
      block = { startMs: clockMs(start), endMs: clockMs(end), rows: [] }
      isInComment = false
      continue
    }

    const followsGap = rowAt(index - 1) === ''
    if (followsGap && VTT_BLOCK.test(row)) isInComment = true
    const namesNextCue = (followsGap || COUNTER.test(row)) && TIMING.test(rowAt(index + 1))
    if (!isInComment && !namesNextCue) block?.rows.push(row)
  }
  if (block) yield block
}
