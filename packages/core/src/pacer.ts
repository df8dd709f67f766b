import { delay } from 'es-toolkit'

const LONGEST_STRETCH_MS = 10

/**
 * Gives a function to await between the steps of long work. The bubble shares its thread with the
 * whole app, so after each stretch of work the function waits while taps are handled.
 */
export function createPacer(): () => Promise<void> {
  let stretchStart = performance.now()

  return async () => {
    if (performance.now() - stretchStart < LONGEST_STRETCH_MS) return
    await delay(0)
    stretchStart = performance.now()
  }
}
