import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'

export interface FirstSync {
  title: string
  message: string
  /** Null while it is under way. */
  retry: (() => void) | null
}

/** Until one sync has finished, an empty library does not mean an empty account. Then it is null. */
export function useFirstSync(): FirstSync | null {
  const { sync } = useAccount().library
  const { phase, problem, lastSyncedAt } = useStore(sync.status)
  if (lastSyncedAt !== null) return null

  const cause = phase === 'offline' ? 'You are offline. They load when you connect.' : problem
  if (phase === 'syncing' || cause === null) {
    return { title: 'Fetching your clips', message: 'They show here as they arrive.', retry: null }
  }
  return { title: 'Your clips could not load', message: cause, retry: () => void sync.run() }
}
