import { z } from 'zod'
import { idSchema, instantSchema, positionSchema, textSchema } from './fields.ts'
import { isSamePassage, type Passage } from './summary.ts'
import { youtubeVideoIdSchema } from './video.ts'

/** About an hour and a half of speech. */
export const MAX_SPOKEN_WORDS_LENGTH = 100_000

export const spokenWordsSchema = z.object({
  /** A clip has one row of spoken words, which carries the clip's id. */
  id: idSchema,
  /** Blank when the person cleared the words, or the server found none. */
  text: textSchema('The text of the spoken words', MAX_SPOKEN_WORDS_LENGTH),
  source: z.enum(['captions', 'pasted']),
  /** Why the server's last look at the captions gave no words. */
  errorCode: textSchema('An error code', 40).nullable().default(null),
  /** The video and range that the text covers. Pasted words name no video. */
  youtubeVideoId: youtubeVideoIdSchema.nullable().default(null),
  startMs: positionSchema,
  endMs: positionSchema,
  updatedAt: instantSchema
})

export type SpokenWords = z.infer<typeof spokenWordsSchema>

/** What the person pasted, which captions never replace. Blank if they pasted nothing. */
export function pastedText(words: SpokenWords | null): string {
  return words?.source === 'pasted' ? words.text : ''
}

/** The later words stand, except that captions never replace pasted ones unless those are blank. */
export function mergeSpokenWords(stored: SpokenWords, incoming: SpokenWords): SpokenWords {
  const later = incoming.updatedAt > stored.updatedAt ? incoming : stored
  if (stored.source === incoming.source) return later
  const pasted = stored.source === 'pasted' ? stored : incoming
  return pasted.text.trim() ? pasted : later
}

/** Whether the server has yet to look at the captions for this passage. */
export function awaitsCaptions(words: SpokenWords | null, passage: Passage): boolean {
  if (pastedText(words)) return false
  if (!words || words.youtubeVideoId !== passage.youtubeVideoId) return true
  // Any other failure is about the whole video, so a trim changes nothing.
  const dependsOnRange = [null, 'no-speech', 'too-long'].includes(words.errorCode)
  return dependsOnRange && !isSamePassage(words, passage)
}

/** YouTube's transcript is copied with each line's time on a line of its own. */
export function withoutTranscriptTimes(pasted: string): string {
  return pasted.replace(/(?:^|\r?\n)\d{1,2}(?::\d\d){1,2}\r?\n/g, ' ').trim()
}
