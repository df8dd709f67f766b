import {
  describeNoMatches,
  LIST_LABELS,
  NO_CLIPS_ON_BOARD,
  NO_CLIPS_YET,
  SHOW_ALL,
  useBoards,
  useFirstSync
} from '@cuepin/features'
import type { ClipQuery } from '@cuepin/library'
import { CloudDownload, CloudOff, Film, Folder, Plus, Search } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { BlankState, Button, Kbd } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { useShortcut } from '@/hooks/useShortcut'

/** Says why the list is empty. */
export function NoClips({ query }: { query: ClipQuery }): ReactNode {
  const firstSync = useFirstSync()
  const shortcut = useShortcut()
  const { data: boards = [] } = useBoards()
  const navigate = useNavigate()
  const addClip = (
    <Button icon={Plus} onClick={() => void navigate('/add-clip')}>
      {LIST_LABELS.addClip}
    </Button>
  )

  if (query.search || query.tag) {
    const { action, ...wording } = describeNoMatches(query, boards)
    return (
      <BlankState icon={Search} {...wording}>
        <Button onClick={() => setFilters(action.filters)}>{action.label}</Button>
      </BlankState>
    )
  }
  if (query.boardId) {
    const message = 'To file a clip, open it and choose its board.'
    return (
      <BlankState icon={Folder} title={NO_CLIPS_ON_BOARD} message={message}>
        {addClip}
        <Button onClick={() => setFilters(SHOW_ALL)}>{LIST_LABELS.showAll}</Button>
      </BlankState>
    )
  }
  if (firstSync) {
    const { retry, ...wording } = firstSync
    return (
      <BlankState icon={retry ? CloudOff : CloudDownload} {...wording}>
        {retry && <Button onClick={retry}>Try again</Button>}
      </BlankState>
    )
  }

  return (
    <BlankState
      icon={Film}
      title={NO_CLIPS_YET}
      message={
        <>
          Play a video on YouTube and press <Kbd>{shortcut}</Kbd> to keep the moment.
        </>
      }
    >
      {addClip}
    </BlankState>
  )
}
