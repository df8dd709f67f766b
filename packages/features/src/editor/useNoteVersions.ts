import { describeError, type NoteVersion } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query'
import { format } from 'date-fns/format'
import { orderBy, uniqBy } from 'es-toolkit'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export const NO_NOTE_VERSIONS =
  'None yet. When you save a change to this note, the text that it replaces is kept here.'

export const CLEAR_NOTE_VERSIONS = {
  buttonLabel: 'Clear earlier versions',
  title: 'Clear earlier versions?',
  message: 'They are erased for good, here and on the server. The current note stays.',
  confirmLabel: 'Clear versions'
}

/** Asked before an earlier version is restored over a note that has unsaved changes. */
export const REPLACE_UNSAVED_NOTE = {
  title: 'Replace your unsaved note?',
  message: 'What you have typed since the last save will be lost.',
  confirmLabel: 'Replace'
}

const OFFLINE = 'You are offline. Connect to see the versions that are kept on the server.'

export interface NoteVersions {
  /** Newest first, and undefined while they load. Restore one with the form's `setNote`. */
  versions: NoteVersion[] | undefined
  /** Why the server's could not be fetched or cleared. This device's own are listed even then. */
  problem: string | null
  retry: () => void
  clear: () => void
}

export function describeVersionTime(writtenAt: number): string {
  return format(writtenAt, 'd MMM y, HH:mm')
}

/** A note that has not changed since its clip was made cannot have earlier versions. */
export function mayHaveNoteVersions({ noteUpdatedAt, createdAt }: LibraryClip): boolean {
  return noteUpdatedAt !== createdAt
}

/** Asks the server as soon as it is used, so use it only while the list is on screen. */
export function useNoteVersions({ id, note, syncState }: LibraryClip): NoteVersions {
  const { backend, library } = useAccount()
  const isOnline = useIsOnline()

  const unsent = useLibraryQuery(['unsentNotes', id], ({ unsentNotes }) => unsentNotes.list(id))
  const sent = useQuery({
    // The list grows when a note reaches the server, from this device or another.
    queryKey: ['noteVersions', id, note, syncState],
    queryFn: () => backend.sync.listNoteVersions(id),
    placeholderData: keepPreviousData,
    enabled: isOnline
  })
  const clearing = useMutation({
    mutationFn: async () => {
      await backend.sync.clearNoteVersions(id)
      await library.unsentNotes.clear(id)
    },
    onSuccess: () => Promise.all([sent.refetch(), unsent.refetch()])
  })

  const error = clearing.error ?? sent.error ?? unsent.error
  const problem = isOnline ? error && describeError(error) : OFFLINE
  const isLoading = !problem && !(sent.data && unsent.data)
  const all = orderBy([...(sent.data ?? []), ...(unsent.data ?? [])], ['writtenAt'], ['desc'])
  const earlier = uniqBy(all, (version) => version.note).filter((version) => version.note !== note)

  return {
    versions: isLoading ? undefined : earlier,
    problem,
    retry: () => {
      clearing.reset()
      void sent.refetch()
    },
    clear: () => clearing.mutate()
  }
}
