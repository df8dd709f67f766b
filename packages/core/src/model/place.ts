import { generateKeyBetween } from 'fractional-indexing'
import { z } from 'zod'

const FIRST_RANK = generateKeyBetween(null, null)

/**
 * Where a board stands among the boards, or a clip on its board. Rows go by `sortOrder`, and then by
 * `sortRank`. That is a fractional index, which leaves room between any two rows.
 */
export interface Place {
  sortOrder: number
  sortRank: string
}

export const sortRankSchema = z
  .string()
  .regex(/^[\dA-Za-z]{1,1000}$/, { abort: true })
  .refine(isRank)
  .default(FIRST_RANK)

/** The library has no check of its own to call, but throws when it is given a malformed rank. */
function isRank(rank: string): boolean {
  try {
    return rank === FIRST_RANK || generateKeyBetween(rank, null) > rank
  } catch {
    return false
  }
}

export function placeAt(sortOrder: number): Place {
  return { sortOrder, sortRank: FIRST_RANK }
}

/** A place between two others that differ. Without the first, it is a place before the second. */
export function placeBetween(previous: Place | undefined, next: Place | undefined): Place {
  const sortOrder = (previous ?? next)?.sortOrder ?? 0
  const nextRank = next?.sortOrder === sortOrder ? next.sortRank : null
  return { sortOrder, sortRank: generateKeyBetween(previous?.sortRank, nextRank) }
}
