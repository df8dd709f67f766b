import { DEFAULT_FILTERS, type Filters } from '@cuepin/features'
import { NO_BOARD } from '@cuepin/library'
import { create } from 'zustand'

/** What the Library shows. It outlives the screen, so a visit to Settings loses no search. */
export const useFilters = create<Filters>(() => DEFAULT_FILTERS)

export function setFilters(filters: Partial<Filters>): void {
  useFilters.setState(({ sort }) => {
    if (!('boardId' in filters)) return filters
    // The Library is also each board's screen, so a board opens in its own order.
    if (filters.boardId && filters.boardId !== NO_BOARD) return { sort: 'board', ...filters }
    return { sort: sort === 'board' ? DEFAULT_FILTERS.sort : sort, ...filters }
  })
}

/** The board that the Library shows, which is where a new clip goes at first. */
export function useShownBoardId(): string | null {
  return useFilters(({ boardId }) => (boardId === NO_BOARD ? null : (boardId ?? null)))
}
