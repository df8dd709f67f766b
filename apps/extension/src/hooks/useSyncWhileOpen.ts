import { useAccount } from '@cuepin/hooks'
import { useEffect } from 'react'

const PULL_EVERY_MS = 3000

/** Brings in other devices' changes for as long as the page is in view. */
export function useSyncWhileOpen(): void {
  const { library, network } = useAccount()

  useEffect(() => {
    function pull(): void {
      // A failing server is left to the backoff.
      const isFailing = network.isOnline() && library.sync.status.getState().phase === 'failing'
      if (!document.hidden && !isFailing) void library.sync.runDue()
    }

    void library.sync.run()
    const timer = setInterval(pull, PULL_EVERY_MS)
    return () => clearInterval(timer)
  }, [library, network])

  // Chromium tells pages that the network is back, but not a service worker.
  useEffect(() => network.subscribe(() => void library.sync.run()), [library, network])
}
