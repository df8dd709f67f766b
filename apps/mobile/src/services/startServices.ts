import { logError } from '@cuepin/core'
import { createSession, type SessionServices } from '@cuepin/session'
import type { StateStorage } from 'zustand/middleware'
import { createCapture } from '@/capture/capture'
import type { CaptureDevice } from '@/capture/device'
import { createDeviceFlags } from '@/stores/deviceFlags'
import type { Services } from './services'

/** The parts that differ between a real phone and a stand-in for one. */
export interface Phone extends Omit<Services, 'session' | 'capture' | 'flags'> {
  sessionServices: Omit<SessionServices, 'defaultServerUrl' | 'lookUpTitle'>
  captureDevice: CaptureDevice
  flagStorage: StateStorage
}

/** Runs outside React, since Android can start the bubble with no screen, or drop every screen. */
export function startServices(phone: Phone): Services {
  const { sessionServices, captureDevice, flagStorage, ...otherServices } = phone
  const flags = createDeviceFlags(flagStorage)
  const session = createSession({
    ...sessionServices,
    defaultServerUrl: phone.build.serverUrl,
    lookUpTitle: phone.lookUpTitle
  })
  const capture = createCapture({ session, flags, device: captureDevice })

  // A share that was waiting for one person must not open for the next.
  session.store.subscribe(({ phase }, before) => {
    const wasSignedIn = before.phase !== 'starting' && before.phase !== 'signedOut'
    if (wasSignedIn && phase === 'signedOut') flags.setState({ waitingShare: null })
  })

  // The flags come first, as they decide the first screen once the session has started.
  const started = Promise.resolve(flags.persist.rehydrate()).then(session.start).catch(logError)
  // After an update, Android starts the bubble alone, and upgrading the library needs timers.
  capture.keepAwake.during(started)

  phone.onVisibilityChange((isVisible) => {
    if (!isVisible) return
    capture.refresh()
    void session.resume()
  })

  return { ...otherServices, flags, session, capture }
}
