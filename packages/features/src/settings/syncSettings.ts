import type { Table } from '@cuepin/core'
import type { RefusedRow } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { uniqBy } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { useRefusedRows } from '../library/useSyncStatus.ts'

/** A server that refuses one row may refuse thousands. The rest move up as these are settled. */
export const REFUSED_SHOWN = 5

export const DISCARD_REFUSED_CHANGE = {
  title: 'Discard this change?',
  message: 'The server’s version takes its place. If the server has none, it is deleted.',
  confirmLabel: 'Discard change'
}

const KINDS: Record<Table, string> = {
  settings: 'Settings',
  videos: 'Video',
  youtubeVideos: 'Video details',
  boards: 'Board',
  clips: 'Clip',
  summaries: 'Summary',
  spokenWords: 'Spoken words',
  transcripts: 'Transcript'
}

export function describeRefusedRow({ table, name }: RefusedRow): string {
  return name ? `${KINDS[table]}: ${name}` : KINDS[table]
}

export function describeLastSync(lastSyncedAt: number | null): string {
  if (lastSyncedAt === null) return 'Not synced yet'
  const day = isToday(lastSyncedAt) ? 'today' : format(lastSyncedAt, 'd MMM yyyy')
  return `Last synced ${day} at ${format(lastSyncedAt, 'HH:mm')}`
}

export interface RetryAll {
  /** Syncs now, and sends again every change that the server refused. */
  retryAll: () => void
  isRetrying: boolean
}

export function useRetryAll(showError: (error: unknown) => void): RetryAll {
  const { sync } = useAccount().library
  const { data: refused = [] } = useRefusedRows()
  const retrying = useMutation({
    mutationFn: () => {
      // One row takes along all that were refused for its reason, which may be thousands.
      const oneForEachReason = uniqBy(refused, ({ reason }) => reason)
      return Promise.all([...oneForEachReason.map((row) => sync.retry(row)), sync.run()])
    },
    onError: showError
  })
  return { retryAll: () => retrying.mutate(), isRetrying: retrying.isPending }
}
