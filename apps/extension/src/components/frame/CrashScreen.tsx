import type { ReactNode } from 'react'
import { useRouteError } from 'react-router'
import { ErrorState } from '@/components/ui'

export function CrashScreen(): ReactNode {
  return (
    <main className="flex h-dvh">
      <ErrorState error={useRouteError()} onRetry={() => location.replace(location.pathname)} />
    </main>
  )
}
