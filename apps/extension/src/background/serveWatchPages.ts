import { logError, positionSchema, videoFactsSchema, youtubeVideoIdSchema } from '@cuepin/core'
import { YOUTUBE_ORIGIN } from '@cuepin/youtube/send'
import { debounce } from 'es-toolkit'
import { browser } from 'wxt/browser'
import { z } from 'zod'
import { messages } from '@/messages/messages'
import { untilOnlineHere } from '@/services/network'
import { readOwnShortcut } from '@/services/shortcut'
import { findYouTubeTabs } from '@/services/youtubeTabs'
import type { Home } from './home'

const KEY_REPEAT_DELAY_MS = 700

const playbackSchema = z.object({ positionMs: positionSchema, video: videoFactsSchema })

/** Answers the content script. It shares a process with YouTube, so it can read no one's words. */
export function serveWatchPages(home: Home): void {
  messages.onMessage('startMoment', async ({ data }) => {
    const playback = playbackSchema.parse(data)
    const account = await home.account()
    account?.moments.start(playback, await account.library.settings.get())
    // This tab is awake, which it may not have been when words were last asked for.
    account?.youtube.reconnect().catch(logError)
    return account !== null
  })

  messages.onMessage('getOverlay', async ({ data }) => {
    const youtubeVideoId = youtubeVideoIdSchema.nullable().parse(data)
    const account = await home.account()
    if (!account) return { marks: [], hasMoment: false }

    const clips = youtubeVideoId ? await account.library.clips.list({ youtubeVideoId }) : []
    return {
      marks: clips.map(({ startMs, endMs }) => ({ startMs, endMs })),
      hasMoment: account.moments.store.getState().moment !== null
    }
  })

  messages.onMessage('backOnline', async () => {
    await untilOnlineHere()
    await home.account()
    // Chromium sends a service worker no such event, and all that waits for the network hears this.
    dispatchEvent(new Event('online'))
  })

  // Words may have been waiting for a tab to be asked through.
  browser.tabs.onUpdated.addListener((_, { status }, { url }) => {
    if (status !== 'complete' || !url?.startsWith(YOUTUBE_ORIGIN)) return
    home
      .account()
      .then((account) => account?.youtube.reconnect())
      .catch(logError)
  })

  messages.onMessage('hasOwnShortcut', async () => (await readOwnShortcut()) !== '')

  // The browser sends a command again and again for as long as its keys are held.
  const captureIn = debounce((tabId: number) => tell(tabId, 'capture'), KEY_REPEAT_DELAY_MS, {
    edges: ['leading']
  })
  browser.commands.onCommand.addListener((_, tab) => {
    if (tab?.id) captureIn(tab.id)
  })

  if (!import.meta.env.FIREFOX) browser.runtime.onInstalled.addListener(() => void joinOpenTabs())

  const refreshSoon = debounce(() => void refreshOverlays(), 30)
  home.onChange((topic) => {
    if (topic !== 'sync' && topic !== 'drafts') refreshSoon()
  })
}

// Chromium runs a content script only in pages that load after an install or an update.
async function joinOpenTabs(): Promise<void> {
  const [{ js = [], css = [] } = {}] = browser.runtime.getManifest().content_scripts ?? []
  const tabs = await findYouTubeTabs({ status: 'complete', discarded: false })
  await Promise.allSettled(
    tabs.flatMap(({ id: tabId }) => [
      browser.scripting.insertCSS({ target: { tabId }, files: css }),
      browser.scripting.executeScript({ target: { tabId }, files: js })
    ])
  )
}

// A tab in the background refreshes for itself when it is shown.
async function refreshOverlays(): Promise<void> {
  for (const { id } of await findYouTubeTabs({ active: true })) tell(id, 'refreshOverlay')
}

function tell(tabId: number, message: 'capture' | 'refreshOverlay'): void {
  // Nobody listens in a tab that is still loading, or that is not YouTube's.
  messages.sendMessage(message, undefined, tabId).catch(() => {})
}
