import { formatTime } from '@cuepin/core'
import type { Send, YouTubeRequest } from '@cuepin/youtube/send'
import { captionsOf, type SampleVideo } from '../sample/videos.ts'
import {
  captionTrack,
  playerAnswer,
  refusedPlayerAnswer,
  searchAnswer,
  timedTextAnswer,
  videoResult,
  VISITOR_ANSWER
} from './answers.ts'
import { createCatalogue, type Behaviour, type Catalogue } from './catalogue.ts'

export interface StandInYouTube {
  behaviour: Behaviour
  /** The endpoint of each request so far, such as "search". */
  requests: string[]
  send: Send
}

/** YouTube's endpoints, over the sample videos. The real client talks to it. */
export function createStandInYouTube(videos?: SampleVideo[]): StandInYouTube {
  const catalogue = createCatalogue(videos)
  const standIn: StandInYouTube = {
    behaviour: 'answering',
    requests: [],
    send: (request) => {
      const endpoint = /(\w+)(\?|$)/.exec(request.path)?.[1] ?? ''
      standIn.requests.push(endpoint)
      if (standIn.behaviour === 'hanging') return new Promise(() => {})
      if (standIn.behaviour === 'blocking') return Promise.resolve({ status: 429, body: '' })
      const body = JSON.stringify(answerTo(endpoint, request, catalogue))
      return Promise.resolve({ status: 200, body })
    }
  }
  return standIn
}

function answerTo(endpoint: string, { path, body }: YouTubeRequest, catalogue: Catalogue): object {
  const { query = '', videoId } = JSON.parse(body ?? '{}') as { query?: string; videoId?: string }
  if (endpoint === 'visitor_id') return VISITOR_ANSWER
  if (endpoint === 'search') return searchAnswer(catalogue.search(query).map(resultOf))

  const id = videoId ?? /[?&]v=([\w-]+)/.exec(path)?.[1]
  const video = catalogue.find(id)
  if (!video) return refusedPlayerAnswer('ERROR', 'This video is unavailable')
  if (endpoint === 'timedtext') return timedTextAnswer(captionsOf(video))

  const captionTracks = video.script.length > 0 ? [captionTrack(video.youtubeVideoId, 'en')] : []
  return playerAnswer(video, { captionTracks })
}

function resultOf({ youtubeVideoId, title, channel, durationMs }: SampleVideo): object {
  return videoResult(youtubeVideoId, title, channel, formatTime(durationMs))
}
