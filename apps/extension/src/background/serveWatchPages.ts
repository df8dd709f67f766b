import { logError, positionSchema, videoFactsSchema, youtubeVideoIdSchema } from '@cuepin/core'
import { repeatsMoment } from '@cuepin/features/capture'
import { YOUTUBE_ORIGIN } from '@cuepin/youtube/send'
import { debounce } from 'es-toolkit'
import { browser } from 'wxt/browser'
import { z } from 'zod'
import { messages } from '@/messages/messages'
import { readCustomShortcut } from '@/services/customShortcut'
import { waitUntilOnline } from '@/services/network'
import { findYouTubeTabs } from '@/services/youtubeTabs'
import type { BackgroundState } from './backgroundState'

const KEY_REPEAT_DELAY_MS = 700
const REFRESH_DELAY_MS = 30

const playbackSchema = z.object({ positionMs: positionSchema, video: videoFactsSchema })

/** Answers the content script. It shares a process with YouTube, so no answer holds a note. */
export function serveWatchPages(background: BackgroundState): void {
  messages.onMessage('startMoment', async ({ data }) => {
    const playback = playbackSchema.parse(data)
    const account = await background.getAccount()
    if (!account) return false

    const { library, moments, youtube } = account
    const settings = await library.settings.get()
    const { moment } = moments.store.getState()
    // After a double press the second moment replaces the first, since only a new card takes the
    // keys that the page is holding for it.
    if (moment && repeatsMoment(moment, playback, settings)) moments.discard()
    moments.start(playback, settings)
    // Captions are fetched through a YouTube tab. This one is awake, so retry any that are waiting.
    youtube.reconnect().catch(logError)
    return true
  })

  messages.onMessage('getWatchPageState', async ({ data }) => {
    const youtubeVideoId = youtubeVideoIdSchema.nullable().parse(data)
    const account = await background.getAccount()
    if (!account) return { marks: [], hasMoment: false }

    const clips = youtubeVideoId ? await account.library.clips.list({ youtubeVideoId }) : []
    return {
      marks: clips.map(({ startMs, endMs }) => ({ startMs, endMs })),
      hasMoment: account.moments.store.getState().moment !== null
    }
  })

  messages.onMessage('backOnline', async () => {
    await waitUntilOnline()
    await background.getAccount()
    // Chromium never fires this event in a service worker, where sync and lookups listen for it.
    dispatchEvent(new Event('online'))
  })

  // Requests for captions wait while no YouTube tab is open, so retry them when one has loaded.
  browser.tabs.onUpdated.addListener((_, { status }, { url }) => {
    if (status !== 'complete' || !url?.startsWith(YOUTUBE_ORIGIN)) return
    background
      .getAccount()
      .then((account) => account?.youtube.reconnect())
      .catch(logError)
  })

  messages.onMessage('hasCustomShortcut', async () => (await readCustomShortcut()) !== '')

  // The browser sends a command again and again for as long as its keys are held.
  const captureIn = debounce((tabId: number) => notifyTab(tabId, 'capture'), KEY_REPEAT_DELAY_MS, {
    edges: ['leading']
  })
  browser.commands.onCommand.addListener((_, tab) => {
    if (tab?.id) captureIn(tab.id)
  })

  if (!import.meta.env.FIREFOX) {
    browser.runtime.onInstalled.addListener(() => void injectIntoOpenTabs())
  }

  const refreshSoon = debounce(() => void refreshWatchPages(), REFRESH_DELAY_MS)
  background.onChange((topic) => {
    if (topic !== 'sync' && topic !== 'drafts') refreshSoon()
  })
}

// Chromium runs a content script only in pages that load after an install or an update.
async function injectIntoOpenTabs(): Promise<void> {
  const contentScript = browser.runtime.getManifest().content_scripts?.[0]
  const { js = [], css = [] } = contentScript ?? {}
  const tabs = await findYouTubeTabs({ status: 'complete', discarded: false })
  await Promise.allSettled(
    tabs.flatMap(({ id: tabId }) => [
      browser.scripting.insertCSS({ target: { tabId }, files: css }),
      browser.scripting.executeScript({ target: { tabId }, files: js })
    ])
  )
}

// A tab in the background refreshes for itself when it is shown.
async function refreshWatchPages(): Promise<void> {
  for (const { id } of await findYouTubeTabs({ active: true })) notifyTab(id, 'refreshWatchPage')
}

function notifyTab(tabId: number, message: 'capture' | 'refreshWatchPage'): void {
  // Nobody listens in a tab that is still loading, or that is not YouTube's.
  messages.sendMessage(message, undefined, tabId).catch(() => {})
}
