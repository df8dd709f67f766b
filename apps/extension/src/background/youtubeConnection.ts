import { ServiceError } from '@cuepin/core'
import type { YouTubeConnection } from '@cuepin/session'
// A service worker may not import a module later, so this one cannot wait until it is needed.
import { createYouTube } from '@cuepin/youtube'
import type { YouTubeAnswer, YouTubeRequest } from '@cuepin/youtube/send'
import { withTimeout } from 'es-toolkit'
import { messages } from '@/messages/messages'
import { findYouTubeTabs } from '@/services/youtubeTabs'

const TAB_TIMEOUT_MS = 5000

/** YouTube refuses requests from an extension's own origin, so they go through one of its tabs. */
export const youtubeConnection: YouTubeConnection = {
  language: () => navigator.language,
  load: () => Promise.resolve(createYouTube(sendThroughTab))
}

async function sendThroughTab(request: YouTubeRequest): Promise<YouTubeAnswer> {
  const tabId = await withTimeout(findListeningTab, TAB_TIMEOUT_MS).catch(() => {
    throw new ServiceError('youtube-no-tab')
  })
  return messages.sendMessage('sendToYouTube', request, tabId)
}

/** The first tab to answer, since one that is loading, frozen or discarded does not. */
async function findListeningTab(): Promise<number> {
  const tabs = await findYouTubeTabs({ discarded: false })
  return Promise.any(
    tabs.map(({ id }) => messages.sendMessage('getVideoId', undefined, id).then(() => id))
  )
}
