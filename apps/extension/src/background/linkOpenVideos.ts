import { logError, videoFactsSchema, type VideoFacts } from '@cuepin/core'
import { debounce } from 'es-toolkit'
import { messages } from '@/messages/messages'
import { findYouTubeTabs } from '@/services/youtubeTabs'
import type { BackgroundState } from './backgroundState'

const DEBOUNCE_MS = 300

/** Gives the link and details of each video that is open in a tab to the library's clips of it. */
export function linkOpenVideos(background: BackgroundState): void {
  async function saveFacts(fromPage: VideoFacts): Promise<void> {
    const { youtubeVideoId, ...facts } = videoFactsSchema.parse(fromPage)
    // With no channel, the page has not described its video yet.
    if (!youtubeVideoId || !facts.channel) return
    const account = await background.getAccount()
    await account?.library.videos.saveFacts({ ...facts, youtubeVideoId })
  }

  async function askTab(tabId: number): Promise<void> {
    // Nobody answers in a tab that is still loading, and it reports its video by itself.
    const playback = await messages.sendMessage('getPlayback', undefined, tabId).catch(() => null)
    if (playback) await saveFacts(playback.video)
  }

  async function askEveryTab(): Promise<void> {
    const tabs = await findYouTubeTabs({ discarded: false })
    await Promise.all(tabs.map(({ id }) => askTab(id)))
  }

  messages.onMessage('videoOpened', async ({ data: video }) => {
    await saveFacts(video)
    // Sync now, since the phone may have clips of this video that still need their link.
    const account = await background.getAccount()
    await account?.library.sync.runDue()
  })

  // Clips can arrive long after their video was opened, as after a sign-in or an outage.
  const askSoon = debounce(() => void askEveryTab().catch(logError), DEBOUNCE_MS)
  background.onChange((topic) => {
    if (topic === 'session' || topic === 'library') askSoon()
  })
}
