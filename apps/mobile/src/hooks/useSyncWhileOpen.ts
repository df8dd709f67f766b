import { useEffect } from 'react'
import { useServices, useSessionState } from '@/services/services'

/** Brings in other devices' changes for as long as the app is on screen. */
export function useSyncWhileOpen(): void {
  const sync = useSessionState().account?.library.sync
  const { onVisibilityChange } = useServices()

  useEffect(() => {
    if (!sync) return
    // Android draws the screens only for an app that is coming to the front.
    sync.setVisible(true)
    const unsubscribe = onVisibilityChange(sync.setVisible)
    return () => {
      unsubscribe()
      sync.setVisible(false)
    }
  }, [sync, onVisibilityChange])
}
