import { hide as hideSplash } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { GuardedStack } from '@/components/layout/GuardedStack'
import { Providers } from '@/components/layout/Providers'
import { ShareInbox } from '@/components/share/ShareInbox'
import { useSessionState } from '@/services/services'

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen'

export default function RootLayout(): ReactNode {
  const isStarting = useSessionState().phase === 'starting'
  useEffect(() => {
    if (!isStarting) hideSplash()
  }, [isStarting])

  if (isStarting) return null
  return (
    <>
      <StatusBar style="light" />
      <ShareInbox />
      <Providers>
        <GuardedStack />
      </Providers>
    </>
  )
}
