import type { SyncApi } from '@cuepin/core'

export interface Network {
  isOnline: () => boolean
  /** Calls the listener whenever `isOnline` may have changed. */
  subscribe: (listener: () => void) => () => void
}

export interface Remote {
  api: SyncApi
  network: Network
}
