import { countOf } from '@cuepin/core'
import type { ClipQuery } from '@cuepin/library'
import { keepPreviousData } from '@tanstack/react-query'
import { union, xor } from 'es-toolkit'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

const NONE_MISSING = { deleted: 0, hidden: 0 }

export interface Selection {
  /** Whether a tap on a clip selects it. This can be so with none selected yet. */
  isActive: boolean
  ids: string[]
  /** The order in which the screen shows them. */
  sort: ClipQuery['sort']
  /** "3 selected". */
  label: string
  /** "2 not shown", while a search or a filter hides some of them. */
  hiddenLabel: string | undefined
  has: (id: string) => boolean
  start: () => void
  toggle: (id: string) => void
  /** Adds every match of the query, not only the pages that have been read. */
  selectAll: () => Promise<void>
  clear: () => void
}

/** The clips chosen from a list. It outlasts a new query, so several searches can add to it. */
export function useSelection(query: ClipQuery): Selection {
  const { library } = useAccount()
  const [chosen, setChosen] = useState<string[] | null>(null)
  const ids = chosen ?? []

  const { data: missing = NONE_MISSING } = useLibraryQuery(
    ['selection', ids, query],
    async ({ clips }) => {
      if (ids.length === 0) return NONE_MISSING
      const remaining = await clips.count({ ids })
      const shown = await clips.count({ ...query, ids })
      return { deleted: ids.length - remaining, hidden: remaining - shown }
    },
    { placeholderData: keepPreviousData }
  )

  return {
    isActive: chosen !== null,
    ids,
    sort: query.sort,
    label: countOf(ids.length - missing.deleted, 'selected', 'selected'),
    hiddenLabel: missing.hidden > 0 ? countOf(missing.hidden, 'not shown', 'not shown') : undefined,
    has: (id) => ids.includes(id),
    start: () => setChosen([]),
    toggle: (id) => {
      const toggled = xor(ids, [id])
      setChosen(toggled.length > 0 ? toggled : null)
    },
    selectAll: async () => setChosen(union(ids, await library.clips.ids(query))),
    clear: () => setChosen(null)
  }
}
