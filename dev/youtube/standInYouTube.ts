import { formatTime, searchWords } from '@cuepin/core'
import type { Send, YouTubeRequest } from '@cuepin/youtube/send'
import { captionsOf, sampleVideos, type SampleVideo } from '../sample/videos.ts'
import {
  captionTrack,
  playerAnswer,
  refusedPlayerAnswer,
  searchAnswer,
  timedTextAnswer,
  videoResult,
  VISITOR_ANSWER
} from './answers.ts'

export const BEHAVIOURS = ['answering', 'blocking', 'hanging'] as const

export interface StandInYouTube {
  behaviour: (typeof BEHAVIOURS)[number]
  /** The endpoint of each request so far, such as "search". */
  requests: string[]
  send: Send
}

/** YouTube's endpoints, over the sample videos. The real client talks to it. */
export function createStandInYouTube(
  originals: SampleVideo[] = Object.values(sampleVideos)
): StandInYouTube {
  const videos = originals.flatMap((video) => [video, repostOf(video)])
  const standIn: StandInYouTube = {
    behaviour: 'answering',
    requests: [],
    send: (request) => {
      const endpoint = /(\w+)(\?|$)/.exec(request.path)?.[1] ?? ''
      standIn.requests.push(endpoint)
      if (standIn.behaviour === 'hanging') return new Promise(() => {})
      if (standIn.behaviour === 'blocking') return Promise.resolve({ status: 429, body: '' })
      const body = JSON.stringify(answerTo(endpoint, request, videos))
      return Promise.resolve({ status: 200, body })
    }
  }
  return standIn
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

function answerTo(endpoint: string, { path, body }: YouTubeRequest, videos: SampleVideo[]): object {
  const { query = '', videoId } = JSON.parse(body ?? '{}') as { query?: string; videoId?: string }
  if (endpoint === 'visitor_id') return VISITOR_ANSWER
  if (endpoint === 'search') return searchAnswer(videosLike(query, videos).map(resultOf))

  const id = videoId ?? /[?&]v=([\w-]+)/.exec(path)?.[1]
  const video = videos.find(({ youtubeVideoId }) => youtubeVideoId === id)
  if (!video) return refusedPlayerAnswer('ERROR', 'This video is unavailable')
  if (endpoint === 'timedtext') return timedTextAnswer(captionsOf(video))

  const captionTracks = video.script.length > 0 ? [captionTrack(video.youtubeVideoId, 'en')] : []
  return playerAnswer(video, { captionTracks })
}

function videosLike(query: string, videos: SampleVideo[]): SampleVideo[] {
  const words = searchWords(query)
  return videos.filter(({ title, channel }) => {
    const text = searchWords(`${title} ${channel}`).join(' ')
    return words.filter((word) => text.includes(word)).length > words.length / 2
  })
}

function resultOf({ youtubeVideoId, title, channel, durationMs }: SampleVideo): object {
  return videoResult(youtubeVideoId, title, channel, formatTime(durationMs))
}
