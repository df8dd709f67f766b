import { FIRST_FILTERS, type Filters } from '@cuepin/hooks'
import { create } from 'zustand'

/** What the Library shows. It outlives the screen, so a visit to Settings loses no search. */
export const useFilters = create<Filters>(() => FIRST_FILTERS)

export function setFilters(filters: Partial<Filters>): void {
  useFilters.setState(filters)
}
