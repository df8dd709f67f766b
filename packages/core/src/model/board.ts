import { z } from 'zod'
import { firstCharacters, fitsCharacters, onOneLine, storableText } from '../text/characters.ts'
import { idSchema, instantSchema } from './fields.ts'
import { sortRankSchema } from './place.ts'

const MAX_BOARD_NAME = 40

const NO_NAME = 'Give the board a name'
const TOO_LONG = `A board's name holds at most ${MAX_BOARD_NAME} characters`

export const boardSchema = z.object({
  id: idSchema,
  name: z
    .string()
    .overwrite(storableText)
    .trim()
    .min(1, NO_NAME)
    // An emoji is many code units, so this limit is loose. It spares counting a huge name's characters.
    .max(MAX_BOARD_NAME * 20, { error: TOO_LONG, abort: true })
    .refine((name) => fitsCharacters(name, MAX_BOARD_NAME), TOO_LONG),
  color: z.string().regex(/^#[\da-fA-F]{6}$/),
  sortOrder: z.int(),
  sortRank: sortRankSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema
})

export type Board = z.infer<typeof boardSchema>

/** To sync and to a restore, two boards have the same name when these are equal. */
export function boardNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase()
}

// The braille blank draws nothing, though Unicode does not count it as a space.
const DRAWS_NOTHING = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu

function visibleName(name: string): string {
  return onOneLine(name.replace(DRAWS_NOTHING, ''))
}

/** For a name that a person types. It also ignores doubled spaces and invisible characters. */
export function boardNamesLookAlike(first: string, second: string): boolean {
  return boardNameKey(visibleName(first)) === boardNameKey(visibleName(second))
}

const FILTER_NAMES = ['All', 'No board']

/** Why a person cannot give a board this name. A board that already has it still syncs. */
export function boardNameProblem(name: string): string | null {
  if (!visibleName(name)) return NO_NAME
  const filterName = FILTER_NAMES.find((taken) => boardNamesLookAlike(taken, name))
  return filterName ? `"${filterName}" is a filter in the Library. Choose another name` : null
}

/** "Thesis (2)", with the name cut short if it would not fit. */
export function numberedBoardName(name: string, number: number): string {
  const suffix = ` (${number})`
  return firstCharacters(name, MAX_BOARD_NAME - suffix.length).trimEnd() + suffix
}
