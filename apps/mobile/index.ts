import './global.css'
import { logError } from '@cuepin/core'
import { registerRootComponent } from 'expo'
import { ctx as routes } from 'expo-router/_ctx'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'
import { AppRegistry, LogBox } from 'react-native'
import { App } from '@/App'
import { BUBBLE_ROOT, BubbleRoot, type BubbleRootProps } from '@/components/bubble/BubbleRoot'
import { createAndroidPhone } from '@/services/androidPhone'
import { ServicesContext } from '@/services/services'
import { startServices } from '@/services/startServices'

// NativeWind causes this warning, which a development build would draw over the bubble and its card.
LogBox.ignoreLogs(['ImageBackground is deprecated'])

logUnhandledRejections()
void preventAutoHideAsync()
const services = startServices(createAndroidPhone())

registerRootComponent(() => createElement(App, { services, routes }))

AppRegistry.registerComponent(
  BUBBLE_ROOT,
  () =>
    function Overlay(props: BubbleRootProps) {
      return createElement(ServicesContext, { value: services }, createElement(BubbleRoot, props))
    }
)

interface RejectionTracker {
  allRejections: boolean
  onUnhandled: (id: number, error: unknown) => void
}

declare const HermesInternal: {
  enablePromiseRejectionTracker: (tracker: RejectionTracker) => void
}

/** React Native reports these in a development build, and drops them in a release. */
function logUnhandledRejections(): void {
  if (__DEV__) return
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logError(error)
  })
}
