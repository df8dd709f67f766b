import type { Library } from '@cuepin/library'
import type { QueryClient, QueryKey } from '@tanstack/react-query'

/**
 * Reads the library's queries again when it changes, one round at a time. All the changes that
 * come during a round share the next one. Gives the function that stops it.
 */
export function followLibrary(
  library: Pick<Library, 'subscribe'>,
  queries: QueryClient,
  queryKey: QueryKey = ['library']
): () => void {
  let lastRound = Promise.resolve()
  let isRoundWaiting = false

  async function readAgain(): Promise<void> {
    isRoundWaiting = false
    // A first read that began before the change would be kept as current, so it finishes first.
    await queries.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false })
    await queries.invalidateQueries({ queryKey })
  }

  return library.subscribe(() => {
    if (isRoundWaiting) return
    isRoundWaiting = true
    lastRound = lastRound.then(readAgain)
  })
}
