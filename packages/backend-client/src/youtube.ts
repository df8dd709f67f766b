import { captionsSchema, videoFactsSchema, videoMatchesSchema, type YouTube } from '@cuepin/core'
import type { z } from 'zod'
import type { Call } from './http.ts'

/** YouTube by way of a server whose operator has switched its access on. */
export function youtubeCalls(call: Call): YouTube {
  // A POST keeps the video out of the access log of any proxy on the way.
  const post = <Reply>(schema: z.ZodType<Reply>, url: string, data: object): Promise<Reply> =>
    call(schema, { method: 'POST', url, data })

  return {
    captions: async (youtubeVideoId) =>
      (await post(captionsSchema, '/videos/captions', { youtubeVideoId })).lines,
    facts: (youtubeVideoId) => post(videoFactsSchema, '/videos/facts', { youtubeVideoId }),
    search: async (video, language) =>
      (await post(videoMatchesSchema, '/videos/search', { ...video, language })).matches
  }
}
