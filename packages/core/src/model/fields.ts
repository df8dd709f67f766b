import { z } from 'zod'
import { countOf, storableText } from '../text/characters.ts'

/** Lower case only, so that SQLite's text and PostgreSQL's uuid agree on which ids are equal. */
export const idSchema = z.uuid().lowercase()

/** Milliseconds since 1970, no later than `Date` can hold. */
export const instantSchema = z.int().min(0).max(8.64e15)

/** Milliseconds from the start of a video. */
export const positionSchema = z.int().min(0)

/** Text past its limit meets no later check, since some are slow on megabytes. */
export function textSchema(what: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(storableText)
    .max(maxLength, {
      error: `${what} holds at most ${countOf(maxLength, 'character')}`,
      abort: true
    })
}
