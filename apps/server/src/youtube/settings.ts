import type { YouTube } from '@cuepin/core'
import { sendWith } from '@cuepin/youtube/send'
import { z } from 'zod'

export const youtubeSettingsSchema = z.object({
  YOUTUBE_ACCESS: z.stringbool({ error: 'Expected on or off' }).default(false),
  YOUTUBE_PROXY_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' })
    .optional()
})

type YouTubeSettings = z.infer<typeof youtubeSettingsSchema>

/** Null unless the operator has switched it on. */
export async function loadYouTube(settings: YouTubeSettings): Promise<YouTube | null> {
  if (!settings.YOUTUBE_ACCESS) return null
  // youtubei.js is slow to load, so a server that does not use it does not load it.
  const { createYouTube } = await import('@cuepin/youtube')
  const { fetchThrough } = await import('./fetchThrough.ts')
  return createYouTube(sendWith(fetchThrough(settings.YOUTUBE_PROXY_URL)))
}
