import { BLOCKED_SCREENS } from '@cuepin/features/session'
import type { BlockedPhase } from '@cuepin/session'
import { Archive, HardDrive, Trash2, TriangleAlert, type LucideIcon } from 'lucide-react'
import { useEffect, type ReactNode } from 'react'
import { Banner, BlankState } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { network } from '@/services/network'
import { SessionActionButton } from './SessionActionButton'

const ICONS: Record<BlockedPhase, LucideIcon> = {
  deleting: Trash2,
  damaged: TriangleAlert,
  unopened: HardDrive,
  otherAccount: Archive
}

/** The only screen while the library cannot be used. It names the cause and the ways on. */
export function Blocked({ phase }: { phase: BlockedPhase }): ReactNode {
  const { session } = useBackground()
  const { notice } = useSessionState()
  const { actions, ...wording } = BLOCKED_SCREENS[phase](session)
  // Chromium tells pages that the network is back, but not a service worker.
  useEffect(() => network.subscribe(() => void session.resume()), [session])

  return (
    <main className="flex min-h-dvh">
      <BlankState icon={ICONS[phase]} {...wording}>
        <div className="flex w-full flex-col gap-2 text-left">
          <Banner>{notice}</Banner>
          {actions.map((action) => (
            <SessionActionButton key={action.label} action={action} />
          ))}
        </div>
      </BlankState>
    </main>
  )
}
