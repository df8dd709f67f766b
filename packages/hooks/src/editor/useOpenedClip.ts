import type { LibraryClip } from '@cuepin/library'
import { useState } from 'react'
import { useClip } from '../library/useLibraryQuery.ts'

export interface OpenedClip {
  /** As the library has it, or as it was last seen if it has been deleted since it was opened. */
  clip: LibraryClip
  isDeleted: boolean
}

export interface OpeningClip {
  /** Undefined while it loads, and null if the library has no such clip. */
  opened: OpenedClip | null | undefined
  error: Error | null
  retry: () => void
}

/** Loads what `useClipForm` needs. */
export function useOpenedClip(id: string): OpeningClip {
  const stored = useClip(id)

  const [lastSeen, setLastSeen] = useState<LibraryClip | null>(null)
  if (stored.data && stored.data !== lastSeen) setLastSeen(stored.data)
  const clip = lastSeen?.id === id ? lastSeen : stored.data

  return {
    opened: clip && { clip, isDeleted: stored.data === null },
    error: stored.error,
    retry: () => void stored.refetch()
  }
}
