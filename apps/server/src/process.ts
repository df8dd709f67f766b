import { InputError } from '@cuepin/core'

/** Runs `start`, and at SIGTERM or SIGINT the function that it gave. A failure ends the process. */
export async function runUntilStopped(start: () => Promise<() => Promise<void>>): Promise<void> {
  // The listeners stay, because npm passes on a signal that the terminal has already sent.
  const signal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  try {
    const stop = await start()
    await signal
    await stop()
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error)
    process.exit(1)
  }
}
