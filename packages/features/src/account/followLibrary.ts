import type { Library } from '@cuepin/library'
import type { QueryClient, QueryKey } from '@tanstack/react-query'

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

  return library.subscribe(() => {
    if (isRoundWaiting) return
    isRoundWaiting = true
    lastRound = lastRound.then(readAgain)
  })
}
