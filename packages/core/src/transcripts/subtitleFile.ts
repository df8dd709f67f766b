import type { TimeRange } from '../time/range.ts'
import { CLOCK, clockMs, type Cue } from './cues.ts'

const TIMING = new RegExp(String.raw`^(${CLOCK})\s*-->\s*(${CLOCK})`)
const COUNTER = /^\d+$/
const VTT_BLOCK = /^(?:NOTE|STYLE|REGION)(?:\s|$)/

/** YouTube's automatic captions hold each line for 10 ms before they roll it up. */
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
    const newRows = previous && rollsOn(previous, block) ? block.rows.slice(1) : block.rows
    yield { startMs: block.startMs, endMs: block.endMs, text: newRows.join('\n') }
    previous = block
  }
}

/** Whether a block starts with the line that the one before it ended with, only to scroll it. */
function rollsOn(previous: Block, block: Block): boolean {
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
