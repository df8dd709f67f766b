import { uniq } from 'es-toolkit'
import { clipInLine } from './clipInLine.ts'
import {
  addClip,
  addUnread,
  checkLineCount,
  NO_TIME,
  NOT_YOUTUBE,
  type ClipList,
  type ListedClip,
  type ReadingSteps
} from './clipList.ts'
import type { Line } from './lines.ts'
import { findListLayout } from './listLayout.ts'
import { linesBelow, normalizeLines } from './normalizeLines.ts'
import { isTimed, linkBehind, scanLine, wordsAround, type ScannedLine } from './scanLine.ts'

export const TIME_IN_PROSE =
  'Its time may be a verse or a score. Put it where the other lines have theirs'
export const TIME_OF_DAY = 'Its time looks like a time of day. If it is not, put a dash after it'

/** What can stand beside the link to a list's own video, as against "Watch next". */
const LABEL_OF_OWN_VIDEO = /^(?:(?:full )?video|source|link|url|from)?$/i

/** How a line starts that only refers to another video. */
const CROSS_REFERENCE =
  /^\P{L}*(?:see|also|cf|compare|related|similar|recommended|more (?:on|at|in|about|here)|watch (?:also|next)|check out|siehe|vgl|voir|véase|ver también|veja|vedi|zie|см)(?!\p{L})/iu

type NamedVideo = Pick<ListedClip, 'youtubeVideoId' | 'title'>

/** A clip whose note may go on in the lines below it. */
interface OpenClip {
  clip: ListedClip
  line: ScannedLine
  /** Its own line is a heading, or has no words. */
  hasNoteBelow: boolean
}

/** Reads a description, a comment or a page of notes: lines with a time or a timed link. */
export function* readTimeList(source: Iterable<Line>, list: ClipList): ReadingSteps {
  // Scanning the lines is the first half of the progress, and making clips of them the second.
  const scanned: ScannedLine[] = []
  for (const line of source) {
    scanned.push(scanLine(line))
    checkLineCount(scanned.length)
    yield line.done / 2
  }
  const lines = normalizeLines(scanned)
  yield 0.5
  const layout = findListLayout(lines)

  // The video that a time with no link is in. It is null below a video on another site.
  let video: NamedVideo | null = { youtubeVideoId: onlyVideoNamed(lines) }
  // A pasted description lies between a video's link and its first time, and mentions other videos.
  let isInDescription = false
  let open: OpenClip | undefined

  function closeClip(): void {
    if (open) addClip(list, open.clip, open.line.text)
    open = undefined
  }

  for (const [index, line] of lines.entries()) {
    yield 0.5 + line.done / 2
    const below = linesBelow(lines, index)
    const clip = headsAList(line, below) ? null : clipInLine(line, layout)
    if (!clip && open && continuesNote(line, open)) {
      open.clip.note += `\n${line.text.trim()}`
      continue
    }
    closeClip()

    if (!clip) {
      const named = videoNamedBy(line)
      const isOnlyALink = named !== null && !line.hasWords
      const isAmongWords = named !== null && line.hasWords && !line.headingLevel
      const isOnlyMentioned =
        isAmongWords && (isInDescription || isCrossReference(line, list.clips.at(-1), below))
      if (line.namesVideo || (named && !isOnlyMentioned)) video = named
      else addUnread(list, line.text, whyNoTime(line))
      if (isOnlyALink) isInDescription = true
    } else if (!clip.youtubeVideoId && (!video || linksToAnotherSite(line))) {
      addUnread(list, line.text, NOT_YOUTUBE)
    } else {
      const isOfNamedVideo = !clip.youtubeVideoId || clip.youtubeVideoId === video?.youtubeVideoId
      const hasNoteBelow = clip.note === '' || line.headingLevel !== undefined
      open = { clip: isOfNamedVideo ? { ...clip, ...video } : clip, line, hasNoteBelow }
      isInDescription = false
    }
  }
  closeClip()
}

function whyNoTime({ times, timeOfDay }: ScannedLine): string {
  if (times.length > 0) return TIME_IN_PROSE
  return timeOfDay ? TIME_OF_DAY : NO_TIME
}

function linksToAnotherSite(line: ScannedLine): boolean {
  return line.times.some((time) => linkBehind(time, line)?.videoId === null)
}

/** A text's one video also serves the times above its link. */
function onlyVideoNamed(lines: ScannedLine[]): string | null {
  const links = lines.flatMap((line) => (line.times.length > 0 ? [] : line.links))
  const [videoId, another] = uniq(links.flatMap((link) => link.videoId ?? []))
  if (!videoId || another) return null
  return lines.some(presentsVideo) ? videoId : null
}

function presentsVideo(line: ScannedLine): boolean {
  return videoNamedBy(line) !== null && LABEL_OF_OWN_VIDEO.test(wordsAround(line, line.links))
}

/** A link that was copied partway through a video, and put above a list of its times, is no clip. */
function headsAList(line: ScannedLine, below: ScannedLine[]): boolean {
  if (line.namesVideo) return true
  const next = below.find(isTimed)
  return line.times.length === 0 && next?.links.length === 0 && !line.hasWords
}

/** "See also (link)" between the times of a list. If the times start over, they are that video's. */
function isCrossReference(
  line: ScannedLine,
  clipAbove: ListedClip | undefined,
  below: ScannedLine[]
): boolean {
  if (!clipAbove || !CROSS_REFERENCE.test(line.text)) return false
  const nextTime = below.find(isTimed)?.times[0]
  return !nextTime || nextTime.startMs > clipAbove.startMs
}

function continuesNote(line: ScannedLine, open: OpenClip): boolean {
  const startsAnew = line.headingLevel || line.text.trim() === '' || line.namesVideo
  if (startsAnew || (videoNamedBy(line) && !line.hasWords)) return false
  return open.hasNoteBelow || line.depth > open.line.depth
}

function videoNamedBy(line: ScannedLine): NamedVideo | null {
  const link = line.links.find(({ videoId }) => videoId)
  if (!link) return null
  const title = line.headingLevel && wordsAround(line, [link])
  return title ? { youtubeVideoId: link.videoId, title } : { youtubeVideoId: link.videoId }
}
