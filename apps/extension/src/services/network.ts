import type { Network } from '@cuepin/library'

export const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    const subscription = new AbortController()
    addEventListener('online', listener, { signal: subscription.signal })
    addEventListener('offline', listener, { signal: subscription.signal })
    return () => subscription.abort()
  }
}
