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

export const MAX_TITLE_LENGTH = 500
export const MAX_CHANNEL_LENGTH = 200

/** Blank when nothing has given one. Show it through `videoTitle`. */
const titleSchema = textSchema('A title', MAX_TITLE_LENGTH).overwrite(tidyName)
const channelSchema = textSchema("A channel's name", MAX_CHANNEL_LENGTH).overwrite(tidyName)

export const videoFactsSchema = z.object({
  youtubeVideoId: youtubeVideoIdSchema.nullable(),
  title: titleSchema,
  channel: channelSchema,
  durationMs: z.int().positive().nullable(),
  /** The day of upload, as YYYY-MM-DD. */
  uploadedOn: z.iso.date().nullable()
})

/** What a player, a look-up or a person knows of a video. */
export type VideoFacts = z.infer<typeof videoFactsSchema>

/** What a person typed over a fact: null if they typed nothing, and blank if they cleared it. */
const corrections = {
  correctedTitle: titleSchema.nullable().default(null),
  correctedChannel: channelSchema.nullable().default(null),
  correctedUploadedOn: z.iso.date().or(z.literal('')).nullable().default(null)
}

/** What was seen of a video when a clip was made, which is never rewritten, and its link. */
export const videoSchema = z.object({
  id: idSchema,
  ...videoFactsSchema.shape,
  ...corrections,
  /**
   * - 'capture': later captures of the video join this row, and its link serves them all.
   * - 'clip': for clips that came with their link or were changed alone. No capture joins it.
   * - 'unknown': from a client such as 0.1.0, which writes corrections over what was seen.
   */
  origin: z.enum(['capture', 'clip', 'unknown']).default('unknown'),
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Video = z.infer<typeof videoSchema>

/** What is known of one YouTube video. Only a source that names its id gives these facts. */
export const youtubeVideoSchema = z.object({
  /** Always `youtubeRowId(youtubeVideoId)`. */
  id: idSchema,
  ...videoFactsSchema.shape,
  youtubeVideoId: youtubeVideoIdSchema,
  ...corrections,
  updatedAt: instantSchema
})

export type YouTubeVideo = z.infer<typeof youtubeVideoSchema>

export type Corrections = Pick<Video, keyof typeof corrections>

export const NO_CORRECTIONS: Corrections = {
  correctedTitle: null,
  correctedChannel: null,
  correctedUploadedOn: null
}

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

export function factsOf(row: VideoFacts): VideoFacts {
  const { youtubeVideoId, title, channel, durationMs, uploadedOn } = row
  return { youtubeVideoId, title, channel, durationMs, uploadedOn }
}

export function correctionsOf(row: Corrections): Corrections {
  const { correctedTitle, correctedChannel, correctedUploadedOn } = row
  return { correctedTitle, correctedChannel, correctedUploadedOn }
}
