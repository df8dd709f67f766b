import type { SyncApi } from '@cuepin/core'
import type { LibraryContext } from '../context.ts'

export interface Network {
  isOnline: () => boolean
  /** Calls the listener whenever `isOnline` may have changed. */
  subscribe: (listener: () => void) => () => void
}

/** The server, and the network that leads to it. */
export interface Remote {
  api: SyncApi
  network: Network
}

/** What the push and the pull of one sync run share. */
export interface SyncRun extends Remote {
  context: LibraryContext
  signal: AbortSignal
  /** By this device's clock. */
  startedAt: number
  countReceivedClips: (count: number) => void
}
