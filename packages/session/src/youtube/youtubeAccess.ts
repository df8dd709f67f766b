import type { Backend } from '@cuepin/backend-client'
import { logError, type YouTube } from '@cuepin/core'
import type { Library, LookupPause, LookupState, Network } from '@cuepin/library'
import { Mutex } from 'async-mutex'
import { delay } from 'es-toolkit'
import { throughDeviceOrServer } from './deviceOrServer.ts'
import { lookUpVideo } from './lookUpVideo.ts'
import { msLeftOf } from './pause.ts'

/** The rest between two videos, which keeps a large import from looking like a flood. */
const REST_MS = 3000

/** A device's own way to YouTube's unofficial interface. */
export interface YouTubeConnection {
  /** Called when the first request is due, since the code behind it is large. */
  load: () => Promise<YouTube>
  /** The device's language, such as "pt-BR". */
  language: () => string
}

export interface YouTubeStatus {
  /** 'leftOut' in a build without the feature. */
  consent: LookupState['consent'] | 'leftOut'
  /** Null unless Cuepin is waiting before it asks again. */
  pause: LookupPause | null
}

/** Finds videos' links and fetches their captions, one at a time, once the person has agreed. */
export interface YouTubeAccess {
  status: () => Promise<YouTubeStatus>
  setConsent: (isGiven: boolean) => Promise<void>
  /** Works through the videos that wait, newest clip first. It never rejects. */
  catchUp: () => Promise<void>
  /** Call it when a network or a tab appears. It ends a pause, unless YouTube blocked us. */
  reconnect: () => Promise<void>
  /** Looks one video up next, even during a pause. The outcome is in `library.youtubeLookups`. */
  lookUpNow: (videoId: string) => Promise<void>
  /** Catches up now, and from then on after each change and when the network returns. */
  start: () => void
  stop: () => void
}

export const YOUTUBE_LEFT_OUT: YouTubeAccess = {
  status: () => Promise.resolve({ consent: 'leftOut', pause: null }),
  setConsent: () => Promise.resolve(),
  catchUp: () => Promise.resolve(),
  reconnect: () => Promise.resolve(),
  lookUpNow: () => Promise.resolve(),
  start: () => {},
  stop: () => {}
}

export function createYouTubeAccess(
  { load, language }: YouTubeConnection,
  { library, backend, network }: { library: Library; backend: Backend; network: Network }
): YouTubeAccess {
  const { youtubeLookups } = library
  const youtube = throughDeviceOrServer(load, backend, isAllowed)
  const oneLookupAtATime = new Mutex()
  const oneRunAtATime = new Mutex()
  let nextRun: Promise<void> | null = null
  let subscriptions: (() => void)[] = []
  let pauseTimer: ReturnType<typeof setTimeout> | undefined
  let restsUntil = 0
  const isStarted = (): boolean => subscriptions.length > 0

  async function isAllowed(): Promise<boolean> {
    return isStarted() && (await youtubeLookups.state()).consent === 'given'
  }

  async function countAttempts(videoId: string): Promise<{ tries: number; failures: number }> {
    const { tries } = await youtubeLookups.get(videoId)
    const { pause } = await youtubeLookups.state()
    return { tries, failures: pause?.failures ?? 0 }
  }

  async function lookUpNow(videoId: string): Promise<void> {
    const before = await countAttempts(videoId)
    await oneLookupAtATime.runExclusive(async () => {
      // The look-up that this one waited for may have been of the same video, or have met a block.
      const now = await countAttempts(videoId)
      if (now.tries > before.tries || now.failures > before.failures) return
      if (!network.isOnline() || !(await isAllowed())) return
      await lookUpVideo({ library, network, youtube, language, isAllowed }, videoId)
    })
  }

  /** However many calls come during a run, one more run follows it. */
  function catchUp(): Promise<void> {
    nextRun ??= oneRunAtATime.runExclusive(run).catch((error: unknown) => {
      // After a stop the library is closed, and failing to reach it is no fault.
      if (isStarted()) logError(error)
    })
    return nextRun
  }

  async function run(): Promise<void> {
    nextRun = null
    while (true) {
      const videoId = await nextDue()
      if (!videoId) return

      const restMs = restsUntil - Date.now()
      restsUntil = 0
      if (restMs > 0) {
        // A newer clip may be saved meanwhile, so the next video is chosen again.
        await delay(Math.min(restMs, REST_MS))
        continue
      }
      await lookUpNow(videoId)
      // A video that has just been linked goes by a new id, and its words follow at once.
      const video = await library.videos.get(videoId)
      const isJustLinked = video !== null && video.id !== videoId
      if (!isJustLinked) restsUntil = Date.now() + REST_MS
    }
  }

  /** The video to look up now, if any. During a pause, it sets a timer for the pause's end. */
  async function nextDue(): Promise<string | null> {
    // A pull that is bringing clips may be about to bring their links and transcripts too.
    const { phase, receivedClips } = library.sync.status.getState()
    if (phase === 'syncing' && receivedClips > 0) return null
    if (!network.isOnline() || !(await isAllowed())) return null

    const pauseMs = msLeftOf((await youtubeLookups.state()).pause)
    if (pauseMs === 0) return youtubeLookups.nextVideoId()
    clearTimeout(pauseTimer)
    pauseTimer = setTimeout(() => void catchUp(), pauseMs)
    return null
  }

  async function reconnect(): Promise<void> {
    const { pause } = await youtubeLookups.state()
    if (network.isOnline() && pause && pause.errorCode !== 'youtube-blocked') {
      await youtubeLookups.saveState({ pause: null })
    }
    await catchUp()
  }

  return {
    catchUp,
    reconnect,
    lookUpNow,
    status: async () => {
      const { consent, pause } = await youtubeLookups.state()
      return { consent, pause: msLeftOf(pause) > 0 ? pause : null }
    },
    setConsent: (isGiven) => youtubeLookups.saveState({ consent: isGiven ? 'given' : 'refused' }),
    start: () => {
      subscriptions = [
        library.subscribe(() => void catchUp()),
        library.sync.status.subscribe(({ phase, receivedClips }) => {
          if (phase !== 'syncing' && receivedClips > 0) void catchUp()
        }),
        network.subscribe(() => void reconnect().catch(logError))
      ]
      void catchUp()
    },
    stop: () => {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
      clearTimeout(pauseTimer)
    }
  }
}
