import type { TimeRange } from '@cuepin/core'
import type { Playback } from '@cuepin/features/capture'
import type { YouTubeAnswer, YouTubeRequest } from '@cuepin/youtube/send'
import { defineExtensionMessaging } from '@webext-core/messaging'
import type { RemoteCall } from './remote'

/** A part of a video to play. */
export interface Passage {
  youtubeVideoId: string
  startMs: number
  /** With null the video is never paused, and the outcome is 'left' as soon as it plays. */
  endMs: number | null
}

/** 'left' means that the tab shows something else, and 'closed' that it is gone. */
export type PlayOutcome =
  | { type: 'ended' }
  | { type: 'left' | 'closed' | 'soughtPastEnd' }
  | { type: 'unplayable'; reason: string }

/** All that a YouTube tab is told about the library. */
export interface WatchPageState {
  /** The video's clips, to mark on the progress bar. */
  marks: TimeRange[]
  /** Whether the capture card is open. */
  hasMoment: boolean
}

/** What was typed on the page before the capture card was ready. */
export interface EarlyTyping {
  text: string
  /** Enter was pressed, so the card saves as soon as it has the text. */
  isEntered: boolean
}

/** To the background, which answers these only for Cuepin's own pages. */
interface FromOwnPages {
  call: (call: RemoteCall) => unknown
  signIn: () => void
  getDeviceValue: (key: string) => unknown
  saveMoment: () => void
  endMomentHere: () => void
}

/** To the background. */
interface FromWatchPage {
  videoOpened: (video: Playback['video']) => void
  /** Answers false if nobody is signed in. */
  startMoment: (playback: Playback) => boolean
  /** Whether the person has set a shortcut in the browser, in place of Alt+C. */
  hasCustomShortcut: () => boolean
  backOnline: () => void
  getWatchPageState: (youtubeVideoId: string | null) => WatchPageState
}

/** To the content script of one tab. */
interface ToWatchPage {
  capture: () => void
  refreshWatchPage: () => void
  showNotice: (text: string) => void
  getVideoId: () => string | null
  sendToYouTube: (request: YouTubeRequest) => YouTubeAnswer
  getPlayback: () => Playback | null
  /** Answers once nobody is typing on the card, which loading another video would cut off. */
  waitForTyping: () => void
  /** Answers once the passage is over. */
  play: (passage: Passage) => PlayOutcome
}

/** To the watch page that holds the card, by way of the background. */
interface FromCard {
  /** True just after a capture in this tab. False when the card reopens with an earlier moment. */
  isHoldingKeys: () => boolean
  /** Moves the keyboard to the card, and answers with what was typed before it was ready. */
  takeKeys: () => EarlyTyping | null
  /** A capture during which the card keeps the keyboard. Answers false if it was refused. */
  captureAgain: () => boolean
}

export const messages = defineExtensionMessaging<
  FromOwnPages & FromWatchPage & ToWatchPage & FromCard
>()
