import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { chromiumPath } from '@cuepin/dev/chromium'
import type { TestServer } from '@cuepin/server/test/testServer'
import { chromium, type BrowserContext, type Page } from '@playwright/test'

export const EXTENSION = 'chrome-extension://dnnbgomkhbnldkkbplkmkaojfigpapmk'

const SOURCE = join(import.meta.dirname, '../../../apps/extension')
const BUILT = join(SOURCE, '.output/chrome-mv3')

export async function buildExtension() {
  await promisify(execFile)('npx', ['wxt', 'build'], { cwd: SOURCE })
}

/** A fresh Chromium with the built extension. It can reach nothing beyond this computer. */
export function launchDesktop() {
  return chromium.launchPersistentContext('', {
    executablePath: chromiumPath(),
    viewport: { width: 1360, height: 850 },
    args: [
      `--disable-extensions-except=${BUILT}`,
      `--load-extension=${BUILT}`,
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'
    ]
  })
}

export async function openLibraryTab(context: BrowserContext) {
  const page = await context.newPage()
  await page.goto(`${EXTENSION}/library.html`)
  return page
}

/** The side panel's page, in a tab as narrow as the panel. */
export async function openPanel(context: BrowserContext) {
  const page = await context.newPage()
  await page.setViewportSize({ width: 360, height: 760 })
  await page.goto(`${EXTENSION}/sidepanel.html`)
  return page
}

/** From Welcome, through the server's page and the mailed code, to the library. */
export async function signIn(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Server address').fill(server.url)
  const enterCode = await askForCode(page, server, email)
  await enterCode()
  await page.getByRole('navigation').waitFor()
}

/** From Welcome to the mailed code. Gives the step that enters it. */
export async function askForCode(page: Page, server: TestServer, email: string) {
  const opening = page.context().waitForEvent('page')
  await page.getByRole('button', { name: 'Sign in / Create account' }).click()

  const hosted = await opening
  await hosted.getByLabel('Email address').fill(email)
  await hosted.getByRole('button', { name: 'Send code' }).click()
  await hosted.getByLabel('Code').waitFor()
  return async () => {
    await hosted.getByLabel('Code').fill(server.lastCode(email) ?? '')
    await hosted.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true })
  }
}

/** Ends the background, as the browser does whenever it has been idle. */
export async function stopServiceWorker(page: Page) {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('ServiceWorker.enable')
  await devTools.send('ServiceWorker.stopAllWorkers')
  await devTools.detach()
}
