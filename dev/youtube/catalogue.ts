import { searchWords } from '@cuepin/core'
import { sampleVideos, type SampleVideo } from '../sample/videos.ts'

export const BEHAVIOURS = ['answering', 'blocking', 'hanging'] as const

export type Behaviour = (typeof BEHAVIOURS)[number]

/** The videos that a stand-in for YouTube knows. */
export interface Catalogue {
  find: (youtubeVideoId: string | undefined) => SampleVideo | undefined
  search: (query: string) => SampleVideo[]
}

export function createCatalogue(originals: SampleVideo[] = Object.values(sampleVideos)): Catalogue {
  const videos = originals.flatMap((video) => [video, repostOf(video)])
  return {
    find: (id) => videos.find(({ youtubeVideoId }) => youtubeVideoId === id),
    search: (query) => {
      const words = searchWords(query)
      return videos.filter(({ title, channel }) => {
        const text = searchWords(`${title} ${channel}`).join(' ')
        return words.filter((word) => text.includes(word)).length > words.length / 2
      })
    }
  }
}

/** A shorter copy with no captions, so that a search has more than one result. */
function repostOf(video: SampleVideo): SampleVideo {
  return {
    ...video,
    youtubeVideoId: video.youtubeVideoId.replace('Sample', 'Repost'),
    title: `${video.title} (highlights)`,
    channel: 'Best Bits Daily',
    durationMs: video.durationMs / 2,
    script: []
  }
}
