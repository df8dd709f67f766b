import { InputError } from '@cuepin/core'
import { describeSaved } from '@cuepin/features/capture'
import type { Session } from '@cuepin/session'
import { browser } from 'wxt/browser'
import { z } from 'zod'
import { messages } from '@/messages/messages'
import { answerCall } from '@/messages/remote'
import type { BackgroundState, OpenAccount } from './backgroundState'

type Sender = chrome.runtime.MessageSender

const KEEP_AWAKE_EVERY_MS = 20_000

/** Answers the side panel, the library's tab and the capture card. */
export function servePages(background: BackgroundState): void {
  async function signedInAccount(): Promise<OpenAccount> {
    const account = await background.getAccount()
    if (!account) throw new InputError('signed-out', 'Sign in to Cuepin first')
    return account
  }

  messages.onMessage('call', async ({ data: call, sender }) => {
    checkIsOwnPage(sender)
    // Only the session's own methods can be called while nobody is signed in.
    if (call.path[0] !== 'session') return answerCall(await signedInAccount(), call)
    await background.getAccount()
    return answerCall({ session: background.session }, call)
  })

  messages.onMessage('signIn', async ({ sender }) => {
    checkIsOwnPage(sender)
    await background.getAccount()
    await signIn(background.session)
  })

  messages.onMessage('getDeviceValue', async ({ data: key, sender }) => {
    checkIsOwnPage(sender)
    return (await signedInAccount()).library.deviceValues.get(key, z.unknown())
  })

  messages.onMessage('saveMoment', async ({ sender }) => {
    checkIsOwnPage(sender)
    const saved = await (await signedInAccount()).moments.save()
    if (!saved) return
    await messages.sendMessage('showNotice', describeSaved(saved), tabOf(sender))
  })

  // The card is a frame, which cannot message the page around it, so these are passed on for it.
  for (const type of ['isHoldingKeys', 'takeKeys', 'captureAgain'] as const) {
    messages.onMessage(type, ({ sender }) => {
      checkIsOwnPage(sender)
      return messages.sendMessage(type, undefined, tabOf(sender))
    })
  }

  messages.onMessage('endMomentHere', async ({ sender }) => {
    checkIsOwnPage(sender)
    const playback = await messages.sendMessage('getPlayback', undefined, tabOf(sender))
    const { moments } = await signedInAccount()
    moments.endHere(playback)
  })
}

/**
 * Opens the server's sign-in page in the browser's own window, and trades its code for a token.
 * The background does this, because the panel may be closed while the person fetches their code.
 */
async function signIn(session: Session): Promise<void> {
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

/** False for a content script, whose address is that of the web page that it runs in. */
export function isOwnPage(sender: Sender | undefined): boolean {
  return sender?.url?.startsWith(`${location.origin}/`) ?? false
}

function checkIsOwnPage(sender: Sender): void {
  if (!isOwnPage(sender)) throw new Error('Only Cuepin’s own pages may send this message')
}

function tabOf(sender: Sender): number {
  return sender.tab?.id ?? browser.tabs.TAB_ID_NONE
}
