import { BEFORE_A_TIME, type ScannedLine } from './timedLine.ts'
import type { TimeInLine } from './timesInLine.ts'

/** Where in its lines a list has its times. "Set off" is by a dash, a bracket or the like. */
export type TimePlace = 'first' | 'last' | 'lastAndSetOff' | 'middle'

const LINES_SAMPLED = 200

/** Verses, scores and times of day look like times, so a list's times must all be in one place. */
export function findTimePlace(lines: ScannedLine[]): TimePlace {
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

/** The line's time, if it has one in that place. */
export function timeAt(place: TimePlace, line: ScannedLine): TimeInLine | undefined {
  if (place === 'middle') return line.times[0]
  if (place !== 'lastAndSetOff') return line[place]
  // In such a list, "Mark 4:39 - 12:00" is a verse and a time, and not a range.
  return line.first === line.last || hasSeparatorBefore(line.last, line.text)
    ? line.last
    : line.last?.endAlone
}

function isLastTimeSetOff(line: ScannedLine): boolean {
  const runsBackwards = (line.last?.endMs ?? Infinity) < (line.last?.startMs ?? 0)
  return runsBackwards || hasSeparatorBefore(line.last, line.text)
}

function hasSeparatorBefore(time: TimeInLine | undefined, text: string): boolean {
  const [separator = ''] = BEFORE_A_TIME.exec(text.slice(0, time?.from)) ?? []
  return separator.replaceAll(' ', '') !== ''
}

function mostlyRise(times: (TimeInLine | undefined)[]): boolean {
  const rises = times.filter(
    (time, index) => (time?.startMs ?? 0) > (times[index - 1]?.startMs ?? Infinity)
  )
  return rises.length >= times.length / 2
}
