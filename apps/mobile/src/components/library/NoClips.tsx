import { NO_CLIPS_ON_BOARD, NO_MATCHES, useFirstSync } from '@cuepin/features'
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
  const firstSync = useFirstSync()
  const showAll = { label: 'Show all clips', variant: 'secondary', onPress: onShowAll } as const

  if (query.search || query.tag) {
    return <BlankState icon="search" {...NO_MATCHES} action={showAll} />
  }
  if (query.boardId) {
    return (
      <BlankState
        icon="folder"
        title={NO_CLIPS_ON_BOARD}
        message="Hold a clip in the list and choose Move to change its board."
        action={showAll}
      />
    )
  }
  if (firstSync) {
    const { retry, ...wording } = firstSync
    if (!retry) return <LoadingState message={wording.title} />
    const action = { label: 'Try again', variant: 'secondary', onPress: retry } as const
    return <BlankState icon="cloud-off" {...wording} action={action} />
  }
  return <NoClipsYet />
}
