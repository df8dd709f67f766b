import { z } from 'zod'
import { durationsAgree, videoSchema, youtubeVideoIdSchema } from '../model/video.ts'
import { foldText } from '../text/fold.ts'

export const videoSearchSchema = videoSchema.pick({ title: true, channel: true, durationMs: true })

export const videoMatchSchema = videoSearchSchema.extend({ youtubeVideoId: youtubeVideoIdSchema })

export const videoMatchesSchema = z.object({ matches: z.array(videoMatchSchema) })

export type VideoSearch = z.infer<typeof videoSearchSchema>
export type VideoMatch = z.infer<typeof videoMatchSchema>

/** Which of "title", "channel" and "length" a match shares with the video that was searched for. */
export function sharedFacts(search: VideoSearch, match: VideoMatch): string[] {
  const hasSame = (fact: 'title' | 'channel'): boolean =>
    search[fact] !== '' && foldText(search[fact]) === foldText(match[fact])
  const areLengthsKnown = search.durationMs !== null && match.durationMs !== null

  return [
    hasSame('title') && 'title',
    hasSame('channel') && 'channel',
    areLengthsKnown && durationsAgree(search.durationMs, match.durationMs) && 'length'
  ].filter((fact) => fact !== false)
}
