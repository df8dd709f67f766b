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

type Stop = () => Promise<void>

/** Starts a service, and stops it at SIGTERM or SIGINT. */
export function runUntilStopped(start: () => Promise<Stop>): Promise<void> {
  // Not `once`: Ctrl+C arrives from the terminal and again from npm, and a second signal that had
  // no listener would kill the process while it stops.
  const signal = new Promise((resolve) => {
    process.on('SIGTERM', resolve)
    process.on('SIGINT', resolve)
  })
  return runCommand(async () => {
    const stop = await start()
    await signal
    await stop()
  })
}
