import type { ClipSort } from '@cuepin/library'
import { create } from 'zustand'

interface Filters {
  search: string
  sort: ClipSort
  boardId?: string
}

/** What the Library shows. It outlives the screen, so a visit to Settings loses no search. */
export const useFilters = create<Filters>(() => ({ search: '', sort: 'newest' }))

export function setFilters(filters: Partial<Filters>): void {
  useFilters.setState(filters)
}
