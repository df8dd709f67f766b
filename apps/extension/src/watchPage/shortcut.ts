import { messages } from '@/messages/messages'
import { isAltC } from './earlyKeys'

/**
 * Hears Alt+C in this document. It is not a browser command, because those go to the background,
 * which may be asleep, and the keys typed after it would reach the player first. Alt+C is off once
 * the person has set a shortcut of their own in the browser.
 */
export function onShortcut(capture: () => void, signal?: AbortSignal): void {
  let isReplaced = false

  async function checkIfReplaced(): Promise<void> {
    isReplaced = await messages.sendMessage('hasCustomShortcut')
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (isReplaced || !event.isTrusted || !isAltC(event)) return
    event.preventDefault()
    event.stopImmediatePropagation()
    if (!event.repeat) capture()
  }

  addEventListener('keydown', onKeyDown, { capture: true, signal })
  addEventListener('focus', () => void checkIfReplaced(), { signal })
  void checkIfReplaced()
}
