import { useEffect, useState } from 'react'
import { browser } from 'wxt/browser'
import { findFrontTab } from '@/services/youtubeTabs'

/** The YouTube id of the video in this window's front tab, if it shows one. */
export function useWatchedVideoId(): string | null {
  const [videoId, setVideoId] = useState<string | null>(null)

  useEffect(() => {
    function look(): void {
      void findFrontTab().then((tab) => setVideoId(tab?.youtubeVideoId ?? null))
    }

    look()
    browser.tabs.onActivated.addListener(look)
    browser.tabs.onUpdated.addListener(look)
    return () => {
      browser.tabs.onActivated.removeListener(look)
      browser.tabs.onUpdated.removeListener(look)
    }
  }, [])

  return videoId
}
