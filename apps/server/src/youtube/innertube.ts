import {
  knownDuration,
  videoFactsSchema,
  videoMatchSchema,
  type VideoFacts,
  type VideoMatch
} from '@cuepin/core'
import { Innertube, Log, YTNodes } from 'youtubei.js'
import { ServiceError } from '../serviceError.ts'
import { fetchCaptions } from './fetchCaptions.ts'
import type { YouTube } from './youtube.ts'
import { createYouTubeFetch, type Transport } from './youtubeFetch.ts'

/** YouTube through the endpoints that its own apps use. Making it sends no request. */
export async function createInnertube(transport: Transport, timeoutMs = 10_000): Promise<YouTube> {
  // Its warnings quote whole search results, and our logs hold no titles.
  Log.setLevel(Log.Level.NONE)
  const innertube = await Innertube.create({
    fetch: createYouTubeFetch(transport, timeoutMs),
    generate_session_locally: true,
    retrieve_innertube_config: false,
    retrieve_player: false
  })

  return {
    captions: (videoId) => fetchCaptions(innertube, videoId).catch(asServiceError),
    facts: (videoId) => fetchFacts(innertube, videoId).catch(asServiceError),
    search: (query) => search(innertube, query).catch(asServiceError)
  }
}

function asServiceError(error: unknown): never {
  if (error instanceof ServiceError) throw error
  throw new ServiceError('youtube-failed', 'The answer could not be read', error)
}

/** Asks as the website does. That answer has the upload date, even where it refuses to play. */
async function fetchFacts(innertube: Innertube, youtubeVideoId: string): Promise<VideoFacts> {
  const { basic_info: info } = await innertube.getBasicInfo(youtubeVideoId)
  return videoFactsSchema.parse({
    youtubeVideoId,
    title: info.title ?? '',
    channel: info.author ?? '',
    durationMs: knownDuration((info.duration ?? 0) * 1000),
    // The watch page shows the day that a video was published, and a citation follows the page.
    uploadedOn: info.publish_date?.slice(0, 'YYYY-MM-DD'.length) ?? null
  })
}

async function search(innertube: Innertube, query: string): Promise<VideoMatch[]> {
  const { results } = await innertube.search(query, { type: 'video' })
  return results.filterType(YTNodes.Video).flatMap((video) => {
    const match = videoMatchSchema.safeParse({
      youtubeVideoId: video.video_id,
      title: video.title.text,
      channel: video.author.name,
      durationMs: knownDuration(video.duration.seconds * 1000)
    })
    return match.data ?? []
  })
}
