// All that Cuepin knows of YouTube's page. A capture needs only the address and a video element.
import { knownDuration, parseVideoLink } from '@cuepin/core'
import type { Playback } from '@cuepin/hooks/capture'
import { attempt } from 'es-toolkit'
import * as z from 'zod/mini'

export const PLAYER_BUTTON_CLASS = 'ytp-button'

/** The schema.org VideoObject that the page keeps for search engines. */
const descriptionSchema = z.object({
  embedUrl: z.string(),
  name: z.string(),
  author: z.catch(z.string(), ''),
  uploadDate: z.catch(z.string(), '')
})

type Description = z.infer<typeof descriptionSchema>

export function videoIdIn(address: string): string | null {
  // The search page can have a video's link in its query.
  if (address.includes('/results?')) return null
  const [, link] = attempt(() => parseVideoLink(address))
  return link?.videoId ?? null
}

export function findPlayer(): HTMLElement | null {
  const isShort = location.pathname.startsWith('/shorts/')
  return document.getElementById(isShort ? 'shorts-player' : 'movie_player')
}

export function findVideo(): HTMLVideoElement | null {
  return findPlayer()?.querySelector('video') ?? document.querySelector('video')
}

export function findControls(): Element | null {
  return findPlayer()?.querySelector('.ytp-right-controls') ?? null
}

export function findProgressBar(): Element | null {
  return findPlayer()?.querySelector('.ytp-progress-bar') ?? null
}

/** An ad plays in the video's own element, with its own time and duration. */
export function isAdShowing(): boolean {
  return findPlayer()?.classList.contains('ad-showing') ?? false
}

/** YouTube's words for why the video will not play, such as "Video unavailable". */
export function readRefusal(): string | null {
  const reasons = document.querySelectorAll(
    '.ytp-error-content-wrap-reason, yt-player-error-message-renderer #reason'
  )
  return [...reasons].find((reason) => reason.checkVisibility())?.textContent.trim() || null
}

/** After an in-page navigation, the page goes on describing the previous video for a moment. */
export function isDescribed(youtubeVideoId: string): boolean {
  return readDescription()?.embedUrl.includes(youtubeVideoId) ?? false
}

/** Null when no video is loaded, and during an ad. */
export function readPlayback(): Playback | null {
  const youtubeVideoId = videoIdIn(location.href)
  const element = findVideo()
  if (!youtubeVideoId || !element?.readyState || isAdShowing()) return null

  const description = isDescribed(youtubeVideoId) ? readDescription() : null
  const isLive = Boolean(findPlayer()?.querySelector('.ytp-time-display.ytp-live'))
  return {
    positionMs: Math.round(element.currentTime * 1000),
    video: {
      youtubeVideoId,
      title: description?.name ?? readTabTitle(),
      channel: description?.author ?? '',
      durationMs: isLive ? null : knownDuration(element.duration * 1000),
      uploadedOn: z.iso.date().safeParse(description?.uploadDate.slice(0, 10)).data ?? null
    }
  }
}

function readDescription(): Description | null {
  const script = document.querySelector('#microformat script[type="application/ld+json"]')
  const [, json] = attempt((): unknown => JSON.parse(script?.textContent ?? ''))
  return descriptionSchema.safeParse(json).data ?? null
}

/** From "(3) Entropy - YouTube". Blank rather than the previous video's title. */
function readTabTitle(): string {
  const [, title = ''] = /^(?:\(\d+\) )?(.*) - YouTube$/.exec(document.title) ?? []
  return title === readDescription()?.name ? '' : title
}
