import type { Change } from './change.ts'

const REMEMBERED = 8

/** A row as the server holds it. */
export interface HeldRow {
  change: Change
  /** The last stamps that came from the future, each with the time that it was taken to mean. */
  pulledBack?: { sent: number; taken: number }[]
}

/**
 * Pulls a change's stamps back from the future, so that one wrong clock cannot freeze a row. A
 * stamp that comes again means what it did the first time, or a repeated push would undo whatever
 * was written in between.
 */
export function pullBack(change: Change, held: HeldRow | undefined, now: number): HeldRow {
  let pulledBack = held?.pulledBack
  // Two edits can fall in one millisecond, and the second must still be the later.
  const latest = Math.max(now, ...stampsOf(held?.change).map(([, stamp]) => stamp + 1))

  for (const [field, sent] of stampsOf(change)) {
    const remembered = pulledBack?.find((earlier) => earlier.sent === sent)
    const taken = remembered?.taken ?? Math.min(sent, latest)
    if (taken === sent) continue
    if (!remembered) pulledBack = [...(pulledBack ?? []), { sent, taken }].slice(-REMEMBERED)
    change = withStamp(change, field, taken)
  }

  // Or the clip would stay at the top of the newest until that day came.
  if ('createdAt' in change.payload && change.payload.createdAt > latest) {
    change = withStamp(change, 'createdAt', change.payload.updatedAt)
  }
  return { change, pulledBack }
}

function withStamp(change: Change, field: string, stamp: number): Change {
  return { ...change, payload: { ...change.payload, [field]: stamp } } as Change
}

function stampsOf(change: Change | undefined): [field: string, stamp: number][] {
  if (!change) return []
  const { payload } = change
  const stamps: [string, number][] = [['updatedAt', payload.updatedAt]]
  if ('noteUpdatedAt' in payload) stamps.push(['noteUpdatedAt', payload.noteUpdatedAt])
  return stamps
}
