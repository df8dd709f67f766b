import { BEFORE_A_TIME, isTimed, type ScannedLine } from './scanLine.ts'
import type { TimeInLine } from './timesInLine.ts'

/** Where in its lines a list has its times. "Set off" is by a dash, a bracket or the like. */
type TimeSlot = 'first' | 'last' | 'lastAndSetOff' | 'middle'

/** What the lines of one list have in common. */
export interface ListLayout {
  timeSlot: TimeSlot
  hasLinkOnEachLine: boolean
}

const LINES_SAMPLED = 200

export function findListLayout(lines: ScannedLine[]): ListLayout {
  const hasVideoLink = ({ links }: ScannedLine): boolean => links.some(({ videoId }) => videoId)
  return {
    timeSlot: findTimeSlot(lines),
    hasLinkOnEachLine: lines.filter(isTimed).every(hasVideoLink)
  }
}

/** Verses, scores and times of day look like times, so a list's times must all be in one slot. */
function findTimeSlot(lines: ScannedLine[]): TimeSlot {
  const timed = lines.filter(({ times }) => times.length > 0).slice(0, LINES_SAMPLED)
  const firstCount = timed.filter(({ first }) => first).length
  const endInTime = timed.filter(({ last }) => last)

  if (endInTime.length > firstCount) {
    if (endInTime.filter(isLastTimeSetOff).length >= endInTime.length / 2) return 'lastAndSetOff'
    // Prose can end in a verse, so times that nothing sets off must also rise.
    if (mostlyRise(endInTime.map(({ last }) => last))) return 'last'
  }
  const earliest = timed.map(({ times }) => times[0])
  const areSetOff = timed.every(({ text, times }) => hasSeparatorBefore(times[0], text))
  const isList = (earliest[0]?.startMs === 0 || areSetOff) && mostlyRise(earliest)
  return isList && firstCount < timed.length / 4 ? 'middle' : 'first'
}

/** The line's time, if it has one where its list has them. */
export function listedTime(line: ScannedLine, { timeSlot }: ListLayout): TimeInLine | undefined {
  const { text, times, first, last } = line
  switch (timeSlot) {
    case 'first':
      return first
    case 'middle':
      return times[0]
    case 'last':
      return last
    case 'lastAndSetOff':
      // In such a list, "Mark 4:39 - 12:00" is a verse and a time, and not a range.
      return first === last || hasSeparatorBefore(last, text) ? last : last?.endAlone
  }
}

function isLastTimeSetOff({ text, last }: ScannedLine): boolean {
  if (!last) return false
  // "Acts 27:14 - 5:00" cannot be a range, so its dash sets the time off.
  const runsBackwards = last.endMs !== null && last.endMs < last.startMs
  return runsBackwards || hasSeparatorBefore(last, text)
}

function hasSeparatorBefore(time: TimeInLine | undefined, text: string): boolean {
  const [separator = ''] = BEFORE_A_TIME.exec(text.slice(0, time?.from)) ?? []
  return separator.replaceAll(' ', '') !== ''
}

function mostlyRise(times: (TimeInLine | undefined)[]): boolean {
  let rises = 0
  for (const [index, time] of times.entries()) {
    const previous = times[index - 1]
    if (time && previous && time.startMs > previous.startMs) rises++
  }
  return rises >= times.length / 2
}
