import { router } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useServices } from '@/services/services'

/** Keeps an incoming share on the device, where it waits through sign-in and a restart. */
export function ShareInbox(): ReactNode {
  const { shares, flags } = useServices()
  return <shares.Listener onShare={(waitingShare) => flags.setState({ waitingShare })} />
}

/** Opens the share screen whenever a share waits. Mount it only once sign-in and Setup are done. */
export function WaitingShareOpener(): null {
  const isWaiting = useStore(useServices().flags, ({ waitingShare }) => waitingShare !== null)
  useEffect(() => {
    if (isWaiting) router.push('/share')
  }, [isWaiting])
  return null
}
