import { InputError, ServiceError, type YouTube } from '@cuepin/core'
import { fetchCaptions } from './fetchCaptions.ts'
import { createPlayer, fetchFacts } from './player.ts'
import { searchVideos } from './searchVideos.ts'
import type { Send } from './send.ts'

/** YouTube through the endpoints that its own apps use. Making it sends no request. */
export function createYouTube(send: Send): YouTube {
  const player = createPlayer(send)
  return {
    captions: (videoId) => fetchCaptions(send, player, videoId).catch(throwWithReason),
    facts: (videoId) => fetchFacts(player, videoId).catch(throwWithReason),
    search: (video, language) => searchVideos(send, video, language).catch(throwWithReason)
  }
}

function throwWithReason(error: unknown): never {
  if (error instanceof ServiceError || error instanceof InputError) throw error
  throw new ServiceError('youtube-failed', 'The answer could not be read', error)
}
