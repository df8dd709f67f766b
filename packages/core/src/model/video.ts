import { z } from 'zod'
import { YOUTUBE_VIDEO_ID } from '../links/youtubeLinks.ts'
import { onOneLine } from '../text/characters.ts'
import { idSchema, instantSchema, textSchema } from './fields.ts'

export const youtubeVideoIdSchema = z.string().regex(YOUTUBE_VIDEO_ID)

export const videoSchema = z.object({
  id: idSchema,
  youtubeVideoId: youtubeVideoIdSchema.nullable(),
  /** Blank when YouTube's media session gave none. Show it through `videoTitle`. */
  title: textSchema('A title', 500).overwrite(onOneLine),
  channel: textSchema("A channel's name", 200).overwrite(onOneLine),
  durationMs: z.int().positive().nullable(),
  /** The day of upload, as YYYY-MM-DD. */
  uploadedOn: z.iso.date().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Video = z.infer<typeof videoSchema>

/** What a player, a look-up or a person knows of a video. */
export type VideoFacts = Omit<Video, 'id' | 'createdAt' | 'updatedAt'>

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

/** The video with whatever it lacks taken from other facts about it. */
export function fillVideoGaps(video: Video, other: VideoFacts): Video {
  return {
    ...video,
    youtubeVideoId: video.youtubeVideoId ?? other.youtubeVideoId,
    title: video.title || other.title,
    channel: video.channel || other.channel,
    durationMs: video.durationMs ?? other.durationMs,
    uploadedOn: video.uploadedOn ?? other.uploadedOn
  }
}
