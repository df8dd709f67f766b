import { watchLink, type LookUpTitle } from '@cuepin/core'
import axios from 'axios'
import { z } from 'zod'

const oembedSchema = z.object({ title: z.string(), author_name: z.string() })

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
