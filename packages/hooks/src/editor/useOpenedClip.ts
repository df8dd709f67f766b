import type { LibraryClip } from '@cuepin/library'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import type { StoreApi } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { useClip } from '../library/useLibraryQuery.ts'
import { openClipDraft, type ClipDraft } from './clipDraft.ts'

export interface OpenedClip {
  /** As the library has it, or as it was last seen if it has been deleted since it was opened. */
  clip: LibraryClip
  isDeleted: boolean
  draft: StoreApi<ClipDraft>
}

export interface OpeningClip {
  /** Undefined while it loads, and null if the library has no such clip. */
  opened: OpenedClip | null | undefined
  error: Error | null
  retry: () => void
}

/** Loads what `useClipForm` needs. */
export function useOpenedClip(id: string): OpeningClip {
  const { library } = useAccount()
  const stored = useClip(id)
  const draft = useQuery({
    queryKey: ['clipDraft', id],
    queryFn: () => openClipDraft(library, id),
    staleTime: Infinity
  })

  const [lastSeen, setLastSeen] = useState<LibraryClip | null>(null)
  if (stored.data && stored.data !== lastSeen) setLastSeen(stored.data)
  const clip = lastSeen?.id === id ? lastSeen : stored.data

  return {
    opened: clip && draft.data && { clip, isDeleted: stored.data === null, draft: draft.data },
    error: stored.error ?? draft.error,
    retry: () => void Promise.all([stored.refetch(), draft.refetch()])
  }
}
