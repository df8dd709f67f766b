import {
  AFTER_A_TIME,
  BEFORE_A_TIME,
  HAS_WORDS,
  isTimed,
  linkBehind,
  scanLine,
  timedLinks,
  type ScannedLine
} from './scanLine.ts'
import type { Span, TimeInLine } from './timesInLine.ts'

/** How far down the list's next time is looked for. */
const LINES_AHEAD = 3

export function linesBelow(lines: ScannedLine[], index: number): ScannedLine[] {
  return lines.slice(index + 1, index + 1 + LINES_AHEAD)
}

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
  const [start, end, third] = times
  if (!start || !end) return false
  const isEitherARange = start.endMs !== null || end.endMs !== null
  if (isEitherARange || end.startMs <= start.startMs) return false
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

  return lines.flatMap((line) => (holdsSeveralClips(line) ? splitAtEntries(line) : line))
}

/** A line that holds a whole list, as a line for each entry. Any other line comes back alone. */
function splitAtEntries(line: ScannedLine): ScannedLine[] {
  const { text } = line
  const entries = findEntries(line)
  if (entries.length === 0) return [line]

  const hasWordsFirst = !line.first && HAS_WORDS.test(text.slice(0, entries[0]?.from))
  const areTimesLast = hasWordsFirst && !HAS_WORDS.test(text.slice(entries.at(-1)?.to))
  const cuts = [0, ...entries.map(({ from, to }) => (areTimesLast ? to : from))]
  return cuts.map((cut, index) => {
    const piece = text.slice(cut, cuts[index + 1])
    const separator = areTimesLast ? AFTER_A_TIME : BEFORE_A_TIME
    return scanLine({ ...line, text: piece.replace(separator, '') })
  })
}

/** Where each entry has its timed link, or else its time. Empty if they are too few for a list. */
function findEntries(line: ScannedLine): Span[] {
  const links = timedLinks(line)
  if (links.length > 1) {
    return links.map((link) => {
      const label = line.times.find((time) => linkBehind(time, line) === link)
      return { from: (label ?? link).from, to: link.to }
    })
  }

  const rising = risingTimes(line.times)
  // Two rising times can also be a time and a verse, unless they start from 0:00 or follow a link.
  const isSurelyAList = rising[0]?.startMs === 0 || line.links[0]?.from === 0
  const fewestEntries = isSurelyAList ? 2 : 3
  return rising.length >= fewestEntries ? rising : []
}

/** The times that rise from one to the next. A verse among them breaks the order, and is left out. */
function risingTimes(times: TimeInLine[]): TimeInLine[] {
  const rising: TimeInLine[] = []
  for (const [index, time] of times.entries()) {
    const previousMs = rising.at(-1)?.startMs ?? -1
    const nextMs = times[index + 1]?.startMs ?? Infinity
    const overshoots = nextMs > previousMs && time.startMs > nextMs
    if (time.startMs > previousMs && !overshoots) rising.push(time)
  }
  return rising
}

/** In "2:10 AM radio", 2:10 is a time in the video if it lies between those above and below it. */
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
  const next = linesBelow(lines, index).find(({ first }) => first)
  return next?.first?.startMs ?? -Infinity
}

/**
 * Some lists put each note on the line above its time. Where words and bare times alternate like
 * that to the end, at least twice, each pair is swapped.
 */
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
