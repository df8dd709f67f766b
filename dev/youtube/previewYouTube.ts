import { ServiceError, videoMatchSchema, type YouTube } from '@cuepin/core'
import { ANSWER_TIMEOUT_MS } from '@cuepin/youtube/send'
import { delay } from 'es-toolkit'
import { captionsOf, type SampleVideo } from '../sample/videos.ts'
import { createCatalogue, type Behaviour } from './catalogue.ts'

const catalogue = createCatalogue()

/**
 * Replaces the whole YouTube client in the preview. Tests run the real client against
 * `standInYouTube`, but in a browser Metro's Fast Refresh fails on youtubei.js's circular imports.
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
    await failUnlessAnswering()
    return catalogue.search(`${title} ${channel}`).map((video) => videoMatchSchema.parse(video))
  }
}

async function findVideo(id: string): Promise<SampleVideo> {
  await failUnlessAnswering()
  const video = catalogue.find(id)
  if (!video) throw new ServiceError('video-unavailable')
  return video
}

async function failUnlessAnswering(): Promise<void> {
  if (previewYouTube.behaviour === 'blocking') throw new ServiceError('youtube-blocked')
  if (previewYouTube.behaviour === 'hanging') {
    await delay(ANSWER_TIMEOUT_MS)
    throw new ServiceError('youtube-failed')
  }
}
