import { InputError } from '../errors.ts'
import { withoutInvisibles } from '../text/fold.ts'
import { parseLinkTime } from '../time/parseTime.ts'
import { YOUTUBE_VIDEO_ID } from './youtubeLinks.ts'

export interface VideoLink {
  videoId: string
  /** Null when the link has no time. */
  startMs: number | null
}

interface Address {
  host: string
  /** The path, query and fragment. */
  rest: string
}

const MAX_TEXT_LENGTH = 10_000

const REFUSALS = {
  'too-long': 'That is too much text. Paste only the link',
  'no-link': 'There is no link here. Copy one with Share in YouTube',
  'not-youtube': 'That is not a YouTube link',
  channel: 'That is a channel. Open one video and share it',
  playlist: 'That is a playlist. Open one video and share it',
  'youtube-clip': 'That is a YouTube clip. Open the full video and share it',
  'no-video': 'That link has no video in it. Open one video and share it',
  'bad-id': "That link's video ID is not 11 characters long. Copy the link again",
  'several-videos': 'There are links to several videos here. Keep one'
}

const HOST = String.raw`(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}`
const AFTER_HOST = String.raw`[/?#][\w\-.~:/?#@!$&*+,;=%]*`
// Not `URL`: links arrive inside sentences, without a scheme, and with `?` and `&` mixed up.
const ADDRESS = new RegExp(String.raw`(${HOST})(?::\d+)?(${AFTER_HOST})?`, 'gi')
/** As HTML and JSON write it. */
const ESCAPED_AMPERSAND = /&(?:amp;)+|&#0?38;|\\u0026/g
const MARKDOWN_ESCAPE = /\\([_\-?=&/])/g
/** Where a link starts with no space before it. After "=", it is another link's parameter. */
const BETWEEN_JOINED_LINKS = /([^=])(?=https?:\/\/)|[,;](?=(?:www\.|m\.)?youtu)/gi
const CLOSING_PUNCTUATION = /[.,;:!?*]{1,8}$/
/** A parameter whose value is an address or a path, encoded or not. */
const WRAPPED_LINK = /=((?:https?(?::|%3A)|\/|%2F)[^&]*)/gi

const YOUTUBE_HOST = /(?:^|\.)(?:youtube\.com|youtube-nocookie\.com|youtu\.be)$/
const PLAYLIST = /^\/(?:playlist|embed\/videoseries)\b/i
const CHANNEL = /^\/(?:@|(?:channel|c|user)\/|embed\/live_stream\b)/i
const YOUTUBE_CLIP = /^\/clip\//i
const ID_IN_SHORT_LINK = /^\/(?:watch\?v=|shorts\/)?([\w-]+)/
const ID_IN_LONG_LINK = /(?:^\/(?:shorts|live|embed|e|v|video|watch)\/|[?&]v=)([\w-]+)/i
/** Of those that a link has, the first counts. */
const TIME_PARAMETERS = ['t', 'start', 'time_continue'].map(
  (name) => new RegExp(String.raw`[?&#]${name}=(\d(?:[\da-z]|[.:]\d)*)`, 'i')
)

/** Finds the one YouTube video in pasted or shared text, or throws the reason why there is none. */
export function parseVideoLink(text: string): VideoLink {
  if (text.length > MAX_TEXT_LENGTH) refuse('too-long')

  const addresses = findAddresses(text).flatMap(withWrappedLinks)
  const onYouTube = addresses.filter(({ host }) => YOUTUBE_HOST.test(host))
  if (!onYouTube[0]) refuse(addresses.length > 0 ? 'not-youtube' : 'no-link')

  const links = onYouTube.map(readVideoLink).filter((found) => found !== null)
  const link = links.find(({ startMs }) => startMs !== null) ?? links[0]
  if (!link) refuse(whyNoVideo(onYouTube[0]))
  if (links.some(({ videoId }) => videoId !== link.videoId)) refuse('several-videos')
  return link
}

function refuse(cause: keyof typeof REFUSALS): never {
  throw new InputError(cause, REFUSALS[cause])
}

function findAddresses(text: string): Address[] {
  const unescaped = withoutInvisibles(text.normalize('NFKC'))
    .replace(ESCAPED_AMPERSAND, '&')
    .replace(MARKDOWN_ESCAPE, '$1')
    .replace(BETWEEN_JOINED_LINKS, '$1 ')
  return [...unescaped.matchAll(ADDRESS)].map(([, host = '', rest = '']) => ({
    host: host.toLowerCase(),
    rest: rest.replace(CLOSING_PUNCTUATION, '')
  }))
}

/** Search engines, mail services and YouTube's consent page put the real link in a parameter. */
function withWrappedLinks(address: Address): Address[] {
  if (YOUTUBE_HOST.test(address.host) && claimedId(address)) return [address]
  const wrapped = [...address.rest.matchAll(WRAPPED_LINK)].flatMap(([, encoded = '']) => {
    const link = decodeParameter(encoded)
    return findAddresses(link.startsWith('/') ? address.host + link : link)
  })
  return [...wrapped, address]
}

/** Blank if the encoding is broken. */
function decodeParameter(encoded: string): string {
  try {
    return decodeURIComponent(encoded)
  } catch {
    return ''
  }
}

function readVideoLink(address: Address): VideoLink | null {
  const videoId = claimedId(address)
  return videoId && YOUTUBE_VIDEO_ID.test(videoId) ? { videoId, startMs: startOf(address) } : null
}

/** What stands where a video's id belongs. It may not be a valid one. */
function claimedId({ host, rest }: Address): string | undefined {
  // "videoseries" and "live_stream" stand where an id would, and are as long.
  if (PLAYLIST.test(rest) || CHANNEL.test(rest)) return undefined
  return (host.endsWith('youtu.be') ? ID_IN_SHORT_LINK : ID_IN_LONG_LINK).exec(rest)?.[1]
}

function startOf({ rest }: Address): number | null {
  const query = rest.replace(/%3A/gi, ':')
  for (const parameter of TIME_PARAMETERS) {
    const [, time] = parameter.exec(query) ?? []
    if (time) return parseLinkTime(time)
  }
  return null
}

function whyNoVideo(address: Address): keyof typeof REFUSALS {
  if (claimedId(address)) return 'bad-id'
  if (PLAYLIST.test(address.rest) || /[?&]list=/.test(address.rest)) return 'playlist'
  if (CHANNEL.test(address.rest)) return 'channel'
  if (YOUTUBE_CLIP.test(address.rest)) return 'youtube-clip'
  return 'no-video'
}
