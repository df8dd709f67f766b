import which from 'which'

const NAMES = ['chromium', 'chromium-browser']

/** The browser named by CHROMIUM_PATH, or else the Chromium on the PATH. */
export function chromiumPath(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES
  for (const name of names) {
    const path = which.sync(name, { nothrow: true })
    if (path) return path
  }

  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  process.exit(1)
}
