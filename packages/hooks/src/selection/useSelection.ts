import { countOf } from '@cuepin/core'
import type { ClipQuery } from '@cuepin/library'
import { isEqual, xor } from 'es-toolkit'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'

export interface Selection {
  /** Whether a tap on a clip selects it. This can be so with none selected yet. */
  isActive: boolean
  ids: string[]
  /** "3 selected". */
  label: string
  has: (id: string) => boolean
  start: () => void
  toggle: (id: string) => void
  /** Takes every match of the query, not only the pages that have been read. */
  selectAll: () => Promise<void>
  clear: () => void
}

/** The clips chosen from a list. Another query ends it, so nothing is done to a clip out of sight. */
export function useSelection(query: ClipQuery): Selection {
  const { library } = useAccount()
  const [chosen, setChosen] = useState<{ query: ClipQuery; ids: string[] } | null>(null)
  if (chosen && !isEqual(chosen.query, query)) setChosen(null)
  const ids = chosen?.ids ?? []

  return {
    isActive: chosen !== null,
    ids,
    label: countOf(ids.length, 'selected', 'selected'),
    has: (id) => ids.includes(id),
    start: () => setChosen({ query, ids: [] }),
    toggle: (id) => {
      const toggled = xor(ids, [id])
      setChosen(toggled.length > 0 ? { query, ids: toggled } : null)
    },
    selectAll: async () => setChosen({ query, ids: await library.clips.ids(query) }),
    clear: () => setChosen(null)
  }
}
