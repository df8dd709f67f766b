import type { Moment } from '@cuepin/features/capture'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react'
import { messages, type EarlyTyping } from '@/messages/messages'
import { createEarlyKeys } from '@/watchPage/earlyKeys'
import { onShortcut } from '@/watchPage/shortcut'
import { useBackground } from './useBackground'

interface CardNote {
  field: RefObject<HTMLInputElement | null>
  /** Saves the moment, once its note is whole. */
  save: () => Promise<void>
}

/** What is typed in this frame between the shortcut and the next card. It outlives each card. */
const keysForNextCard = createEarlyKeys()

/** The card's note, which begins with whatever was typed between the capture and the card. */
export function useCardNote({ note }: Moment): CardNote {
  const { moments } = useBackground()
  const field = useRef<HTMLInputElement>(null)
  const handOver = useRef<Promise<void>>(null)

  function insert({ text, isEntered }: EarlyTyping, place: 'start' | 'end'): void {
    const input = field.current
    if (!input) return
    if (text) input.value = place === 'start' ? text + input.value : input.value + text
    moments.setNote(input.value)
    if (isEntered) input.form?.requestSubmit()
  }

  const takeKeysFromPage = useEffectEvent(async () => {
    if (!(await messages.sendMessage('isHoldingKeys'))) return
    // The focus moves before the page lets go, so that no key falls between the two.
    field.current?.focus()
    const early = await messages.sendMessage('takeKeys')
    if (early) insert(early, 'start')
  })

  const takeKeysFromFrame = useEffectEvent(() => {
    const early = keysForNextCard.release()
    if (early) insert(early, 'end')
  })

  const captureAgain = useEffectEvent(async () => {
    keysForNextCard.hold()
    const isCaptured = await messages.sendMessage('captureAgain').catch(() => false)
    if (!isCaptured) takeKeysFromFrame()
  })

  // A layout effect, so that no key can arrive between one card's going and the next one's coming.
  useLayoutEffect(() => {
    const shown = new AbortController()
    onShortcut(() => void captureAgain(), shown.signal)
    return () => shown.abort()
  }, [])

  useEffect(() => {
    const focusNote = (): void => field.current?.focus()
    if (document.hasFocus()) focusNote()
    addEventListener('focus', focusNote)
    takeKeysFromFrame()
    // Should the background stop meanwhile, the card must still save.
    handOver.current ??= takeKeysFromPage().catch(() => {})
    return () => removeEventListener('focus', focusNote)
  }, [])

  // A second window shows the same moment, and typing there must not undo what was typed here.
  useEffect(() => {
    if (field.current && !document.hasFocus()) field.current.value = note
  }, [note])

  return {
    field,
    save: async () => {
      await handOver.current
      await messages.sendMessage('saveMoment')
    }
  }
}
