import { AppState } from 'react-native'

/** Tells when the app comes on screen and when it leaves. Gives the call that unsubscribes. */
export type OnVisibilityChange = (listener: (isVisible: boolean) => void) => () => void

export const onAndroidVisibilityChange: OnVisibilityChange = (listener) => {
  // Not the state 'active', which also comes each time the bubble wakes React Native over another app.
  const shown = AppState.addEventListener('focus', () => listener(true))
  // Not 'blur', which also comes in a split screen, where the app stays in view.
  const hidden = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener(false)
  })
  return () => {
    shown.remove()
    hidden.remove()
  }
}
