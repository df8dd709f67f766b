import { useEffect } from 'react'
import { useServices, useSessionState } from '@/services/services'

/** Brings in other devices' changes for as long as the app is on screen. */
export function useSyncWhileOpen(): void {
  const sync = useSessionState().account?.library.sync
  const { onVisibilityChange } = useServices()

  useEffect(() => {
    if (!sync) return
    // Screens mount only when the app comes to the front, so it is visible now.
    sync.setVisible(true)
    const unsubscribe = onVisibilityChange(sync.setVisible)
    return () => {
      unsubscribe()
      sync.setVisible(false)
    }
  }, [sync, onVisibilityChange])
}
