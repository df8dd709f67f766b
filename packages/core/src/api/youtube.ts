import { z } from 'zod'
import { positionSchema } from '../model/fields.ts'
import { videoSchema, youtubeVideoIdSchema, type VideoFacts } from '../model/video.ts'
import { foldText } from '../text/fold.ts'
import type { TranscriptLine } from '../transcripts/lines.ts'
import { durationsAgree } from '../videos/compareVideos.ts'

export const videoSearchSchema = videoSchema.pick({ title: true, channel: true, durationMs: true })

export const videoMatchSchema = videoSearchSchema.extend({
  youtubeVideoId: youtubeVideoIdSchema,
  /** What else a player may name as a collaboration's channel. */
  otherChannelNames: z.array(videoSchema.shape.channel).default([])
})

export const videoMatchesSchema = z.object({ matches: z.array(videoMatchSchema) })

export const captionsSchema = z.object({
  lines: z.array(z.object({ startMs: positionSchema, text: z.string() }))
})

export type VideoSearch = z.infer<typeof videoSearchSchema>
export type VideoMatch = z.infer<typeof videoMatchSchema>

/** All that Cuepin asks of YouTube's unofficial interface. A failure's code is a `FailureCode`. */
export interface YouTube {
  /** In the language that the video was made in, where there is such a track. */
  captions: (youtubeVideoId: string) => Promise<TranscriptLine[]>
  facts: (youtubeVideoId: string) => Promise<VideoFacts>
  /** The best few matches, the likeliest first. YouTube translates titles into the language. */
  search: (video: VideoSearch, language: string) => Promise<VideoMatch[]>
}

/** Which of "title", "channel" and "length" a match shares with the video that was searched for. */
export function sharedFacts(search: VideoSearch, match: VideoMatch): string[] {
  const isAmong = (name: string, names: string[]): boolean =>
    name !== '' && names.map(foldText).includes(foldText(name))

  const facts: string[] = []
  if (isAmong(search.title, [match.title])) facts.push('title')
  if (isAmong(search.channel, channelNamesOf(match))) facts.push('channel')
  if (hasSameLength(search, match)) facts.push('length')
  return facts
}

/** The only match with the video's length and, to the letter, its title and channel. */
export function certainMatch(search: VideoSearch, matches: VideoMatch[]): VideoMatch | null {
  const [first, second] = matches.filter(
    (match) =>
      match.title === search.title &&
      channelNamesOf(match).includes(search.channel) &&
      hasSameLength(search, match)
  )
  return first && !second ? first : null
}

function channelNamesOf({ channel, otherChannelNames }: VideoMatch): string[] {
  return [channel, ...otherChannelNames]
}

function hasSameLength({ durationMs }: VideoSearch, match: VideoMatch): boolean {
  const areBothKnown = durationMs !== null && match.durationMs !== null
  return areBothKnown && durationsAgree(durationMs, match.durationMs)
}
