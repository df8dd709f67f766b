import { NO_BOARD, type ClipQuery, type ClipSort } from '@cuepin/library'
import { useEffect } from 'react'
import { useBoards } from './useLibraryQuery.ts'

export const LIBRARY_VIEWS = [
  { value: 'clips', label: 'Clips' },
  { value: 'videos', label: 'Videos' }
] as const

/** What the Library shows. */
export interface Filters {
  view: 'clips' | 'videos'
  search: string
  sort: ClipSort
  /** A board's id, or `NO_BOARD`. */
  boardId?: string
}

export const FIRST_FILTERS: Filters = { view: 'clips', search: '', sort: 'newest' }

export const SHOW_ALL: Partial<Filters> = { search: '', boardId: undefined }

export function queryOf({ search, sort, boardId }: Filters): ClipQuery {
  return { search: search.trim(), sort, boardId }
}

export function isFiltered({ search, boardId }: ClipQuery): boolean {
  return Boolean(search || boardId)
}

export interface FilterChip {
  key: string
  label: string
  color?: string
  isChosen: boolean
  press: () => void
}

/** The Library's chips. A filter ends when its chip goes, as a board's does with the board. */
export function useFilterChips(
  filters: Filters,
  change: (filters: Partial<Filters>) => void
): FilterChip[] {
  const { data: boards } = useBoards()
  const boardChoices: { id?: string; name: string; color?: string }[] = boards?.length
    ? [{ name: 'All' }, ...boards, { id: NO_BOARD, name: 'No board' }]
    : []

  const isBoardGone = Boolean(
    boards && filters.boardId && !boardChoices.some(({ id }) => id === filters.boardId)
  )
  useEffect(() => {
    if (isBoardGone) change({ boardId: undefined })
  }, [isBoardGone, change])

  return boardChoices.map(({ id, name, color }) => ({
    key: id ?? 'all',
    label: name,
    color,
    isChosen: id === filters.boardId,
    press: () => change({ boardId: id })
  }))
}
