import { watchLink, type VideoFacts } from '@cuepin/core'
import axios from 'axios'
import { z } from 'zod'

const oembedSchema = z.object({ title: z.string(), author_name: z.string() })

/** Null when YouTube does not say: offline, or the video is private, gone or not embeddable. */
export type LookUpTitle = (
  youtubeVideoId: string
) => Promise<Pick<VideoFacts, 'title' | 'channel'> | null>

export function createTitleLookUp(oembedUrl = 'https://www.youtube.com/oembed'): LookUpTitle {
  return async (youtubeVideoId) => {
    try {
      const params = { format: 'json', url: watchLink(youtubeVideoId) }
      const { data } = await axios.get<unknown>(oembedUrl, { params, timeout: 8000 })
      const { title, author_name: channel } = oembedSchema.parse(data)
      return { title, channel }
    } catch {
      return null
    }
  }
}
