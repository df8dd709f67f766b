import { browser, type Browser } from 'wxt/browser'
import { messages } from '@/messages/messages'
import { YOUTUBE_PAGES } from '@/messages/youtubePages'
import { videoIdIn } from '@/watchPage/youtubePage'

export interface YouTubeTab {
  id: number
  isActive: boolean
  /** Null on a page with no video of its own, such as the home page. */
  youtubeVideoId: string | null
}

export async function findYouTubeTabs(filter: Browser.tabs.QueryInfo): Promise<YouTubeTab[]> {
  const tabs = await browser.tabs.query({ ...filter, url: YOUTUBE_PAGES })
  return tabs.map(({ id = browser.tabs.TAB_ID_NONE, active, url = '' }) => ({
    id,
    isActive: active,
    youtubeVideoId: videoIdIn(url)
  }))
}

/** This window's front tab, if it is one of YouTube's. */
export async function findFrontTab(): Promise<YouTubeTab | undefined> {
  const [tab] = await findYouTubeTabs({ active: true, currentWindow: true })
  return tab
}

/** For the side panel, which has the keyboard while the video plays beside it. */
export async function captureInFrontTab(): Promise<void> {
  const tab = await findFrontTab()
  if (tab) await messages.sendMessage('capture', undefined, tab.id)
}

/** Where the video in this window's front tab is. Null while it loads, and during an ad. */
export async function readWatchedPosition(): Promise<number | null> {
  const tab = await findFrontTab()
  const playback = tab && (await messages.sendMessage('getPlayback', undefined, tab.id))
  return playback?.positionMs ?? null
}
