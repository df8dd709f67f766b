// The two calls that go straight to YouTube's public addresses, and not to a Cuepin server.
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

/** A small JPEG as a `data:` address. Null when it cannot be had, such as offline. */
export async function downloadPicture(url: string): Promise<string | null> {
  try {
    const { data } = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: 5000
    })
    return `data:image/jpeg;base64,${btoa(String.fromCharCode(...new Uint8Array(data)))}`
  } catch {
    return null
  }
}
