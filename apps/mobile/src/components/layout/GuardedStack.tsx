import { isBlocked, type SessionState } from '@cuepin/session'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { WaitingShareOpener } from '@/components/share/ShareInbox'
import { useSyncWhileOpen } from '@/hooks/useSyncWhileOpen'
import { useServices, useSessionState } from '@/services/services'

/** Every route, and when it may show. */
export function GuardedStack(): ReactNode {
  const { phase } = useSessionState()
  const setupDone = useStore(useServices().flags, (flags) => flags.setupDone)
  const home = homeRoute(phase, setupDone)
  useSyncWhileOpen()

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={home === '(tabs)'} redirectTo={home}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="clip/[id]" />
          <Stack.Screen name="video/[id]" />
          <Stack.Screen name="add-clip" />
          <Stack.Screen name="import" />
          <Stack.Screen name="board/[id]" />
          <Stack.Screen name="share" />
          <Stack.Screen name="find-links" />
          <Stack.Screen name="reel" />
          <Stack.Screen name="clip-order" />
          <Stack.Screen name="recently-deleted" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'signedIn'} redirectTo={home}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={isBlocked(phase)} redirectTo={home}>
          <Stack.Screen name="blocked" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'signedOut'} redirectTo={home}>
          <Stack.Screen name="(auth)/welcome" />
          <Stack.Screen name="(auth)/sign-in-return" options={{ animation: 'none' }} />
        </Stack.Protected>
      </Stack>
      {home === '(tabs)' && <WaitingShareOpener />}
    </>
  )
}

function homeRoute(phase: SessionState['phase'], setupDone: boolean): string {
  if (phase === 'signedIn') return setupDone ? '(tabs)' : 'setup'
  return isBlocked(phase) ? 'blocked' : '(auth)/welcome'
}
