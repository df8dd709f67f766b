import { router } from 'expo-router'
import { BackHandler } from 'react-native'

type Listener = () => boolean | null | undefined

const listeners = new Set<Listener>()

// A browser has no such button, so react-native-web's BackHandler only logs an error.
BackHandler.addEventListener = (_event, handler) => {
  const listener = handler as Listener
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

/** Stands in for Android's Back: the newest listener may take it, or else the screen closes. */
export function pressBack(): void {
  const isTaken = [...listeners].reverse().some((listener) => listener())
  if (!isTaken && router.canGoBack()) router.back()
}
