import { z } from 'zod'
import { firstCharacters, fitsCharacters, storableText } from '../text/characters.ts'
import { idSchema, instantSchema } from './fields.ts'
import { sortRankSchema } from './place.ts'

const MAX_BOARD_NAME = 40

const TOO_LONG = `A board's name holds at most ${MAX_BOARD_NAME} characters`

export const boardSchema = z.object({
  id: idSchema,
  name: z
    .string()
    .overwrite(storableText)
    .trim()
    .min(1, 'Give the board a name')
    // One character that a person sees can be many code units, but not without end.
    .max(MAX_BOARD_NAME * 20, { error: TOO_LONG, abort: true })
    .refine((name) => fitsCharacters(name, MAX_BOARD_NAME), TOO_LONG),
  color: z.string().regex(/^#[\da-fA-F]{6}$/),
  sortOrder: z.int(),
  sortRank: sortRankSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Board = z.infer<typeof boardSchema>

/** Two boards have the same name when these are equal. */
export function boardNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase()
}

/** "Thesis (2)", with the name cut short if it would not fit. */
export function numberedBoardName(name: string, number: number): string {
  const suffix = ` (${number})`
  return firstCharacters(name, MAX_BOARD_NAME - suffix.length).trimEnd() + suffix
}
