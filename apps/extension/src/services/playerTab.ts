import { watchLink } from '@cuepin/core'
import { delay, pick } from 'es-toolkit'
import { browser } from 'wxt/browser'
import { create } from 'zustand'
import { messages, type Passage, type PlayOutcome } from '@/messages/messages'
import { findYouTubeTabs, type YouTubeTab } from './youtubeTabs'

const LOAD_LIMIT_MS = 30_000
const LOAD_POLL_MS = 100
const CLOSING_MS = 500

let lastOpenedVideoId: string | undefined

export type WhereToPlay = 'sameTab' | 'newTab' | 'nowhere'

/** Has `answer` while the question is open. `WhereToPlayQuestion` draws it. */
export const useWhereToPlay = create<{ answer?: (where: WhereToPlay) => void }>(() => ({}))

async function askWhereToPlay(): Promise<WhereToPlay> {
  const where = await new Promise<WhereToPlay>((answer) => useWhereToPlay.setState({ answer }))
  useWhereToPlay.setState({ answer: undefined })
  return where
}

export interface PlayerTab {
  /** Opens the video at the passage's start, and answers when the passage is over. */
  play: (passage: Passage, signal?: AbortSignal) => Promise<PlayOutcome>
}

/** Plays on YouTube's own page. Later passages reuse the first one's tab without raising it. */
export function createPlayerTab(): PlayerTab {
  let ownTabId: number | undefined

  async function chooseTab(youtubeVideoId: string): Promise<YouTubeTab | 'newTab' | 'nowhere'> {
    const tabs = await findYouTubeTabs({ currentWindow: true })
    const own = tabs.find(({ id }) => id === ownTabId)
    if (own) return own

    const front = tabs.find(({ isActive }) => isActive)
    if (front && mayUseWithoutAsking(front, youtubeVideoId)) return front
    const withTheVideo = tabs.find((tab) => tab.youtubeVideoId === youtubeVideoId)
    if (withTheVideo) return withTheVideo
    if (!front) return 'newTab'

    const where = await askWhereToPlay()
    return where === 'sameTab' ? front : where
  }

  /** Gives the tab's id, or null if the person would rather watch on. */
  async function open(
    { youtubeVideoId, startMs }: Passage,
    signal?: AbortSignal
  ): Promise<number | null> {
    const url = `${watchLink(youtubeVideoId)}&t=${Math.floor(startMs / 1000)}`
    const tab = await chooseTab(youtubeVideoId)
    if (tab === 'nowhere') return null
    if (tab === 'newTab' || tab.youtubeVideoId !== youtubeVideoId) {
      lastOpenedVideoId = youtubeVideoId
    }
    if (tab === 'newTab') return (await browser.tabs.create({ url })).id ?? browser.tabs.TAB_ID_NONE

    if (tab.id !== ownTabId) await browser.tabs.update(tab.id, { active: true })
    if (await isShowingVideo(tab.id, youtubeVideoId)) return tab.id

    // A tab that is still loading gives no answer, and has no card either.
    await messages.sendMessage('waitForTyping', undefined, tab.id).catch(() => {})
    if (!signal?.aborted) await browser.tabs.update(tab.id, { url })
    return tab.id
  }

  return {
    play: async (clip, signal) => {
      // A whole clip also fits the type, and its note must not reach YouTube's process.
      const passage = pick(clip, ['youtubeVideoId', 'startMs', 'endMs'])
      const tabId = await open(passage, signal)
      if (tabId === null) return { type: 'left' }
      ownTabId = tabId

      const deadline = Date.now() + LOAD_LIMIT_MS
      while (!signal?.aborted && !(await isShowingVideo(tabId, passage.youtubeVideoId))) {
        if (await isClosed(tabId)) return { type: 'closed' }
        if (Date.now() > deadline) return { type: 'unplayable', reason: 'YouTube did not load' }
        await delay(LOAD_POLL_MS)
      }
      if (signal?.aborted) return { type: 'left' }
      return messages.sendMessage('play', passage, tabId).catch(() => whyNoAnswer(tabId))
    }
  }
}

/** True if the tab shows no video, the wanted one, or one that Cuepin itself opened for a clip. */
function mayUseWithoutAsking({ youtubeVideoId: shownId }: YouTubeTab, wantedId: string): boolean {
  return shownId === null || shownId === wantedId || shownId === lastOpenedVideoId
}

/** The person has closed the tab, or gone to another page in it. */
async function whyNoAnswer(tabId: number): Promise<PlayOutcome> {
  // A closing tab drops its messages a moment before the browser stops listing it.
  await delay(CLOSING_MS)
  return { type: (await isClosed(tabId)) ? 'closed' : 'left' }
}

async function isClosed(tabId: number): Promise<boolean> {
  return (await browser.tabs.get(tabId).catch(() => null)) === null
}

async function isShowingVideo(tabId: number, youtubeVideoId: string): Promise<boolean> {
  const shown = await messages.sendMessage('getVideoId', undefined, tabId).catch(() => null)
  return shown === youtubeVideoId
}
