import type { Times } from './defineTable.ts'
import { latestTime, timeAfter, timeOf } from './parts.ts'
import { describeTable, type Table } from './tables.ts'

/** Quick edits each add a millisecond, which can take a right clock's time just past now. */
const TOLERANCE_MS = 1000
const REMEMBERED = 20

/** A time that came from the future, and the time that it was taken to mean. */
export interface FutureTime {
  sent: number
  taken: number
}

export interface Clamping {
  now: number
  /** The latest time that the server has for the row. */
  storedTime: number
  remembered: FutureTime[]
}

/**
 * Clamps times from the future to now, so that one wrong clock cannot freeze a row, and adds them to
 * `remembered`. One that comes again means what it did the first time, or a repeated push would undo
 * whatever was written in between.
 */
export function clampTimes<Timed extends Times>(
  table: Table,
  sent: Timed,
  { now, storedTime, remembered }: Clamping
): Timed {
  // Two edits can fall in one millisecond, and the second must still be the later.
  const taken = timeAfter(storedTime, now)
  const limit = Math.max(taken, now + TOLERANCE_MS)
  const clamped: Times & { createdAt?: number } = { ...sent }

  for (const part of describeTable(table).parts) {
    const time = timeOf(part, sent)
    let future = remembered.find((earlier) => earlier.sent === time)
    if (!future && time > limit) {
      future = { sent: time, taken }
      remembered.push(future)
      if (remembered.length > REMEMBERED) remembered.shift()
    }
    if (future) clamped[part.timeField] = future.taken
  }

  // Otherwise the clip would stay at the top of the newest until that day came.
  if (clamped.createdAt && clamped.createdAt > limit) clamped.createdAt = now
  clamped.updatedAt = latestTime(table, clamped)
  return clamped as Timed
}
