import { z } from 'zod'
import { YOUTUBE_VIDEO_ID } from '../links/youtubeLinks.ts'
import { onOneLine } from '../text/characters.ts'
import { idSchema, instantSchema, textSchema } from './fields.ts'

export const youtubeVideoIdSchema = z.string().regex(YOUTUBE_VIDEO_ID)

/** YouTube's app, site and oEmbed differ in the marks that they put around a name. */
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

function tidyName(name: string): string {
  return onOneLine(name.replace(DIRECTION_MARKS, '')).normalize('NFC')
}

export const videoSchema = z.object({
  id: idSchema,
  youtubeVideoId: youtubeVideoIdSchema.nullable(),
  /** Blank when YouTube's media session gave none. Show it through `videoTitle`. */
  title: textSchema('A title', 500).overwrite(tidyName),
  channel: textSchema("A channel's name", 200).overwrite(tidyName),
  durationMs: z.int().positive().nullable(),
  /** The day of upload, as YYYY-MM-DD. */
  uploadedOn: z.iso.date().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Video = z.infer<typeof videoSchema>

export const videoFactsSchema = videoSchema.omit({ id: true, createdAt: true, updatedAt: true })

/** What a player, a look-up or a person knows of a video. */
export type VideoFacts = z.infer<typeof videoFactsSchema>

export const UNKNOWN_VIDEO: VideoFacts = {
  youtubeVideoId: null,
  title: '',
  channel: '',
  durationMs: null,
  uploadedOn: null
}

export function videoTitle({ title }: Pick<Video, 'title'>): string {
  return title || 'Untitled video'
}

/** Channels reuse titles, so two known durations more than 2 s apart mean two videos. */
export function durationsAgree(firstMs: number | null, secondMs: number | null): boolean {
  return firstMs === null || secondMs === null || Math.abs(firstMs - secondMs) <= 2000
}

/** The video with whatever it lacks taken from other facts, unless those have another link. */
export function fillVideoGaps(video: Video, other: VideoFacts): Video {
  const youtubeVideoId = video.youtubeVideoId ?? other.youtubeVideoId
  if (other.youtubeVideoId && other.youtubeVideoId !== youtubeVideoId) return video
  return {
    ...video,
    youtubeVideoId,
    title: video.title || other.title,
    channel: video.channel || other.channel,
    durationMs: video.durationMs ?? other.durationMs,
    uploadedOn: video.uploadedOn ?? other.uploadedOn
  }
}
