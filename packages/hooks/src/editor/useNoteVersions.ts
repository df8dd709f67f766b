import { describeError, type NoteVersion } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'

export const NO_NOTE_VERSIONS =
  'None yet. When this note changes, on any device, the text that it replaces is kept here.'

export const CLEAR_NOTE_VERSIONS = {
  title: 'Clear earlier versions?',
  message: 'They are erased for good, on all your devices. The current note stays.'
}

const OFFLINE = 'You are offline. Earlier versions are kept on the server, so connect to see them.'

export interface NoteVersions {
  /** Newest first, and undefined until they arrive. Restore one with the form's `setNote`. */
  versions: NoteVersion[] | undefined
  /** Why they could not be fetched or cleared. */
  problem: string | null
  retry: () => void
  clear: () => void
}

/** Asks the server as soon as it is used, so use it only while the list is on screen. */
export function useNoteVersions({ id, note, syncState }: LibraryClip): NoteVersions {
  const { backend } = useAccount()
  const isOnline = useIsOnline()

  const versions = useQuery({
    // The list grows when a note reaches the server, from this device or another.
    queryKey: ['noteVersions', id, note, syncState],
    queryFn: () => backend.sync.listNoteVersions(id),
    placeholderData: keepPreviousData,
    enabled: isOnline
  })
  const clearing = useMutation({
    mutationFn: () => backend.sync.clearNoteVersions(id),
    onSuccess: () => versions.refetch()
  })

  const error = clearing.error ?? versions.error
  return {
    versions: versions.data,
    problem: isOnline ? error && describeError(error) : OFFLINE,
    retry: () => {
      clearing.reset()
      void versions.refetch()
    },
    clear: () => clearing.mutate()
  }
}
