import type { TimeRange, VideoFacts, VideoMatch } from '@cuepin/core'

/** A word or a line of the captions, and when it is spoken. */
export interface Cue extends TimeRange {
  text: string
}

/** All that the server asks of YouTube. Every failure is a `ServiceError`. */
export interface YouTube {
  /** In the language that the video is spoken in, where there is such a track. */
  captions: (youtubeVideoId: string) => Promise<Cue[]>
  facts: (youtubeVideoId: string) => Promise<VideoFacts>
  /** In YouTube's own order. */
  search: (query: string) => Promise<VideoMatch[]>
}
