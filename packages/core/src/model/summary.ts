import { z } from 'zod'
import { fitsCharacters } from '../text/characters.ts'
import { idSchema, instantSchema, positionSchema, textSchema } from './fields.ts'
import { youtubeVideoIdSchema } from './video.ts'

export const MAX_SUMMARY_CHARACTERS = 1200

export const summarySchema = z.object({
  /** A clip has one summary, which carries the clip's id. */
  id: idSchema,
  status: z.enum(['requested', 'ready', 'failed']),
  /** The last text that was made. It stays while another is requested, and if that one fails. */
  text: textSchema('A summary', MAX_SUMMARY_CHARACTERS * 10)
    .refine((text) => fitsCharacters(text, MAX_SUMMARY_CHARACTERS), 'The summary is too long')
    .nullable(),
  model: textSchema("A model's name", 200),
  errorCode: textSchema('An error code', 40).nullable(),
  /** The video and range that the text covers. */
  youtubeVideoId: youtubeVideoIdSchema.nullable().default(null),
  startMs: positionSchema,
  endMs: positionSchema,
  /** Tells whether the words have changed since the text was made from them. */
  wordsHash: idSchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Summary = z.infer<typeof summarySchema>

/**
 * The later summary stands, but one with no text always gives way, even to an older one from a
 * backup.
 */
export function mergeSummaries(stored: Summary, incoming: Summary): Summary {
  return stored.text === null || incoming.updatedAt > stored.updatedAt ? incoming : stored
}

/**
 * For a clip that is being deleted. The server makes no summary of a deleted clip, so an open
 * request would show as waiting for ever once the clip is restored.
 */
export function withRequestEnded(summary: Summary): Summary {
  if (summary.status !== 'requested') return summary
  return { ...summary, status: 'failed', errorCode: 'timed-out' }
}

/** A stretch of one video. */
export type Passage = Pick<Summary, 'youtubeVideoId' | 'startMs' | 'endMs'>

export function isSamePassage(first: Passage, second: Passage): boolean {
  return (
    first.youtubeVideoId === second.youtubeVideoId &&
    first.startMs === second.startMs &&
    first.endMs === second.endMs
  )
}
