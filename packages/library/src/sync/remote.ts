import type { SyncApi } from '@cuepin/core'
import type { Store } from '../store.ts'

export interface Network {
  isOnline: () => boolean
  /** Calls the listener whenever `isOnline` may have changed. */
  subscribe: (listener: () => void) => () => void
}

export interface Remote {
  api: SyncApi
  network: Network
}

/** What the push and the pull of one run share. */
export interface Run extends Remote {
  store: Store
  signal: AbortSignal
  /** By this device's clock. */
  startedAt: number
  onClips: (count: number) => void
}
