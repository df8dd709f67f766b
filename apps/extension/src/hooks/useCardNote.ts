import type { Moment } from '@cuepin/features/capture'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react'
import { messages, type EarlyTyping } from '@/messages/messages'
import { createEarlyKeys } from '@/watchPage/earlyKeys'
import { onShortcut } from '@/watchPage/shortcut'
import { useBackground } from './useBackground'

interface CardNote {
  field: RefObject<HTMLInputElement | null>
  /** Saves the moment, once the keys that were typed before the card appeared are in its note. */
  save: () => Promise<void>
}

/** Alt+C on an open card starts the next one. This holds what is typed until that card appears. */
const keysForNextCard = createEarlyKeys()

/** The card's note, which begins with whatever was typed between the capture and the card. */
export function useCardNote({ note }: Moment): CardNote {
  const { moments } = useBackground()
  const field = useRef<HTMLInputElement>(null)
  const takingKeys = useRef<Promise<void>>(null)

  function insert({ text, isEntered }: EarlyTyping, place: 'start' | 'end'): void {
    const input = field.current
    if (!input) return
    if (text) input.value = place === 'start' ? text + input.value : input.value + text
    moments.setNote(input.value)
    if (isEntered) input.form?.requestSubmit()
  }

  const takeKeysFromPage = useEffectEvent(async () => {
    if (!(await messages.sendMessage('isHoldingKeys'))) return
    // The field takes the focus before the page stops holding keys, so that no key is lost.
    field.current?.focus()
    const early = await messages.sendMessage('takeKeys')
    if (early) insert(early, 'start')
  })

  const takeKeysFromLastCard = useEffectEvent(() => {
    const early = keysForNextCard.release()
    if (early) insert(early, 'end')
  })

  const captureAgain = useEffectEvent(async () => {
    keysForNextCard.hold()
    const isCaptured = await messages.sendMessage('captureAgain').catch(() => false)
    if (!isCaptured) takeKeysFromLastCard()
  })

  // A layout effect leaves no gap between two cards in which Alt+C would go unheard.
  useLayoutEffect(() => {
    const shown = new AbortController()
    onShortcut(() => void captureAgain(), shown.signal)
    return () => shown.abort()
  }, [])

  useEffect(() => {
    const focusNote = (): void => field.current?.focus()
    if (document.hasFocus()) focusNote()
    addEventListener('focus', focusNote)
    takeKeysFromLastCard()
    // `save` waits for this. It fails if the background stops, which must not prevent saving.
    takingKeys.current ??= takeKeysFromPage().catch(() => {})
    return () => removeEventListener('focus', focusNote)
  }, [])

  // Every window shows the same moment, so a card with no focus follows what is typed in another.
  useEffect(() => {
    if (field.current && !document.hasFocus()) field.current.value = note
  }, [note])

  return {
    field,
    save: async () => {
      await takingKeys.current
      await messages.sendMessage('saveMoment')
    }
  }
}
