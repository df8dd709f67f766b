import type { Library } from '@cuepin/library'
import type { QueryClient, QueryKey } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'

const BULK_WRITE_REFRESH_MS = 2000

const bulkWriteCount = createStore(() => 0)

/**
 * Runs a job that writes batch after batch. Reading and drawing the lists after each batch would
 * take far longer than the job, so they are read again only now and then, and when it ends.
 */
export async function asBulkWrite<Result>(job: () => Promise<Result>): Promise<Result> {
  bulkWriteCount.setState((count) => count + 1)
  try {
    return await job()
  } finally {
    bulkWriteCount.setState((count) => count - 1)
  }
}

/**
 * Reads the library's queries again when it changes, one round at a time. All the changes that
 * come during a round share the next one. Gives the function that stops it.
 */
export function followLibrary(
  library: Pick<Library, 'subscribe'>,
  queryClient: QueryClient,
  queryKey: QueryKey = ['library']
): () => void {
  let lastRound = Promise.resolve()
  let lastRoundAt = -Infinity
  let isRoundWaiting = false

  async function readAgain(): Promise<void> {
    isRoundWaiting = false
    // TanStack Query does not restart a query's first read, and would keep its outdated result.
    // So wait for the reads that are under way, and only then invalidate.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false }
    )
    await queryClient.invalidateQueries({ queryKey })
  }

  function onChange(): void {
    const isTooSoon = performance.now() - lastRoundAt < BULK_WRITE_REFRESH_MS
    if (isRoundWaiting || (bulkWriteCount.getState() > 0 && isTooSoon)) return
    isRoundWaiting = true
    lastRoundAt = performance.now()
    lastRound = lastRound.then(readAgain)
  }

  const stopFollowingLibrary = library.subscribe(onChange)
  const stopFollowingBulkWrites = bulkWriteCount.subscribe((count) => {
    if (count === 0) onChange()
  })
  return () => {
    stopFollowingLibrary()
    stopFollowingBulkWrites()
  }
}
