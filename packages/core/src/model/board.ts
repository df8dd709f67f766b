import { z } from 'zod'
import { firstCharacters, fitsCharacters, storableText } from '../text/characters.ts'
import { idSchema, instantSchema } from './fields.ts'

export const MAX_BOARD_NAME = 40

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
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Board = z.infer<typeof boardSchema>

/** Two boards have the same name when these are equal. */
export function boardNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase()
}

/** `name` if no key in `takenKeys` is its own, or else "name (2)", "name (3)" and so on. */
export function freeBoardName(name: string, takenKeys: ReadonlySet<string>): string {
  let candidate = name
  for (let number = 2; takenKeys.has(boardNameKey(candidate)); number++) {
    const suffix = ` (${number})`
    candidate = firstCharacters(name, MAX_BOARD_NAME - suffix.length).trimEnd() + suffix
  }
  return candidate
}
