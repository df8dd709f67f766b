import { placeBetween, type Place } from '@cuepin/core'
import { takeWhile } from 'es-toolkit'
import { selectRows } from './database/rows.ts'
import type { Edit } from './edit.ts'

export interface PlacedRow extends Place {
  id: string
}

export interface Move {
  id: string
  /** The row that it is to follow, or null to put it first. */
  afterId: string | null
}

/** Gives one row a new place, and leaves the others alone so that no edit of theirs is undone. */
export async function moveRow(
  edit: Edit,
  table: 'boards' | 'clips',
  inOrder: PlacedRow[],
  { id, afterId }: Move
): Promise<void> {
  const others = inOrder.filter((row) => row.id !== id)
  const index = others.findIndex((row) => row.id === afterId)
  const previous = others[index]
  if (afterId && !previous) return

  // Two devices can give two rows one place. Nothing fits between those, so they move along.
  const following = others.slice(index + 1)
  const tied = takeWhile(following, (row) => isSamePlace(row, previous))
  const next = following[tied.length]

  let place: Place | undefined = previous
  for (const movedId of [id, ...tied.map((row) => row.id)]) {
    place = placeBetween(place, next)
    await edit.update(table, await selectRows(edit.sqlite, table, 'id = ?', [movedId]), place)
  }
}

function isSamePlace(first: Place, second: Place | undefined): boolean {
  return first.sortOrder === second?.sortOrder && first.sortRank === second.sortRank
}

/** A `sortOrder` after a board's last clip. It goes by the clock, to follow other devices' clips too. */
export async function endOfBoard({ sqlite, now }: Edit, boardId: string | null): Promise<number> {
  const [last] = await sqlite.query<{ sortOrder: number | null }>(
    'SELECT max(sortOrder) AS sortOrder FROM clips WHERE boardId = ? AND deletedAt IS NULL',
    [boardId]
  )
  return Math.max(now, (last?.sortOrder ?? 0) + 1)
}
