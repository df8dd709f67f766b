// The order of the boards, and of the clips on each board.
import {
  createPacer,
  editRow,
  placeAt,
  placeBetween,
  type Place,
  type RowInput
} from '@cuepin/core'
import { chunk, takeWhile } from 'es-toolkit'
import { rowsById, selectRows } from './database/rows.ts'
import type { EditTransaction } from './edit.ts'

const CLIPS_PER_WRITE = 50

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
  tx: EditTransaction,
  table: 'boards' | 'clips',
  inOrder: PlacedRow[],
  { id, afterId }: Move
): Promise<void> {
  const others = inOrder.filter((row) => row.id !== id)
  const index = others.findIndex((row) => row.id === afterId)
  const previous = others[index]
  if (afterId && !previous) return

  // Two devices can give two rows one place. Nothing fits between those, so the rows that tie with
  // the previous one get new places too, after the moved row.
  const following = others.slice(index + 1)
  const tied = takeWhile(following, (row) => isSamePlace(row, previous))
  const next = following[tied.length]

  let place: Place | undefined = previous
  for (const movedId of [id, ...tied.map((row) => row.id)]) {
    place = placeBetween(place, next)
    await tx.update(table, await selectRows(tx.sqlite, table, 'id = ?', [movedId]), place)
  }
}

function isSamePlace(first: Place, second: Place | undefined): boolean {
  return first.sortOrder === second?.sortOrder && first.sortRank === second.sortRank
}

/** A `sortOrder` after a board's last clip. It goes by the clock, to follow other devices' clips too. */
export async function endOfBoard(
  { sqlite, now }: EditTransaction,
  boardId: string | null
): Promise<number> {
  const [last] = await sqlite.query<{ sortOrder: number | null }>(
    'SELECT max(sortOrder) AS sortOrder FROM clips WHERE boardId = ? AND deletedAt IS NULL',
    [boardId]
  )
  return Math.max(now, (last?.sortOrder ?? 0) + 1)
}

/** Gives these clips the places from `firstPlace` on. */
export type PlaceClips = (ids: string[], firstPlace: number) => Promise<void>

export async function placeClips(
  tx: EditTransaction,
  ids: string[],
  firstPlace: number
): Promise<void> {
  const clips = await rowsById(tx.sqlite, 'clips', ids)
  const placed: RowInput<'clips'>[] = []
  for (const [index, id] of ids.entries()) {
    const clip = clips.get(id)
    const changed = clip && editRow('clips', clip, placeAt(firstPlace + index), tx.now)
    if (changed) placed.push(changed)
  }
  await tx.save('clips', placed)
}

/** Puts a whole board in the order of `ids`. `onProgress` is told 0 to 1. */
export async function arrangeClips(
  { boards }: { boards: { placeClips: PlaceClips } },
  ids: string[],
  onProgress?: (done: number) => void
): Promise<void> {
  const pace = createPacer()
  let count = 0
  for (const batch of chunk(ids, CLIPS_PER_WRITE)) {
    onProgress?.(count / ids.length)
    // Places start at 1, because 0 stands for a clip that has none.
    await boards.placeClips(batch, count + 1)
    count += batch.length
    await pace()
  }
}
