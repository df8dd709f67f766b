import { formatRange, InputError } from '@cuepin/core'
import { z } from 'zod'
import { messages } from '@/messages/messages'
import { answerCall } from '@/messages/remote'
import type { Home, OpenAccount } from './home'
import { checkIsOwnPage, tabOf } from './senders'
import { signIn } from './signIn'

/** Answers the side panel, the library's tab and the capture card. */
export function servePages(home: Home): void {
  async function signedInAccount(): Promise<OpenAccount> {
    const account = await home.account()
    if (!account) throw new InputError('signed-out', 'Sign in to Cuepin first')
    return account
  }

  messages.onMessage('call', async ({ data: call, sender }) => {
    checkIsOwnPage(sender)
    if (call.path[0] !== 'session') return answerCall(await signedInAccount(), call)
    await home.account()
    return answerCall({ session: home.session }, call)
  })

  messages.onMessage('signIn', async ({ sender }) => {
    checkIsOwnPage(sender)
    await home.account()
    await signIn(home.session)
  })

  messages.onMessage('getDeviceValue', async ({ data: key, sender }) => {
    checkIsOwnPage(sender)
    return (await signedInAccount()).library.deviceValues.get(key, z.unknown())
  })

  messages.onMessage('saveMoment', async ({ sender }) => {
    checkIsOwnPage(sender)
    const saved = await (await signedInAccount()).moments.save()
    if (!saved) return
    await messages.sendMessage('showNotice', `Saved ${formatRange(saved)}`, tabOf(sender))
  })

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
