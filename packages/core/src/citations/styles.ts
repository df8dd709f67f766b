import { watchLink } from '../links/youtubeLinks.ts'
import { videoTitle } from '../model/video.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { formatPaddedTime, formatTime } from '../time/formatTime.ts'
import { formatRange, type TimeRange } from '../time/range.ts'
import { formatUploadDate } from '../time/uploadDate.ts'

/** Text in which some runs are italic, as citation styles want. */
export type StyledText = { text: string; isItalic?: boolean }[]

export interface Style {
  /** The video's entry in a reference list. */
  reference: (video: ShownVideo) => StyledText
  /** What goes in the text or a footnote to point at one range of the video. */
  inText: (video: ShownVideo, range: TimeRange) => string
  /** Words with their `inText`. Without it, they are in quotation marks on one line with it. */
  quote?: (words: string, inText: string) => string
  /** What a list is sorted by, first to last. Without it, the entry's own words. */
  sortedBy?: (video: ShownVideo) => string[]
}

export const apa: Style = {
  reference: (video) => {
    const date = `(${uploadDate(video, 'y, MMMM d') ?? 'n.d.'}).`
    const title = { text: videoTitle(video), isItalic: true }
    const source = join(' ', 'YouTube.', link(video))
    // With no author, the title takes the author's place.
    return video.channel
      ? [
          { text: `${punctuate(video.channel, '.')} ${date} ` },
          title,
          { text: ` [Video]. ${source}` }
        ]
      : [title, { text: ` [Video]. ${date} ${source}` }]
  },
  inText: (video, { startMs }) => {
    const author = video.channel || videoTitle(video)
    return `(${author}, ${uploadDate(video, 'y') ?? 'n.d.'}, ${formatTime(startMs)})`
  },
  // One channel's videos go by date, with the undated ones first.
  sortedBy: (video) => [
    video.channel || videoTitle(video),
    video.uploadedOn ?? '',
    videoTitle(video)
  ]
}

export const mla: Style = {
  reference: (video) => {
    const uploader = video.channel && `uploaded by ${video.channel}`
    const date = uploadDate(video, 'd MMMM y')?.replace(/[a-z]{5,}/i, shortMonth)
    const details = join(', ', uploader, date, link(video))
    return [
      { text: `${quotedTitle(video, '.')} ` },
      { text: 'YouTube', isItalic: true },
      { text: punctuate(details && `, ${details}`, '.') }
    ]
  },
  inText: (video, { startMs, endMs }) =>
    `(${quotedTitle(video, '')} ${formatPaddedTime(startMs)}-${formatPaddedTime(endMs)})`
}

export const chicago: Style = {
  reference: (video) => {
    const published = `YouTube, ${chicagoDate(video)}`
    const medium = join(', ', 'Video', runningTime(video))
    const author = asSentence(video.channel)
    const details = [published, medium, link(video)].map(asSentence)
    return [{ text: join(' ', author, quotedTitle(video, '.'), ...details) }]
  },
  inText: (video, range) => {
    const work = `${quotedTitle(video, ',')} YouTube, ${chicagoDate(video)}`
    const place = join(', ', 'video', runningTime(video), `at ${formatRange(range)}`)
    return `${join(', ', video.channel, work, place, link(video))}.`
  },
  // A footnote goes elsewhere on the page, so it has a line of its own.
  quote: (words, inText) => `“${words}”\n${inText}`
}

/** MLA shortens the months of five letters or more. */
function shortMonth(month: string): string {
  return month === 'September' ? 'Sept.' : `${month.slice(0, 3)}.`
}

function runningTime({ durationMs }: ShownVideo): string | null {
  return durationMs ? formatTime(durationMs) : null
}

function chicagoDate(video: ShownVideo): string {
  return uploadDate(video, 'MMMM d, y') ?? 'n.d.'
}

function uploadDate({ uploadedOn }: ShownVideo, pattern: string): string | null {
  return uploadedOn && formatUploadDate(uploadedOn, pattern)
}

function link({ youtubeVideoId }: ShownVideo): string | null {
  return youtubeVideoId && watchLink(youtubeVideoId)
}

/** Quotation marks inside the title turn single, and the closing mark goes inside the quotes. */
function quotedTitle(video: ShownVideo, mark: string): string {
  return `"${punctuate(videoTitle(video).replace(/["“”]/g, "'"), mark)}"`
}

/** Adds the mark, unless the text ends in it, or in a question or exclamation, quoted or not. */
function punctuate(text: string, mark: string): string {
  const unquoted = text.replace(/['"’”»」』]+$/, '')
  const isPunctuated = /[?!。？！؟]$/.test(unquoted) || unquoted.endsWith(mark)
  return isPunctuated ? text : text + mark
}

function asSentence(text: string | null): string | null {
  return text && punctuate(text, '.')
}

/** Leaves out the parts that are not known. */
function join(separator: string, ...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(separator)
}
