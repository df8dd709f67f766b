import { useSyncStatus } from '@cuepin/features'
import type { ReactNode } from 'react'
import { TopBar } from '@/components/ui'

/** Mentions sync only while it brings clips in or is held up, so a routine run shows nothing. */
export function LibraryTopBar({ children }: { children: ReactNode }): ReactNode {
  const { phase, receivedClips, failed, label } = useSyncStatus()
  const isWorthSaying = phase === 'syncing' ? receivedClips > 0 : phase !== 'idle' || failed > 0

  return (
    <TopBar title="Library" subtitle={isWorthSaying ? label : undefined}>
      {children}
    </TopBar>
  )
}
