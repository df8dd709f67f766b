import { z } from 'zod'
import { idSchema, instantSchema, positionSchema, textSchema } from './fields.ts'
import { youtubeVideoIdSchema } from './video.ts'

/** About an hour and a half of speech. */
export const MAX_SPOKEN_WORDS_LENGTH = 100_000

export const spokenWordsSchema = z.object({
  /** A clip has one row of spoken words, which carries the clip's id. */
  id: idSchema,
  /** Blank when the person cleared the words, or the transcript has none. */
  text: textSchema('The text of the spoken words', MAX_SPOKEN_WORDS_LENGTH),
  /** 'captions' are cut from the video's transcript, wherever that came from. */
  source: z.enum(['captions', 'pasted']),
  /** Why the transcript gave no words. */
  errorCode: textSchema('An error code', 40).nullable().default(null),
  /** The video and range that the text covers. Words pasted with no link name no video. */
  youtubeVideoId: youtubeVideoIdSchema.nullable().default(null),
  startMs: positionSchema,
  endMs: positionSchema,
  /**
   * When the person last cleared their pasted words. The captions that fill the clip afterwards
   * keep this time, so that another device's copy of the pasted words does not come back.
   */
  clearedAt: instantSchema.default(0),
  updatedAt: instantSchema
})

export type SpokenWords = z.infer<typeof spokenWordsSchema>

/** What the person pasted, which captions never replace. Blank if they pasted nothing. */
export function pastedText(words: SpokenWords | null): string {
  return words?.source === 'pasted' ? words.text : ''
}

/** The later words stand, except that captions never replace pasted ones until those are cleared. */
export function mergeSpokenWords(stored: SpokenWords, incoming: SpokenWords): SpokenWords {
  const later = incoming.updatedAt > stored.updatedAt ? incoming : stored
  if (stored.source === incoming.source) return later
  const [pasted, captions] = stored.source === 'pasted' ? [stored, incoming] : [incoming, stored]
  const isCleared = !pasted.text.trim() || captions.clearedAt > pasted.updatedAt
  return isCleared ? later : pasted
}
