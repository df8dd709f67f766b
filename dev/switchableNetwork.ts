import type { Network } from '@cuepin/library'
import { createStore } from 'zustand/vanilla'

export interface SwitchableNetwork extends Network {
  setOnline: (isOnline: boolean) => void
}

/** A stand-in for airplane mode. */
export function createSwitchableNetwork(): SwitchableNetwork {
  const online = createStore<boolean>(() => true)
  return {
    isOnline: online.getState,
    setOnline: (isOnline) => online.setState(isOnline),
    subscribe: online.subscribe
  }
}
