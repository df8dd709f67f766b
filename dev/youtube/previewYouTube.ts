import { ServiceError, videoMatchSchema, type YouTube } from '@cuepin/core'
import { ANSWER_TIMEOUT_MS } from '@cuepin/youtube/send'
import { delay } from 'es-toolkit'
import { captionsOf, type SampleVideo } from '../sample/videos.ts'
import { createCatalogue, type Behaviour } from './catalogue.ts'

const catalogue = createCatalogue()

/**
 * Stands in for the whole client, where `standInYouTube` stands behind the real one. In a browser,
 * Metro's Fast Refresh trips over the import circles of youtubei.js.
 */
export const previewYouTube: YouTube & { behaviour: Behaviour } = {
  behaviour: 'answering',
  facts: findVideo,

  captions: async (id) => {
    const video = await findVideo(id)
    if (video.script.length === 0) throw new ServiceError('no-captions')
    return captionsOf(video)
  },

  search: async ({ title, channel }) => {
    await behave()
    return catalogue.search(`${title} ${channel}`).map((video) => videoMatchSchema.parse(video))
  }
}

async function findVideo(id: string): Promise<SampleVideo> {
  await behave()
  const video = catalogue.find(id)
  if (!video) throw new ServiceError('video-unavailable')
  return video
}

async function behave(): Promise<void> {
  if (previewYouTube.behaviour === 'blocking') throw new ServiceError('youtube-blocked')
  if (previewYouTube.behaviour === 'hanging') {
    await delay(ANSWER_TIMEOUT_MS)
    throw new ServiceError('youtube-failed')
  }
}
