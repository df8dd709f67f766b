import { searchWords, ServiceError, type YouTube } from '@cuepin/core'
import { captionsOf, sampleVideos, type SampleVideo } from '../sample/videos.ts'

/** Each sample has a shorter copy with no captions, so that "Find link" has a choice to offer. */
const videos = Object.values<SampleVideo>(sampleVideos).flatMap((video) => [
  video,
  {
    ...video,
    youtubeVideoId: video.youtubeVideoId.replace('Sample', 'Repost'),
    title: `${video.title} (highlights)`,
    channel: 'Best Bits Daily',
    durationMs: video.durationMs / 2,
    script: []
  }
])

function findVideo(id: string): Promise<SampleVideo> {
  const video = videos.find(({ youtubeVideoId }) => youtubeVideoId === id)
  return video ? Promise.resolve(video) : Promise.reject(new ServiceError('video-unavailable'))
}

/** A YouTube that holds only the sample videos. */
export const sampleYouTube: YouTube = {
  facts: findVideo,

  captions: async (id) => {
    const video = await findVideo(id)
    if (video.script.length === 0) throw new ServiceError('no-captions')
    return captionsOf(video)
  },

  search: (wanted) => {
    const words = searchWords(`${wanted.title} ${wanted.channel}`)
    const matches = videos.filter(({ title, channel }) => {
      const text = searchWords(`${title} ${channel}`).join(' ')
      return words.filter((word) => text.includes(word)).length > words.length / 2
    })
    return Promise.resolve(
      matches.map(({ script, uploadedOn, ...match }) => ({ ...match, otherChannelNames: [] }))
    )
  }
}
