import { useAccount } from '@cuepin/features'
import { useEffect, useSyncExternalStore } from 'react'
import { messages } from '@/messages/messages'
import { reportVisible } from '@/messages/ports'

/** Has the background bring in other devices' changes for as long as the page is in view. */
export function useSyncWhileOpen(): void {
  const { library, network } = useAccount()
  const isVisible = useSyncExternalStore(onVisibilityChange, () => !document.hidden)

  useEffect(() => {
    if (!isVisible) return
    void library.sync.run()
    return reportVisible()
  }, [library, isVisible])

  // Chromium tells pages that the network has gone or is back, but not a service worker.
  useEffect(
    () =>
      network.subscribe(() => {
        if (network.isOnline()) void messages.sendMessage('backOnline')
        else void library.sync.run()
      }),
    [library, network]
  )
}

function onVisibilityChange(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener)
  return () => document.removeEventListener('visibilitychange', listener)
}
