import { withWesternDigits } from '../text/fold.ts'
import { parseLinkTime, parseTime } from '../time/parseTime.ts'
import { videoLinkIn } from './clipList.ts'

/** Where something stands in its line. */
export interface Span {
  from: number
  to: number
}

export interface TimeInLine extends Span {
  startMs: number
  endMs: number | null
  /** A range's end, as a time of its own. */
  endAlone?: TimeInLine
  /** A word such as "pm" follows it. */
  looksLikeTimeOfDay?: boolean
}

export interface LinkInLine extends Span {
  /** Null for a link to anything but a YouTube video. */
  videoId: string | null
  startMs: number | null
  endMs: number | null
}

/** "1:02:03" or "75:30", with a fraction as in "1:20.5" or a subtitle's "00:01:20,500". */
const CLOCK_TIME = String.raw`(?:\d{1,2}:[0-5]?\d|\d{1,3}):[0-5]\d(?:\.\d{1,3}|,\d{3})?`
/** "1m20s" or "1h2m3s". */
const TIME_IN_UNITS = String.raw`(?:\d{1,2}h)?\d{1,3}m ?\d{1,2}s`
const TIME = `${CLOCK_TIME}|${TIME_IN_UNITS}`

const DASH_OR_ARROW = String.raw`-->|->|\.\.|[-\u2010-\u2015−~〜～→]`
const WORD_FOR_TO = 'to|until|till?|through|bis|à|hasta|até|fino a|tot|до|по|إلى|から|부터|到|至'
/** "a" and "do" are English words too, so they mean "to" only as in "de 1:20 a 2:00". */
const TO_AFTER_FROM = String.raw`(?<=\b(?:[Dd]e|[Dd]a|[Dd]esde|[Oo]d) [\d:]{4,8} )(?:a|do)`
/** What stands between the start and the end of a range, each of which may be in brackets. */
export const BETWEEN_TIMES = String.raw`[\])]?(?: {0,8}(?:${DASH_OR_ARROW}|${WORD_FOR_TO}|${TO_AFTER_FROM}) {0,8}|\t)[[(]?`
/** Japanese and Korean put their "until" after the end. */
const AFTER_THE_END = '(?:まで|까지)?'

/** Its groups are the start and the end. Neither may be part of a longer number. */
const TIME_OR_RANGE = new RegExp(
  String.raw`(?<!\d|\d:)(${TIME})(?:${BETWEEN_TIMES}(${TIME})${AFTER_THE_END})?(?!\d|:\d)`,
  'g'
)

/** How much is read on either side of a time, to tell what kind of time it is. */
const CONTEXT_LENGTH = 20
/** "pm", "o'clock", "Uhr" or a time zone. */
const AFTER_A_TIME_OF_DAY =
  /^[ \u00a0\u202f]?(?:[ap]\.?m|[AP]\.?M|o['’]clock|Uhr|UTC|GMT|CES?T|[ECMP][SD]T)(?![A-Za-z])/
/** "2027-01-08T", "8/1/2027 at " or "January 8, 2027 ". */
const DATE_BEFORE =
  /(?:\d{4}[-/]\d\d?[-/]\d\d?|\d\d?[./]\d\d?[./]\d{4}|\d, \d{4})(?:T|,? (?:\w{2,3} )?)$/
// A copied chat starts each message with "1/8/27, 14:02" or "[14:02, 08/01/2027]".
const CHAT_DATE_BEFORE = /^\[?\d\d?[./]\d\d?[./]\d\d, $/
const CHAT_DATE_AFTER = /^, \d\d?[./]\d\d?[./]\d{2,4}\]/

/** A link, and the brackets around it if it has both. */
const LINK =
  /[(<](?:\w+:\/\/|www\.)[^\s<>()]+[)>]|(?:https?:\/\/|(?:www\.|m\.)?youtu(?:\.be|be\.com)\/)[^\s<>()[\]]+/gi
/**
 * Obsidian's Media Extended plug-in ends a link with the exact time or range, as in `#t=10,25.5`.
 * The `t=` in the link's query is rounded.
 */
const MEDIA_FRAGMENT = /#t=([\d:.]*\d)(?:,([\d:.]*\d))?(?![\dhms])/

export function findLinks(line: string): LinkInLine[] {
  return [...line.matchAll(LINK)].map(({ 0: address, index }) => {
    const link = address.includes('youtu') ? videoLinkIn(address) : null
    const [, exactStart, exactEnd] = MEDIA_FRAGMENT.exec(address) ?? []
    return {
      from: index,
      to: index + address.length,
      videoId: link?.videoId ?? null,
      startMs: parseLinkTime(exactStart) ?? link?.startMs ?? null,
      endMs: parseLinkTime(exactEnd)
    }
  })
}

/** What could be a time in a video: anything shaped like one, but part of a link or of a date. */
export function findTimes(line: string, links: Span[]): TimeInLine[] {
  const times: TimeInLine[] = []
  for (const match of withPlainDigits(line).matchAll(TIME_OR_RANGE)) {
    const [whole, start = '', end] = match
    const from = match.index
    const to = from + whole.length
    const before = line.slice(Math.max(0, from - CONTEXT_LENGTH), from)
    const after = line.slice(to, to + CONTEXT_LENGTH)

    const isInLink = links.some((link) => link.from <= from && from < link.to)
    const isInDate =
      DATE_BEFORE.test(before) || CHAT_DATE_BEFORE.test(before) || CHAT_DATE_AFTER.test(after)
    if (isInLink || isInDate) continue

    const time: TimeInLine = { from, to, startMs: parseTime(start), endMs: null }
    time.looksLikeTimeOfDay = AFTER_A_TIME_OF_DAY.test(after)
    if (end) {
      time.endMs = parseTime(end)
      time.endAlone = { from: from + whole.lastIndexOf(end), to, startMs: time.endMs, endMs: null }
    }
    times.push(time)
  }
  return times
}

/** Keeps every character in its place, so that a match also says where it is in the original. */
function withPlainDigits(line: string): string {
  return withWesternDigits(line).replace(/[０-９：\u00a0\u202f\u3000]/g, (wide) =>
    wide.normalize('NFKC')
  )
}

export function withoutLinks(text: string): string {
  return text.replace(LINK, '')
}
