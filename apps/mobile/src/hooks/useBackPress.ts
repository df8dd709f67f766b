import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While active, Android's Back button calls `onBack` in place of leaving the screen. */
export function useBackPress(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (!isActive) return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => listener.remove()
  }, [isActive])
}
