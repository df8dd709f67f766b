import type { EarlyTyping } from '@/messages/messages'

/** Should the card never come, the page gets its keyboard back after this long. */
const HOLD_LIMIT_MS = 10_000

/** Keeps what is typed between a capture and its card, which would otherwise drive the player. */
export interface EarlyKeys {
  hold: () => void
  isHolding: () => boolean
  /** Null if no capture was waiting for its card. */
  release: () => EarlyTyping | null
}

export function createEarlyKeys(): EarlyKeys {
  let typing: EarlyTyping | null = null
  let holdUntil = 0

  function onKey(event: KeyboardEvent): void {
    const isCommand =
      isAltC(event) || event.metaKey || (event.ctrlKey && !event.getModifierState('AltGraph'))
    if (!typing || !event.isTrusted || isCommand || Date.now() > holdUntil) return
    event.preventDefault()
    event.stopImmediatePropagation()
    if (event.type === 'keydown') typing = withKey(typing, event.key)
  }

  addEventListener('keydown', onKey, { capture: true })
  addEventListener('keyup', onKey, { capture: true })

  return {
    hold: () => {
      if (!typing || Date.now() > holdUntil) typing = { text: '', isEntered: false }
      holdUntil = Date.now() + HOLD_LIMIT_MS
    },
    isHolding: () => typing !== null,
    release: () => {
      const held = typing
      typing = null
      return held
    }
  }
}

export function withKey(typing: EarlyTyping, key: string): EarlyTyping {
  if (typing.isEntered || key === 'Enter') return { ...typing, isEntered: true }
  if (key === 'Backspace') return { ...typing, text: typing.text.replace(/.$/u, '') }
  // Any other key with a name, such as "Shift", types nothing.
  return /^.$/u.test(key) ? { ...typing, text: typing.text + key } : typing
}

export function isAltC({ altKey, ctrlKey, metaKey, shiftKey, key, code }: KeyboardEvent): boolean {
  // Where the key gives no Latin letter, as on a Mac or a Cyrillic layout, its code decides.
  const isC = /^[a-z]$/i.test(key) ? key.toLowerCase() === 'c' : code === 'KeyC'
  return isC && altKey && !ctrlKey && !metaKey && !shiftKey
}
