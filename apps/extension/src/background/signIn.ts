import { InputError } from '@cuepin/core'
import type { Session } from '@cuepin/session'
import { browser } from 'wxt/browser'

const KEEP_AWAKE_EVERY_MS = 20_000

/**
 * Opens the server's sign-in page in the browser's own window, and trades its code for a token.
 * The background does this, because the panel may be closed while the person fetches their code.
 */
export async function signIn(session: Session): Promise<void> {
  const url = await session.beginSignIn(browser.identity.getRedirectURL())
  // A browser ends a background that makes no call for 30 seconds, and mail can take longer.
  const keepAwake = setInterval(() => void browser.runtime.getPlatformInfo(), KEEP_AWAKE_EVERY_MS)
  const link = await browser.identity
    .launchWebAuthFlow({ url, interactive: true })
    .catch(() => null)
  clearInterval(keepAwake)
  if (!link) throw new InputError('not-finished', 'Sign-in was not finished. Please try again.')

  const { code = '', state = '' } = Object.fromEntries(new URL(link).searchParams)
  await session.finishSignIn({ code, state })
}
