import type { TimeRange, VideoFacts } from '@cuepin/core'
import { PLAY_A_VIDEO_FIRST } from '@cuepin/features/capture'
import { sendWith } from '@cuepin/youtube/send'
import { delay, isEqual } from 'es-toolkit'
import type { ContentScriptContext } from 'wxt/utils/content-script-context'
import { messages } from '@/messages/messages'
import { createEarlyKeys } from './earlyKeys'
import { createCaptureButton, createMarks } from './playerAdditions'
import { playPassage } from './playPassage'
import { createPopovers } from './popovers'
import { onShortcut } from './shortcut'
import { isAdShowing, readPlayback, readVideoId } from './youtubePage'

const POLL_MS = 500

const REFUSALS = {
  ad: 'An ad is playing. Clip the moment once the video is back',
  noVideo: PLAY_A_VIDEO_FIRST,
  signedOut: 'Sign in first: open Cuepin from the browser’s toolbar',
  failed: 'Cuepin could not clip this. Reload the page and try again'
}

export function startWatchPage(context: ContentScriptContext): void {
  const earlyKeys = createEarlyKeys()
  const popovers = createPopovers()
  const placeButton = createCaptureButton(() => void capture())
  const drawMarks = createMarks()
  let videoId: string | null = null
  let reportedVideo: VideoFacts | null = null
  let marks: TimeRange[] = []
  let playing = new AbortController()

  async function capture(): Promise<void> {
    earlyKeys.hold()
    popovers.blurCard()
    if (!(await startMoment())) earlyKeys.release()
  }

  /** Gives false, and says why, if the moment could not be captured. */
  async function startMoment(): Promise<boolean> {
    const playback = readPlayback()
    if (!playback) return refuse(isAdShowing() ? REFUSALS.ad : REFUSALS.noVideo)
    try {
      const isSignedIn = await messages.sendMessage('startMoment', playback)
      if (!isSignedIn) return refuse(REFUSALS.signedOut)
      popovers.showCard()
      return true
    } catch {
      return refuse(REFUSALS.failed)
    }
  }

  function refuse(reason: string): false {
    popovers.showNotice(reason)
    return false
  }

  async function waitForTyping(): Promise<void> {
    const isTyping = (): boolean =>
      document.hasFocus() && (earlyKeys.isHolding() || popovers.isCardFocused())
    if (isTyping()) popovers.showNotice('The next video starts when you have finished this clip')
    while (isTyping()) await delay(POLL_MS)
  }

  async function refreshWatchPage(): Promise<void> {
    const askedFor = videoId
    const state = await messages.sendMessage('getWatchPageState', askedFor)
    if (askedFor !== videoId) return
    marks = state.marks
    if (state.hasMoment && !document.hidden) popovers.showCard()
    else popovers.hideCard()
  }

  // YouTube changes videos and rebuilds its player without loading a page, and its events for that
  // are undocumented and may change. So the page is polled instead.
  function pollPage(): void {
    const shownId = readVideoId()
    if (videoId !== shownId) {
      videoId = shownId
      reportedVideo = null
      marks = []
      void refreshWatchPage()
    }

    const video = readPlayback()?.video
    placeButton()
    drawMarks(marks, video?.durationMs ?? null)
    // With no channel, the page has not described this video yet.
    if (video?.channel && !isEqual(video, reportedVideo)) {
      reportedVideo = video
      void messages.sendMessage('videoOpened', video)
    }
  }

  onShortcut(() => void capture(), context.signal)
  messages.onMessage('capture', capture)
  messages.onMessage('captureAgain', startMoment)
  messages.onMessage('waitForTyping', waitForTyping)
  messages.onMessage('refreshWatchPage', refreshWatchPage)
  messages.onMessage('showNotice', ({ data }) => popovers.showNotice(data))
  messages.onMessage('getVideoId', readVideoId)
  messages.onMessage('isHoldingKeys', earlyKeys.isHolding)
  messages.onMessage('takeKeys', () => {
    popovers.focusCard()
    return earlyKeys.release()
  })
  messages.onMessage('sendToYouTube', ({ data }) => sendWith(fetch)(data))
  messages.onMessage('getPlayback', readPlayback)
  messages.onMessage('play', ({ data }) => {
    playing.abort()
    playing = new AbortController()
    return playPassage(data, playing.signal)
  })

  context.setInterval(pollPage, POLL_MS)
  context.addEventListener(document, 'visibilitychange', () => void refreshWatchPage())
  // Chromium tells pages that the network is back, but not a service worker.
  context.addEventListener(window, 'online', () => void messages.sendMessage('backOnline'))
  // After an update, a new copy of this script takes over.
  context.onInvalidated(() => {
    for (const part of document.querySelectorAll('[class*="cuepin-"]')) part.remove()
  })
  pollPage()
}
