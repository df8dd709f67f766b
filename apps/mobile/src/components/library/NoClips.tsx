import {
  describeNoMatches,
  LIST_LABELS,
  NO_CLIPS_ON_BOARD,
  NO_CLIPS_YET,
  SHOW_ALL,
  useBoards,
  useFirstSync,
  type Filters
} from '@cuepin/features'
import type { ClipQuery } from '@cuepin/library'
import type { ReactNode } from 'react'
import { BlankState, Button, LoadingState, Text, type ButtonProps } from '@/components/ui'
import { useBubbleHint } from '@/hooks/useBubbleHint'

interface NoClipsProps {
  query: ClipQuery
  onFilter: (filters: Partial<Filters>) => void
}

/** Says why the Library's list is empty. */
export function NoClips({ query, onFilter }: NoClipsProps): ReactNode {
  const firstSync = useFirstSync()
  const { data: boards = [] } = useBoards()

  function filterButton(label: string, filters: Partial<Filters>): ButtonProps {
    return { label, variant: 'secondary', onPress: () => onFilter(filters) }
  }

  if (query.search || query.tag) {
    const { action, ...wording } = describeNoMatches(query, boards)
    return (
      <BlankState icon="search" {...wording} action={filterButton(action.label, action.filters)} />
    )
  }
  if (query.boardId) {
    return (
      <BlankState
        icon="folder"
        title={NO_CLIPS_ON_BOARD}
        message="Hold a clip in the list and choose Move to change its board."
        action={filterButton(LIST_LABELS.showAll, SHOW_ALL)}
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
