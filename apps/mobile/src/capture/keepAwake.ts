import type { AndroidCapture } from '@cuepin/android-capture'

/** Work that nobody sees may hang, and must not drain the battery while it does. */
export const MAX_BACKGROUND_MS = 30_000

/**
 * Over another app, React Native rests between touches: it draws nothing and runs no timer. This
 * keeps it awake for as long as anyone needs it.
 */
export interface KeepAwake {
  /** Stays awake until the function that it returns is called. */
  hold: () => () => void
  /** Stays awake for a fixed time, so that a timer set by other code can fire. */
  holdFor: (ms: number) => void
  /** Stays awake until the work settles, for `MAX_BACKGROUND_MS` at most. It reports no error. */
  during: (work: Promise<unknown>) => void
}

export function createKeepAwake(android: AndroidCapture): KeepAwake {
  const holds = new Set<symbol>()

  function report(): void {
    android.setBusy(holds.size > 0)
  }

  function hold(): () => void {
    const id = Symbol()
    holds.add(id)
    report()
    return () => {
      if (holds.delete(id)) report()
    }
  }

  function holdFor(ms: number): void {
    const release = hold()
    setTimeout(release, ms)
  }

  function during(work: Promise<unknown>): void {
    const release = hold()
    const timer = setTimeout(release, MAX_BACKGROUND_MS)
    const finish = (): void => {
      clearTimeout(timer)
      release()
    }
    work.then(finish, finish)
  }

  // Android ignores `setBusy` while the service is stopped, so a new service has to be told again.
  android.addListener('statusChanged', report)

  return { hold, holdFor, during }
}
