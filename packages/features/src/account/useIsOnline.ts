import { useSyncExternalStore } from 'react'
import { useAccount } from './AccountProvider.tsx'

export function useIsOnline(): boolean {
  const { network } = useAccount()
  return useSyncExternalStore(network.subscribe, network.isOnline)
}
