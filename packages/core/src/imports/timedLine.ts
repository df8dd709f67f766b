import { partition } from 'es-toolkit'
import type { ListedClip } from './clipList.ts'
import type { Line } from './lines.ts'
import {
  findLinks,
  findTimes,
  risingTimes,
  withoutLinks,
  type LinkInLine,
  type Span,
  type TimeInLine
} from './timesInLine.ts'

export interface ScannedLine extends Line {
  links: LinkInLine[]
  times: TimeInLine[]
  /** The time that has no word before it. */
  first: TimeInLine | undefined
  /** The time that has no word after it. */
  last: TimeInLine | undefined
  /** A start such as "7:30 pm", which is not among `times`. */
  timeOfDay: TimeInLine | undefined
  /** It holds more than links and a first time. */
  hasWords: boolean
}

/** YouTube puts these around a time. The joiners stay, because emoji and Persian need them. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Bullets, numbers, emoji and brackets, then a task's tick, "at", or a word for "from". */
const BEFORE_A_FIRST_TIME =
  /^\P{L}{0,40}(?:(?:x\]|at|from|von|van|de|da|desde|od|от|с|من) \P{L}{0,3})?$/iu
const AFTER_A_LAST_TIME = /^[^\p{L}\p{N}]*$/u
const STATES_A_LENGTH =
  /^\P{L}{0,4}(?:total |video )?(?:duration|length|run(?:ning)? ?time|total)\P{L}{1,20}$/iu

// "-3 dB" keeps its sign, and "Scales - left hand" its dash.
const AFTER_A_TIME = /^[\])）】」]?(?:[.,;](?!\.))?\s*(?:[–—―:：|｜•·>→►➤=~]+|-+(?![\d-])>?)?/
export const BEFORE_A_TIME = /(?: \/|[-–—―:：|｜•·→@,\t]|\.{2,40}|…)?\s{0,8}[[(（【「]?$/
const BULLET = /^\s*(?:[-*•]|\d{1,3}[.)])\s+/
const ONLY_SEPARATORS = /^[\s()[\]|.,:;–—-]*$/
const HAS_WORDS = /[\p{L}\p{N}\p{So}]/u

/** What Copy citation and Share write: the title, perhaps a channel, the range and a timed link. */
const CITATION =
  /^(.{1,500}?)(?: – ((?:(?! – ).){1,200}))? – [\d:]+–[\d:]+ – https:\/\/youtu\.be\/\S+$/

/** A label may be rounded, or set a little after its link's moment. */
const LABEL_SLACK_MS = 10_000

export function scanLine(line: Line): ScannedLine {
  const text = line.text.replace(INVISIBLE_MARKS, '')
  const links = findLinks(text)
  const found = STATES_A_LENGTH.test(text) ? [] : findTimes(text, links)
  const [timesOfDay, times] = partition(found, (time) => Boolean(time.looksLikeTimeOfDay))
  const first = timeAtStart(text, times)
  const last = timeAtEnd(text, times)
  return {
    ...line,
    text,
    links,
    times,
    first,
    last,
    timeOfDay: timeAtStart(text, timesOfDay),
    hasWords: wordsAround({ text, first, last }, [first, ...links]) !== ''
  }
}

function timeAtStart(text: string, [time]: TimeInLine[]): TimeInLine | undefined {
  return time && BEFORE_A_FIRST_TIME.test(withoutLinks(text.slice(0, time.from))) ? time : undefined
}

function timeAtEnd(text: string, times: TimeInLine[]): TimeInLine | undefined {
  const time = times.at(-1)
  return time && AFTER_A_LAST_TIME.test(withoutLinks(text.slice(time.to))) ? time : undefined
}

export function isTimed(line: ScannedLine): boolean {
  return Boolean(line.first ?? line.last) || timedLinks(line).length > 0
}

export function timedLinks({ links }: ScannedLine): LinkInLine[] {
  return links.filter(({ videoId, startMs }) => videoId !== null && startMs !== null)
}

/** The link of a Markdown label such as `[1:20](address)`. */
export function linkBehind(time: Span, { text, links }: ScannedLine): LinkInLine | undefined {
  return links.find(({ from }) => from > time.to && from <= time.to + 2 && text[from] === '(')
}

/** A line that holds a whole list, as a line for each entry. Any other line comes back alone. */
export function unflatten(line: ScannedLine): ScannedLine[] {
  const { text, times } = line
  const linked = timedLinks(line).map((link): Span => {
    const label = times.find((time) => linkBehind(time, line) === link)
    return { from: (label ?? link).from, to: link.to }
  })
  const rising = risingTimes(times)
  // Two rising times can also be a time and a verse, unless they start from 0:00 or follow a link.
  const isSurelyAList = rising[0]?.startMs === 0 || line.links[0]?.from === 0
  const entries = linked.length > 1 ? linked : rising
  if (entries.length < (isSurelyAList || linked.length > 1 ? 2 : 3)) return [line]

  const hasWordsFirst = !line.first && HAS_WORDS.test(text.slice(0, entries[0]?.from))
  const areTimesLast = hasWordsFirst && !HAS_WORDS.test(text.slice(entries.at(-1)?.to))
  const cuts = [0, ...entries.map(({ from, to }) => (areTimesLast ? to : from))]
  return cuts.map((cut, index) => {
    const piece = text.slice(cut, cuts[index + 1])
    const tidied = areTimesLast ? piece.replace(AFTER_A_TIME, '') : piece.replace(BEFORE_A_TIME, '')
    return scanLine({ ...line, text: tidied })
  })
}

/** The clip that a line states, if it does. `linksNameVideos` is for a list with a link on each line. */
export function clipInLine(
  line: ScannedLine,
  timeInPlace: TimeInLine | undefined,
  linksNameVideos: boolean
): ListedClip | null {
  const { text, times } = line
  // Square brackets make a time out of what could be a verse, wherever it stands.
  const bracketed = times.find(({ from, to }) => text[from - 1] === '[' && text[to] === ']')
  const time = timeInPlace ?? bracketed

  // Any other link is part of the note, such as a video that the speaker recommends.
  const isOwn = (link: LinkInLine): boolean =>
    !time || linksNameVideos || !HAS_WORDS.test(text.slice(time.to, link.from))

  const timedLink = timedLinks(line).find(isOwn)
  if (timedLink) return clipAtLink(line, timedLink, time)
  if (!time) return null

  const link = line.links.find((candidate) => candidate.videoId && isOwn(candidate))
  const { startMs, endMs } = time
  return {
    youtubeVideoId: link?.videoId ?? null,
    startMs,
    endMs,
    note: wordsAround(line, [time, link])
  }
}

function clipAtLink(line: ScannedLine, link: LinkInLine, statedTime?: TimeInLine): ListedClip {
  const linkMs = link.startMs ?? 0
  const label = line.times.find(({ startMs }) => Math.abs(startMs - linkMs) < LABEL_SLACK_MS)
  const time = label ?? (statedTime === line.first ? statedTime : undefined)
  // The written time wins in two cases: it is the link's own second with a fraction, or it is far
  // from the link's time, which is then only where the video stood when the link was copied.
  const isLinkExact = !time || (label && Math.floor(label.startMs / 1000) * 1000 !== linkMs)
  const clip = {
    youtubeVideoId: link.videoId,
    startMs: isLinkExact ? linkMs : time.startMs,
    endMs: link.endMs ?? time?.endMs ?? null
  }

  const [, title, channel] = CITATION.exec(line.text) ?? []
  return title
    ? { ...clip, note: '', title, channel }
    : { ...clip, note: wordsAround(line, [time, link]) }
}

/** The line without these spans, and without the bullet and the separators that went with them. */
export function wordsAround(
  { text, first, last }: Pick<ScannedLine, 'text' | 'first' | 'last'>,
  spans: (Span | undefined)[]
): string {
  const inOrder = spans.filter((span) => span !== undefined).sort((a, b) => a.from - b.from)
  const pieces: string[] = []
  let position = 0
  for (const span of [...inOrder, undefined]) {
    let piece = text.slice(position, span?.from)
    piece = piece.replace(position === 0 ? BULLET : AFTER_A_TIME, '')
    if (span) piece = piece.replace(BEFORE_A_TIME, '')
    // What comes before a first time is a bullet, unless it is all that the line has, as in "1999 7:10".
    const isOnlyALeadIn = span && span === first && !(span === last && /\d/.test(piece))
    if (!ONLY_SEPARATORS.test(piece) && !isOnlyALeadIn) pieces.push(piece.trim())
    position = span?.to ?? position
  }
  return pieces.join(' ')
}
