import { z } from 'zod'
import { idSchema, instantSchema, positionSchema, textSchema } from './fields.ts'

/** About an hour and a half of speech. */
export const MAX_SPOKEN_WORDS_LENGTH = 100_000

export const spokenWordsSchema = z.object({
  /** A clip has one row of spoken words, which carries the clip's id. */
  id: idSchema,
  text: textSchema('The text of the spoken words', MAX_SPOKEN_WORDS_LENGTH),
  source: z.enum(['captions', 'pasted']),
  /** The range that the text covers. */
  startMs: positionSchema,
  endMs: positionSchema,
  updatedAt: instantSchema
})

export type SpokenWords = z.infer<typeof spokenWordsSchema>
