import { uniq } from 'es-toolkit'
import {
  addClip,
  addUnread,
  checkLineCount,
  NO_TIME,
  NOT_YOUTUBE,
  type ClipList,
  type ListedClip,
  type Reading
} from './clipList.ts'
import type { Line } from './lines.ts'
import {
  clipInLine,
  linkBehind,
  scanLine,
  timedLinks,
  unflatten,
  wordsAround,
  type ScannedLine
} from './timedLine.ts'
import { findTimePlace, timeAt } from './timePlace.ts'
import type { Span } from './timesInLine.ts'

export const TIME_IN_PROSE =
  'Its time may be a verse or a score. Put it where the other lines have theirs'

type NamedVideo = Pick<ListedClip, 'youtubeVideoId' | 'title'>

/** A clip whose note may go on in the lines below it. */
interface OpenClip {
  clip: ListedClip
  line: ScannedLine
  /** Its own line is a heading, or has no words. */
  hasNoteBelow: boolean
}

/** Reads a description, a comment or a page of notes: lines with a time or a timed link. */
export function* readTimeList(source: Iterable<Line>, list: ClipList): Reading {
  const scanned: ScannedLine[] = []
  for (const line of source) {
    scanned.push(scanLine(line))
    checkLineCount(scanned.length)
    yield line.done / 2
  }
  const lines = withNotesBelow(splitFlattened(scanned))
  yield 0.5
  const place = findTimePlace(lines)
  const linksNameVideos = hasLinkOnEachLine(lines)
  // Null below a video on another site.
  let video: NamedVideo | null = { youtubeVideoId: onlyVideoNamed(lines) }
  let open: OpenClip | undefined

  function closeClip(): void {
    if (open) addClip(list, open.clip, open.line.text)
    open = undefined
  }

  for (const [index, line] of lines.entries()) {
    yield 0.5 + line.done / 2
    const clip = headsAList(line, lines.slice(index + 1, index + 4))
      ? null
      : clipInLine(line, timeAt(place, line), linksNameVideos)
    if (!clip && open && continuesNote(line, open)) {
      open.clip.note += `\n${line.text.trim()}`
      continue
    }
    closeClip()

    if (!clip) {
      const named = videoNamedBy(line)
      if (named || line.namesVideo) video = named
      else addUnread(list, line.text, line.times.length > 0 ? TIME_IN_PROSE : NO_TIME)
    } else if (
      !clip.youtubeVideoId &&
      (!video || line.times.some((time) => isLabelElsewhere(time, line)))
    ) {
      addUnread(list, line.text, NOT_YOUTUBE)
    } else {
      const isOfNamedVideo = !clip.youtubeVideoId || clip.youtubeVideoId === video?.youtubeVideoId
      const hasNoteBelow = clip.note === '' || line.headingLevel !== undefined
      open = { clip: isOfNamedVideo ? { ...clip, ...video } : clip, line, hasNoteBelow }
    }
  }
  closeClip()
}

function isLabelElsewhere(time: Span, line: ScannedLine): boolean {
  return linkBehind(time, line)?.videoId === null
}

function isTimed(line: ScannedLine): boolean {
  return Boolean(line.first ?? line.last) || timedLinks(line).length > 0
}

function hasNoWords(line: ScannedLine): boolean {
  return wordsAround(line, [line.first, ...line.links]) === ''
}

/** Several times in one line of a longer list are a time and verses, so only a lone line is split. */
function splitFlattened(lines: ScannedLine[]): ScannedLine[] {
  const hasOrdinaryLines = lines.some(({ first, times }) => first && times.length === 1)
  return lines.flatMap((line) => {
    const holdsSeveral = timedLinks(line).length > 1 || (line.times.length > 1 && !hasOrdinaryLines)
    return holdsSeveral ? unflatten(line) : line
  })
}

/** Where words and bare times take turns, starting with words, each pair is swapped. */
function withNotesBelow(lines: ScannedLine[]): ScannedLine[] {
  const filled = lines.filter(({ text }) => text.trim() !== '')
  const takeTurns = filled.every((line, index) =>
    index % 2 === 0 ? !isTimed(line) && line.links.length === 0 : isTimed(line) && hasNoWords(line)
  )
  if (!takeTurns || filled.length < 4 || filled.length % 2 === 1) return lines
  return filled.map((line, index) => filled[index % 2 === 0 ? index + 1 : index - 1] ?? line)
}

function hasLinkOnEachLine(lines: ScannedLine[]): boolean {
  return lines.filter(isTimed).every(({ links }) => links.some(({ videoId }) => videoId))
}

/** A text's one video also serves the times above its link. */
function onlyVideoNamed(lines: ScannedLine[]): string | null {
  const links = lines.flatMap((line) => (line.times.length > 0 ? [] : line.links))
  const [videoId, another] = uniq(links.flatMap((link) => link.videoId ?? []))
  return another ? null : (videoId ?? null)
}

/** A link that was copied partway through a video, and put above a list of its times, is no clip. */
function headsAList(line: ScannedLine, below: ScannedLine[]): boolean {
  if (line.namesVideo) return true
  const next = below.find(isTimed)
  return line.times.length === 0 && next?.links.length === 0 && hasNoWords(line)
}

function continuesNote(line: ScannedLine, open: OpenClip): boolean {
  const startsAnew = line.headingLevel || line.text.trim() === '' || line.namesVideo
  if (startsAnew || (videoNamedBy(line) && hasNoWords(line))) return false
  return open.hasNoteBelow || line.depth > open.line.depth
}

function videoNamedBy(line: ScannedLine): NamedVideo | null {
  const link = line.links.find(({ videoId }) => videoId)
  if (!link) return null
  const title = line.headingLevel && wordsAround(line, [link])
  return title ? { youtubeVideoId: link.videoId, title } : { youtubeVideoId: link.videoId }
}
