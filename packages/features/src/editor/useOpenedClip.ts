import type { LibraryClip } from '@cuepin/library'
import { useState } from 'react'
import { useClip } from '../library/useLibraryQuery.ts'

export interface OpenedClip {
  /** As the library has it, or as it was last seen if it has been deleted since it was opened. */
  clip: LibraryClip
  isDeleted: boolean
}

export type OpenedClipResult =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'open'; opened: OpenedClip }

/** Loads what `useClipForm` needs. An open clip stays open if it is deleted, so no typing is lost. */
export function useOpenedClip(id: string): OpenedClipResult {
  const { data: stored, error, isPending, refetch } = useClip(id)

  const [lastSeen, setLastSeen] = useState<LibraryClip | null>(null)
  if (stored && stored !== lastSeen) setLastSeen(stored)

  if (stored) return { status: 'open', opened: { clip: stored, isDeleted: false } }
  if (isPending) return { status: 'loading' }
  if (lastSeen?.id === id) return { status: 'open', opened: { clip: lastSeen, isDeleted: true } }
  if (error) return { status: 'failed', error, retry: () => void refetch() }
  return { status: 'missing' }
}
