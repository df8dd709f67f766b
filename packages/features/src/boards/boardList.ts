import { countOf, formatTime } from '@cuepin/core'
import type { CountedBoard } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { clamp, without } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export const NO_BOARDS = { title: 'No boards yet', message: 'Create a board to group clips.' }

export const RENAME_BOARD = 'Rename or recolour'

/** "5 clips · 2:30 to play". */
export function useBoardSize({ id, clipCount }: CountedBoard): string {
  const { data: runningMs } = useLibraryQuery(['runningTime', id], ({ boards }) =>
    boards.runningTime(id)
  )
  const count = countOf(clipCount, 'clip')
  return runningMs ? `${count} · ${formatTime(runningMs)} to play` : count
}

export interface BoardMove {
  boardId: string
  /** How many places down. Up is negative. */
  places: number
}

/** Moves a board, and gives words for a screen reader: "Moved to position 2 of 5". */
export function useMoveBoard(): (move: BoardMove) => Promise<string> {
  const { library } = useAccount()

  return useMutation({
    // Mutations with one scope run in order, so a quick second tap starts from the first's result.
    scope: { id: 'boardOrder' },
    mutationFn: async ({ boardId, places }: BoardMove) => {
      const ids = (await library.boards.list()).map(({ id }) => id)
      const index = clamp(ids.indexOf(boardId) + places, 0, ids.length - 1)
      const others = without(ids, boardId)
      await library.boards.reorder(boardId, others[index - 1] ?? null)
      return `Moved to position ${index + 1} of ${ids.length}`
    }
  }).mutateAsync
}
