import { useMutation } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useRefusedRows } from '../library/useSyncStatus.ts'

export interface RetryAll {
  /** Syncs now, and sends again every change that the server refused. */
  retryAll: () => void
  isRetrying: boolean
}

export function useRetryAll(showError: (error: unknown) => void): RetryAll {
  const { sync } = useAccount().library
  const { data: refused = [] } = useRefusedRows()
  const retrying = useMutation({
    mutationFn: () => Promise.all([...refused.map((row) => sync.retry(row)), sync.run()]),
    onError: showError
  })
  return { retryAll: () => retrying.mutate(), isRetrying: retrying.isPending }
}
