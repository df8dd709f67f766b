import type { VideoFacts } from '@cuepin/core'
import type { Playback } from '@cuepin/features/capture'
import { useEffect, useState } from 'react'
import { browser } from 'wxt/browser'
import { createStore, type StoreApi } from 'zustand'
import { messages } from '@/messages/messages'
import { findFrontTab, findYouTubeTabs } from '@/services/youtubeTabs'

const POLL_MS = 250

interface VideoTabState {
  /** Null while no tab shows the video, and during an ad. */
  positionMs: number | null
  /** What the tab last said of the video. */
  facts: VideoFacts | null
}

export type VideoTab = StoreApi<VideoTabState>

/** Follows the tab of this window that shows a video. On the desktop, that tab is the player. */
export function useVideoTab(youtubeVideoId: string | null): VideoTab {
  const [store] = useState(() =>
    createStore<VideoTabState>(() => ({ positionMs: null, facts: null }))
  )

  useEffect(() => {
    async function poll(): Promise<void> {
      if (document.hidden) return
      const playback = youtubeVideoId ? await readPlaybackOf(youtubeVideoId) : null
      if (playback) store.setState({ positionMs: playback.positionMs, facts: playback.video })
      else store.setState({ positionMs: null })
    }

    void poll()
    const timer = setInterval(() => void poll(), POLL_MS)
    return () => clearInterval(timer)
  }, [store, youtubeVideoId])

  return store
}

async function readPlaybackOf(youtubeVideoId: string): Promise<Playback | null> {
  const tabs = await findYouTubeTabs({ currentWindow: true })
  const showing = tabs.filter((tab) => tab.youtubeVideoId === youtubeVideoId)
  const tab = showing.find(({ isActive }) => isActive) ?? showing[0]
  if (!tab) return null
  // A tab that is still loading gives no answer.
  return messages.sendMessage('getPlayback', undefined, tab.id).catch(() => null)
}

/** The YouTube id of the video in this window's front tab, if it shows one. */
export function useWatchedVideoId(): string | null {
  const [videoId, setVideoId] = useState<string | null>(null)

  useEffect(() => {
    function refresh(): void {
      void findFrontTab().then((tab) => setVideoId(tab?.youtubeVideoId ?? null))
    }

    refresh()
    browser.tabs.onActivated.addListener(refresh)
    browser.tabs.onUpdated.addListener(refresh)
    return () => {
      browser.tabs.onActivated.removeListener(refresh)
      browser.tabs.onUpdated.removeListener(refresh)
    }
  }, [])

  return videoId
}
