import { messages } from '@/messages/messages'
import { isAltC } from './earlyKeys'

/**
 * Hears Alt+C in this document. As one of the browser's commands it would come by way of the
 * background, which may be asleep, and the keys typed after it would arrive first. A shortcut that
 * the person has set in the browser takes its place.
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
