import { watchLink } from '@cuepin/core'
import { delay, pick } from 'es-toolkit'
import { browser } from 'wxt/browser'
import { messages, type Passage, type PlayOutcome } from '@/messages/messages'
import { findYouTubeTabs } from './youtubeTabs'

const LOAD_LIMIT_MS = 30_000
const LOAD_POLL_MS = 100

export interface PlayerTab {
  /** Opens the video at the passage's start, and answers when the passage is over. */
  play: (passage: Passage, signal?: AbortSignal) => Promise<PlayOutcome>
}

/** Plays on YouTube's own page. It keeps to the tab that it began in, and shows it only that once. */
export function createPlayerTab(): PlayerTab {
  let ownTabId: number | undefined

  async function open({ youtubeVideoId, startMs }: Passage, signal?: AbortSignal): Promise<number> {
    const url = `${watchLink(youtubeVideoId)}&t=${Math.floor(startMs / 1000)}`
    const tabs = await findYouTubeTabs({ currentWindow: true })
    const tab =
      tabs.find(({ id }) => id === ownTabId) ??
      tabs.find(({ isActive }) => isActive) ??
      tabs.find((other) => other.youtubeVideoId === youtubeVideoId)
    if (!tab) return (await browser.tabs.create({ url })).id ?? browser.tabs.TAB_ID_NONE

    if (tab.id !== ownTabId) await browser.tabs.update(tab.id, { active: true })
    if (await shows(tab.id, youtubeVideoId)) return tab.id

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
      ownTabId = tabId

      const deadline = Date.now() + LOAD_LIMIT_MS
      while (!signal?.aborted && !(await shows(tabId, passage.youtubeVideoId))) {
        if (Date.now() > deadline) return { type: 'unplayable', reason: 'YouTube did not load' }
        await delay(LOAD_POLL_MS)
      }
      if (signal?.aborted) return { type: 'left' }
      // No answer comes if the person closes the tab or goes to another site.
      return messages.sendMessage('play', passage, tabId).catch(() => ({ type: 'left' }))
    }
  }
}

async function shows(tabId: number, youtubeVideoId: string): Promise<boolean> {
  const shown = await messages.sendMessage('getVideoId', undefined, tabId).catch(() => null)
  return shown === youtubeVideoId
}

/** Where the video in this window's front tab is. Null while it loads, and during an ad. */
export async function readWatchedPosition(): Promise<number | null> {
  const [tab] = await findYouTubeTabs({ active: true, currentWindow: true })
  const playback = tab && (await messages.sendMessage('getPlayback', undefined, tab.id))
  return playback?.positionMs ?? null
}
