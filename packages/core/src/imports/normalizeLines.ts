import { isTimed, timedLinks, unflatten, type ScannedLine } from './timedLine.ts'

/** How far down the list's next time is looked for. */
const LINES_AHEAD = 3

/**
 * Settles what one line leaves open by looking at the others. Afterwards each clip has a line of its
 * own, with its note on that line or below it.
 */
export function normalizeLines(lines: ScannedLine[]): ScannedLine[] {
  const withRanges = joinStartsAndEnds(lines)
  const oneClipALine = splitFlattened(withRanges)
  return moveNotesBelowTimes(acceptTimesThatFit(oneClipALine))
}

/** "1:00 2:00 Words" is a range if most lines are like it. Otherwise 2:00 starts the note. */
function joinStartsAndEnds(lines: ScannedLine[]): ScannedLine[] {
  const timed = lines.filter(({ times }) => times.length > 0)
  const paired = timed.filter(hasStartAndEnd)
  // After words, the first of two times can be a verse, as in "Mark 4:39 12:00". No verse is 0:00.
  const couldBeVerses = !paired[0]?.first && paired[0]?.times[0]?.startMs !== 0
  if (paired.length <= timed.length / 2 || couldBeVerses) return lines
  return lines.map((line) => (hasStartAndEnd(line) ? withRange(line) : line))
}

/** Two rising times stand side by side. Three in a row are three moments. */
function hasStartAndEnd({ text, times }: ScannedLine): boolean {
  if (times.length < 2) return false
  const [start, end, third] = times
  if (start?.endMs !== null || end?.endMs !== null || end.startMs <= start.startMs) return false
  const isThirdBeside = third !== undefined && text.slice(end.to, third.from).trim() === ''
  return text.slice(start.to, end.from).trim() === '' && !isThirdBeside
}

function withRange(line: ScannedLine): ScannedLine {
  const [start, end, ...others] = line.times
  if (!start || !end) return line
  const range = { ...start, to: end.to, endMs: end.startMs, endAlone: end }
  return {
    ...line,
    times: [range, ...others],
    first: line.first && range,
    last: line.last === end ? range : line.last
  }
}

/** Splits a list that has lost its line breaks. In an ordinary list, a later time is a verse. */
function splitFlattened(lines: ScannedLine[]): ScannedLine[] {
  const timed = lines.filter(({ first, last }) => first ?? last)
  const isOrdinaryList = timed.some(({ first, times }) => first && times.length === 1)

  function holdsSeveralClips(line: ScannedLine): boolean {
    if (timedLinks(line).length > 1) return true
    if (isOrdinaryList) return false
    // Every line of a list can have a second time, as in "0:00 First song (3:45)".
    const isWholeList = timed.length <= 1 || line.links.length > 0
    return line.times.length >= (isWholeList ? 2 : 3)
  }

  return lines.flatMap((line) => (holdsSeveralClips(line) ? unflatten(line) : line))
}

/** "2:10 AM radio" has no time of day if 2:10 lies between the times above and below it. */
function acceptTimesThatFit(lines: ScannedLine[]): ScannedLine[] {
  const accepted: ScannedLine[] = []
  let aboveMs = Infinity
  for (const [index, line] of lines.entries()) {
    const time = line.first ? undefined : line.timeOfDay
    const fits = time && aboveMs < time.startMs && time.startMs < nextStartMs(lines, index)
    accepted.push(fits ? { ...line, times: [time, ...line.times], first: time } : line)
    aboveMs = line.first?.startMs ?? aboveMs
  }
  return accepted
}

function nextStartMs(lines: ScannedLine[], index: number): number {
  const below = lines.slice(index + 1, index + 1 + LINES_AHEAD)
  return below.find(({ first }) => first)?.first?.startMs ?? -Infinity
}

/** Where words and bare times alternate to the end, starting with words, each pair is swapped. */
function moveNotesBelowTimes(lines: ScannedLine[]): ScannedLine[] {
  const filled = lines.filter(({ text }) => text.trim() !== '')
  const start = filled.findIndex(isTimed) - 1
  if (start < 0 || filled.length - start < 4) return lines

  const swapped = filled.slice(0, start)
  for (let index = start; index < filled.length; index += 2) {
    const [note, time] = [filled[index], filled[index + 1]]
    const isNote = note && !isTimed(note) && note.links.length === 0
    const isBareTime = time && isTimed(time) && !time.hasWords
    // A heading above notes that are no headings is the list's title.
    const isLikeFirstNote = note?.headingLevel === filled[start]?.headingLevel
    if (!isNote || !isBareTime || !isLikeFirstNote) return lines
    swapped.push(time, note)
  }
  return swapped
}
