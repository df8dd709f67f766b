import { NO_MATCHES, SHOW_ALL, useSyncStatus } from '@cuepin/hooks'
import type { ClipQuery } from '@cuepin/library'
import { CloudDownload, Film, Folder, Search } from 'lucide-react'
import type { ReactNode } from 'react'
import { BlankState, Button, Keys } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { useShortcut } from '@/hooks/useShortcut'

/** Says why the list is empty. */
export function NoClips({ query }: { query: ClipQuery }): ReactNode {
  const { lastSyncedAt, problem } = useSyncStatus()
  const shortcut = useShortcut()
  const showAll = <Button onClick={() => setFilters(SHOW_ALL)}>Show all clips</Button>

  if (query.search) {
    return (
      <BlankState icon={Search} {...NO_MATCHES}>
        {showAll}
      </BlankState>
    )
  }
  if (query.boardId) {
    const message = 'To file a clip, open it and choose its board.'
    return (
      <BlankState icon={Folder} title="No clips here" message={message}>
        {showAll}
      </BlankState>
    )
  }
  if (lastSyncedAt === null) {
    const message = problem ?? 'They show here as they arrive.'
    return <BlankState icon={CloudDownload} title="Fetching your clips" message={message} />
  }

  return (
    <BlankState
      icon={Film}
      title="No clips yet"
      message={
        <>
          Play a video on YouTube and press <Keys>{shortcut}</Keys> to keep the moment.
        </>
      }
    />
  )
}
