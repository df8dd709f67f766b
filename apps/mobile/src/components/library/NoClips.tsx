import { NO_MATCHES, useSyncStatus } from '@cuepin/hooks'
import type { ClipQuery } from '@cuepin/library'
import type { ReactNode } from 'react'
import { BlankState, LoadingState } from '@/components/ui'
import { NoClipsYet } from './NoClipsYet'

interface NoClipsProps {
  query: ClipQuery
  onShowAll: () => void
}

/** Says why the Library's list is empty. */
export function NoClips({ query, onShowAll }: NoClipsProps): ReactNode {
  const { phase, lastSyncedAt } = useSyncStatus()
  const showAll = { label: 'Show all clips', variant: 'secondary', onPress: onShowAll } as const

  if (query.search) {
    return <BlankState icon="search" {...NO_MATCHES} action={showAll} />
  }
  if (query.boardId) {
    return (
      <BlankState
        icon="folder"
        title="No clips here"
        message="Hold a clip in the list and choose Move to change its board."
        action={showAll}
      />
    )
  }
  if (phase === 'syncing' && lastSyncedAt === null) {
    return <LoadingState message="Fetching your clips" />
  }
  return <NoClipsYet />
}
