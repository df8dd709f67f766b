import type { YouTubeConnection } from '@cuepin/session'
import { sendWith } from '@cuepin/youtube/send'

// Metro inlines the setting and drops the dead branch, so a build that says "off" has no youtubei.js.
export const youtubeConnection: YouTubeConnection | null =
  process.env.EXPO_PUBLIC_YOUTUBE_ACCESS === 'off'
    ? null
    : {
        language: () => new Intl.DateTimeFormat().resolvedOptions().locale,
        load: async () => {
          const { createYouTube } = await import('@cuepin/youtube')
          return createYouTube(sendWith(fetch))
        }
      }
