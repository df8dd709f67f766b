import type { TimeRange } from '@cuepin/core'
import type { ContentScriptContext } from 'wxt/utils/content-script-context'
import { messages } from '@/messages/messages'
import { createCaptureButton } from './captureButton'
import { createFloating } from './floating'
import { createMarks } from './marks'
import { playPassage } from './playPassage'
import { isAdShowing, isDescribed, readPlayback, videoIdIn } from './youtubePage'

const LOOK_EVERY_MS = 500

const REFUSALS = {
  ad: 'An ad is playing. Clip the moment once the video is back',
  noVideo: 'Play a video in YouTube first',
  signedOut: 'Sign in first: open Cuepin from the browser’s toolbar',
  failed: 'Cuepin could not clip this. Reload the page and try again'
}

export function startWatchPage(context: ContentScriptContext): void {
  const floating = createFloating()
  const placeButton = createCaptureButton(() => void capture())
  const drawMarks = createMarks()
  let videoId: string | null = null
  let isIntroduced = false
  let marks: TimeRange[] = []
  let playing = new AbortController()

  async function capture(): Promise<void> {
    const playback = readPlayback()
    if (!playback) return floating.showNotice(isAdShowing() ? REFUSALS.ad : REFUSALS.noVideo)
    try {
      const isSignedIn = await messages.sendMessage('startDraft', playback)
      if (!isSignedIn) return floating.showNotice(REFUSALS.signedOut)
      floating.showCard()
      floating.focusCard()
      // The phone may have clipped this video since it was opened here.
      isIntroduced = false
    } catch {
      floating.showNotice(REFUSALS.failed)
    }
  }

  async function refreshOverlay(): Promise<void> {
    const askedFor = videoId
    const overlay = await messages.sendMessage('getOverlay', askedFor)
    if (askedFor !== videoId) return
    marks = overlay.marks
    if (overlay.hasDraft && !document.hidden) floating.showCard()
    else floating.hideCard()
  }

  // YouTube changes videos and rebuilds its player without loading a page, and its events for that
  // are private. Looking twice a second follows it whatever they are called.
  function look(): void {
    if (videoId !== videoIdIn(location.href)) {
      videoId = videoIdIn(location.href)
      isIntroduced = false
      marks = []
      void refreshOverlay()
    }

    const video = readPlayback()?.video
    placeButton()
    drawMarks(marks, video?.durationMs ?? null)
    if (video && videoId && !isIntroduced && isDescribed(videoId)) {
      isIntroduced = true
      void messages.sendMessage('videoOpened', video)
    }
  }

  messages.onMessage('capture', capture)
  messages.onMessage('refreshOverlay', refreshOverlay)
  messages.onMessage('showNotice', ({ data }) => floating.showNotice(data))
  messages.onMessage('getVideoId', () => videoIdIn(location.href))
  messages.onMessage('getPlayback', readPlayback)
  messages.onMessage('play', ({ data }) => {
    playing.abort()
    playing = new AbortController()
    return playPassage(data, playing.signal)
  })

  context.setInterval(look, LOOK_EVERY_MS)
  context.addEventListener(document, 'visibilitychange', () => void refreshOverlay())
  // After an update, a new copy of this script takes over.
  context.onInvalidated(() => {
    for (const part of document.querySelectorAll('[class*="cuepin-"]')) part.remove()
  })
  look()
}
