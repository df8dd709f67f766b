import {
  LIST_LABELS,
  NO_CLIPS_ON_BOARD,
  NO_CLIPS_YET,
  NO_MATCHES,
  useFirstSync
} from '@cuepin/features'
import type { ClipQuery } from '@cuepin/library'
import type { ReactNode } from 'react'
import { BlankState, Button, LoadingState, Text } from '@/components/ui'
import { useBubbleHint } from '@/hooks/useBubbleHint'

interface NoClipsProps {
  query: ClipQuery
  onShowAll: () => void
}

/** Says why the Library's list is empty. */
export function NoClips({ query, onShowAll }: NoClipsProps): ReactNode {
  const firstSync = useFirstSync()
  const showAll = { label: LIST_LABELS.showAll, variant: 'secondary', onPress: onShowAll } as const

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

function NoClipsYet(): ReactNode {
  const { isOn, whenItShows, openYouTube } = useBubbleHint()

  return (
    <BlankState
      icon="film"
      title={NO_CLIPS_YET}
      message="Start the bubble, open a video, tap the bubble."
    >
      {isOn && (
        <>
          <Text tone="success" className="max-w-72 text-center">
            The bubble is on.{'\n'}
            {whenItShows}
          </Text>
          <Button
            label="Open YouTube"
            variant="secondary"
            className="min-w-40"
            onPress={openYouTube}
          />
        </>
      )}
    </BlankState>
  )
}
