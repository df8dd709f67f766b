import type { ListedClip } from './clipList.ts'
import { listedTime, type ListLayout } from './listLayout.ts'
import { HAS_WORDS, timedLinks, wordsAround, type ScannedLine } from './scanLine.ts'
import type { LinkInLine, TimeInLine } from './timesInLine.ts'

/** What Copy citation and Share write: the title, perhaps a channel, the range and a timed link. */
const CITATION =
  /^(.{1,500}?)(?: – ((?:(?! – ).){1,200}))? – [\d:]+–[\d:]+ – https:\/\/youtu\.be\/\S+$/

/** A label is a written time that stands for a link's. It may be rounded, or set a little later. */
const LABEL_SLACK_MS = 10_000

/** The clip that a line states, if it does. */
export function clipInLine(line: ScannedLine, layout: ListLayout): ListedClip | null {
  const { text, times } = line
  // Square brackets make a time out of what could be a verse, wherever it stands.
  const bracketed = times.find(({ from, to }) => text[from - 1] === '[' && text[to] === ']')
  const time = listedTime(line, layout) ?? bracketed

  // A link after the note's words is part of the note, such as a video that the speaker recommends.
  const isOfTheClip = (link: LinkInLine): boolean =>
    !time || layout.hasLinkOnEachLine || !HAS_WORDS.test(text.slice(time.to, link.from))

  const timedLink = timedLinks(line).find(isOfTheClip)
  if (timedLink) return clipAtLink(line, timedLink, time)
  if (!time) return null

  const link = line.links.find((candidate) => candidate.videoId && isOfTheClip(candidate))
  return {
    youtubeVideoId: link?.videoId ?? null,
    startMs: time.startMs,
    endMs: time.endMs,
    note: wordsAround(line, [time, link])
  }
}

function clipAtLink(line: ScannedLine, link: LinkInLine, statedTime?: TimeInLine): ListedClip {
  const linkMs = link.startMs ?? 0
  const label = line.times.find(({ startMs }) => Math.abs(startMs - linkMs) < LABEL_SLACK_MS)
  const leadingTime = statedTime === line.first ? statedTime : undefined

  let startMs = linkMs
  if (label) {
    // A link has only whole seconds, so a label in that same second is the more exact.
    if (Math.floor(label.startMs / 1000) * 1000 === linkMs) startMs = label.startMs
  } else if (leadingTime) {
    // A link's time that is far from the written one is only where the video was when it was copied.
    startMs = leadingTime.startMs
  }

  const time = label ?? leadingTime
  const clip = { youtubeVideoId: link.videoId, startMs, endMs: link.endMs ?? time?.endMs ?? null }
  const [, title, channel] = CITATION.exec(line.text) ?? []
  if (title) return { ...clip, note: '', title, channel }
  return { ...clip, note: wordsAround(line, [time, link]) }
}
