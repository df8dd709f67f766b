import { logError } from '@cuepin/core'

interface RejectionTracker {
  allRejections: boolean
  onUnhandled: (id: number, error: unknown) => void
}

declare const HermesInternal: {
  enablePromiseRejectionTracker: (tracker: RejectionTracker) => void
}

/** React Native reports these in a development build, and drops them in a release. */
export function logUnhandledRejections(): void {
  if (__DEV__) return
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logError(error)
  })
}
