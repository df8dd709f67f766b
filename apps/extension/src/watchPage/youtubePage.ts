// All that Cuepin knows of YouTube's page. A capture needs only the address and a video element.
import { durationsAgree, knownDuration, parseVideoLink, type VideoFacts } from '@cuepin/core'
import type { Playback } from '@cuepin/features/capture'
import * as z from 'zod/mini'

export const PLAYER_BUTTON_CLASS = 'ytp-button'

/** The schema.org VideoObject that the page keeps for search engines. */
const videoObjectSchema = z.object({
  embedUrl: z.string(),
  name: z.string(),
  author: z.catch(z.string(), ''),
  /** Such as "PT212S", or "PT0S" during a live stream. */
  duration: z.catch(z.string(), ''),
  uploadDate: z.catch(z.string(), '')
})

export function videoIdIn(address: string): string | null {
  // The search page can have a video's link in its query.
  if (address.includes('/results?')) return null
  try {
    return parseVideoLink(address).videoId
  } catch {
    return null
  }
}

/** Not the players of hover previews and channel trailers, which the page may hold too. */
export function findPlayer(): HTMLElement | null {
  return document.getElementById(isShort() ? 'shorts-player' : 'movie_player')
}

export function findVideo(): HTMLVideoElement | null {
  return (findPlayer() ?? document).querySelector('video')
}

export function findControls(): Element | null {
  const controls = findPlayer()?.querySelector('.ytp-right-controls')
  return controls?.querySelector('.ytp-right-controls-left') ?? controls ?? null
}

export function findProgressBar(): Element | null {
  return findPlayer()?.querySelector('.ytp-progress-bar') ?? null
}

/** An ad plays in the video's own element, with its own time and duration. */
export function isAdShowing(): boolean {
  return findPlayer()?.matches('.ad-showing, .ad-interrupting') ?? false
}

/** YouTube's words for why the video will not play, such as "Video unavailable". */
export function readPlayerError(): string | null {
  const reasons = document.querySelectorAll(
    '.ytp-error-content-wrap-reason, yt-player-error-message-renderer #reason'
  )
  return [...reasons].find((reason) => reason.checkVisibility())?.textContent.trim() || null
}

/** The video in the player. Null when the address has moved on and the player has yet to. */
export function readVideoId(): string | null {
  const inAddress = videoIdIn(location.href)
  const inPlayer = readStructuredData()?.youtubeVideoId
  // The structured data is believed only when the media session names the same video.
  if (!inPlayer || inPlayer !== readMediaSession()?.youtubeVideoId) return inAddress
  if (inAddress) return inAddress === inPlayer ? inAddress : null
  // The miniplayer and a channel's live page play with no video in the address.
  return findPlayer()?.checkVisibility() ? inPlayer : null
}

/** Null when no video is loaded, and during an ad. */
export function readPlayback(): Playback | null {
  const youtubeVideoId = readVideoId()
  const element = findVideo()
  if (!youtubeVideoId || !element?.readyState || isAdShowing()) return null

  return {
    positionMs: Math.round(element.currentTime * 1000),
    video: readFacts(youtubeVideoId, isLive() ? null : knownDuration(element.duration * 1000))
  }
}

// After an in-page navigation the structured data, the media session and the tab's title can each
// still be the previous video's, so a source is used only if it is known to be about this video.
function readFacts(youtubeVideoId: string, durationMs: number | null): VideoFacts {
  const structured = readStructuredData()
  if (structured?.youtubeVideoId === youtubeVideoId) {
    // The element's length is the finer one, unless it is still that of an ad or the last video.
    const isOwnLength = durationsAgree(durationMs, structured.durationMs)
    return isOwnLength ? { ...structured, durationMs } : structured
  }

  const mediaSession = readMediaSession()
  if (mediaSession?.youtubeVideoId === youtubeVideoId) return { ...mediaSession, durationMs }

  // The tab's title is such as "(3) Entropy - YouTube", where 3 counts notifications.
  const [, tabTitle = ''] = /^(?:\(\d+\+?\) )?(.*) - YouTube$/.exec(document.title) ?? []
  const isPreviousTitle = [structured?.title, mediaSession?.title].includes(tabTitle)
  const bare = { youtubeVideoId, title: '', channel: '', durationMs: null, uploadedOn: null }
  return isPreviousTitle ? bare : { ...bare, title: tabTitle, durationMs }
}

/** A Short has none: the one in the page is left from the last watch page. */
function readVideoObject(): z.infer<typeof videoObjectSchema> | null {
  if (isShort()) return null
  const script = document.querySelector('#microformat script[type="application/ld+json"]')
  try {
    return videoObjectSchema.parse(JSON.parse(script?.textContent ?? ''))
  } catch {
    return null
  }
}

function readStructuredData(): VideoFacts | null {
  const data = readVideoObject()
  if (!data) return null
  return {
    youtubeVideoId: videoIdIn(data.embedUrl),
    title: data.name,
    channel: data.author,
    durationMs: knownDuration(Number(/^PT(\d+)S$/.exec(data.duration)?.[1] ?? 0) * 1000),
    uploadedOn: z.iso.date().safeParse(data.uploadDate.slice(0, 10)).data ?? null
  }
}

/** What the player tells the system's media controls. Its picture's address holds the id. */
function readMediaSession(): VideoFacts | null {
  const { title = '', artist = '', artwork = [] } = navigator.mediaSession.metadata ?? {}
  const [, youtubeVideoId] = /\/vi(?:_\w+)?\/([\w-]{11})\//.exec(artwork[0]?.src ?? '') ?? []
  if (!youtubeVideoId) return null
  return { youtubeVideoId, title, channel: artist, durationMs: null, uploadedOn: null }
}

/** A live stream's element has a duration too, which grows. */
function isLive(): boolean {
  const badge = findPlayer()?.querySelector('.ytp-time-display.ytp-live')
  return Boolean(badge) || readVideoObject()?.duration === 'PT0S'
}

function isShort(): boolean {
  return location.pathname.startsWith('/shorts/')
}
