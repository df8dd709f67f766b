import type { LibraryClip } from '@cuepin/library'
import { useState } from 'react'
import { z } from 'zod'
import { useClip } from '../library/useLibraryQuery.ts'
import { useKeptDraft, type KeptDraft } from './useKeptDraft.ts'

const clipDraftSchema = z
  .object({
    startMs: z.string(),
    endMs: z.string(),
    note: z.string(),
    boardId: z.string().nullable()
  })
  .partial()

/** Its times are as they were typed. */
export type ClipDraft = z.infer<typeof clipDraftSchema>

export interface OpenedClip {
  /** As the library has it, or as it was last seen if it has been deleted since it was opened. */
  clip: LibraryClip
  isDeleted: boolean
  draft: KeptDraft<ClipDraft>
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
  const draft = useKeptDraft<ClipDraft>(`clipDraft:${id}`, clipDraftSchema)

  const [lastSeen, setLastSeen] = useState<LibraryClip | null>(null)
  if (stored.data && stored.data !== lastSeen) setLastSeen(stored.data)
  const clip = lastSeen?.id === id ? lastSeen : stored.data

  return {
    opened: clip && draft.data && { clip, isDeleted: stored.data === null, draft: draft.data },
    error: stored.error ?? draft.error,
    retry: () => void Promise.all([stored.refetch(), draft.refetch()])
  }
}
