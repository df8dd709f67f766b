import { countOf, SERVER_TOO_OLD } from '@cuepin/core'
import type { RefusedRow, SyncStatus, Unsynced } from '@cuepin/library'
import type { UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { LONG_RESULT, useLibraryQuery } from './useLibraryQuery.ts'

export interface SyncOverview extends SyncStatus, Unsynced {
  /** The state in a few words, such as "2 changes waiting". */
  label: string
}

export function useSyncStatus(): SyncOverview {
  const status = useStore(useAccount().library.sync.status)
  const unsynced = useLibraryQuery(['unsynced'], (library) => library.sync.unsynced())
  const overview = { ...status, pending: 0, failed: 0, ...unsynced.data }
  return { ...overview, label: labelOf(overview) }
}

export function useRefusedRows(): UseQueryResult<RefusedRow[]> {
  return useLibraryQuery(['refused'], (library) => library.sync.refused(), LONG_RESULT)
}

function labelOf(status: SyncStatus & Unsynced): string {
  const { phase, problem, pending, failed, receivedClips } = status
  const waiting = `${countOf(pending, 'change')} waiting`
  if (phase === 'syncing') {
    return receivedClips > 0 ? `Syncing, ${countOf(receivedClips, 'clip')} so far` : 'Syncing'
  }
  if (failed > 0) return `${countOf(failed, 'change')} could not sync`
  if (phase === 'offline') return pending > 0 ? `Offline, ${waiting}` : 'Offline'
  if (problem === SERVER_TOO_OLD) return 'The server needs an update'
  if (phase === 'failing') return 'Cannot sync right now'
  return pending > 0 ? waiting : 'Up to date'
}

export interface FirstSync {
  title: string
  message: string
  /** Null while it is under way. */
  retry: (() => void) | null
}

/** What an empty Library says while its clips may still be on the server. Null after one sync. */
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
