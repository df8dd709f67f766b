import type { Network } from '@cuepin/library'
import { delay } from 'es-toolkit'

const CATCH_UP_LIMIT_MS = 10_000
const CATCH_UP_POLL_MS = 250

export const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    const subscription = new AbortController()
    addEventListener('online', listener, { signal: subscription.signal })
    addEventListener('offline', listener, { signal: subscription.signal })
    return () => subscription.abort()
  }
}

/** A page can report that the network is back before the background's own process knows it. */
export async function waitUntilOnline(): Promise<void> {
  const deadline = Date.now() + CATCH_UP_LIMIT_MS
  while (!network.isOnline() && Date.now() < deadline) await delay(CATCH_UP_POLL_MS)
}
