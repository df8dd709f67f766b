import { AccountProvider } from '@cuepin/features'
import { isBlocked } from '@cuepin/session'
import type { ReactNode } from 'react'
import { Outlet } from 'react-router'
import { WhereToPlayQuestion } from '@/components/reel/WhereToPlayQuestion'
import { BulkEditProgress } from '@/components/library/BulkEditProgress'
import { ToastHost } from '@/components/ui'
import { Blocked } from '@/components/welcome/Blocked'
import { Welcome } from '@/components/welcome/Welcome'
import { useSessionState } from '@/hooks/useBackground'
import { useSyncWhileOpen } from '@/hooks/useSyncWhileOpen'
import { Navigation } from './Navigation'

export function Frame(): ReactNode {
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
