import { InputError } from '@cuepin/core'

/** Runs a command's work. A failure is printed, and ends the process. */
export async function runCommand(work: () => Promise<void>): Promise<void> {
  try {
    await work()
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error)
    process.exit(1)
  }
}

/** Runs `start`, and at SIGTERM or SIGINT the function that it gave. */
export function runUntilStopped(start: () => Promise<() => Promise<void>>): Promise<void> {
  // The listeners stay, because npm passes on a signal that the terminal has already sent.
  const signal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  return runCommand(async () => {
    const stop = await start()
    await signal
    await stop()
  })
}
