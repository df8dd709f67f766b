import { AccountProvider } from '@cuepin/features'
import { useBulkEditProgress } from '@cuepin/features/selection'
import { isBlocked } from '@cuepin/session'
import type { ReactNode } from 'react'
import { Outlet } from 'react-router'
import { Button, Dialog, ProgressBar, Question, ToastHost } from '@/components/ui'
import { Blocked } from '@/components/welcome/Blocked'
import { Welcome } from '@/components/welcome/Welcome'
import { useSessionState } from '@/hooks/useBackground'
import { useSyncWhileOpen } from '@/hooks/useSyncWhileOpen'
import { useWhereToPlay } from '@/services/playerTab'
import { Navigation } from './Navigation'

export function AppLayout(): ReactNode {
  const { phase, account } = useSessionState()
  if (phase === 'starting') return null
  if (isBlocked(phase)) return <Blocked phase={phase} />
  if (!account) return <Welcome />

  return (
    <AccountProvider account={account}>
      <SignedIn />
    </AccountProvider>
  )
}

function SignedIn(): ReactNode {
  useSyncWhileOpen()
  return (
    <div className="flex h-dvh flex-col lg:flex-row">
      <Navigation />
      <main className="min-h-0 min-w-0 flex-1">
        <Outlet />
      </main>
      <WhereToPlayQuestion />
      <BulkEditProgress />
      <ToastHost />
    </div>
  )
}

/** Asked before a clip replaces a video that the person is watching. */
function WhereToPlayQuestion(): ReactNode {
  const { answer } = useWhereToPlay()
  if (!answer) return null
  return (
    <Question
      title="Leave this video?"
      message="The clip is from another video than the one you are watching."
      onClose={() => answer('nowhere')}
    >
      <Button variant="primary" onClick={() => answer('newTab')}>
        Play in a new tab
      </Button>
      <Button onClick={() => answer('sameTab')}>Play in this tab</Button>
    </Question>
  )
}

/** Covers the page while many clips are edited. */
function BulkEditProgress(): ReactNode {
  const progress = useBulkEditProgress()
  if (!progress) return null
  const { label, done, cancel } = progress

  return (
    <Dialog title={label} onClose={cancel}>
      <div className="relative flex items-center justify-between pb-3">
        <ProgressBar done={done} />
        {cancel && <Button onClick={cancel}>Cancel</Button>}
      </div>
    </Dialog>
  )
}
