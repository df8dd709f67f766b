import { videoMatchesSchema, type VideoMatch, type VideoSearch } from '@cuepin/core'
import type { Call } from './http.ts'

export interface VideoCalls {
  /** The best few matches on YouTube, the likeliest first. */
  search: (search: VideoSearch) => Promise<VideoMatch[]>
}

export function videoCalls(call: Call): VideoCalls {
  return {
    // A POST keeps the title out of the access log of any proxy on the way.
    search: async (data) =>
      (await call(videoMatchesSchema, { method: 'POST', url: '/videos/search', data })).matches
  }
}
