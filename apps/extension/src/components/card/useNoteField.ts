import type { Draft } from '@cuepin/hooks/capture'
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import { useBackground } from '@/hooks/useBackground'
import { messages } from '@/messages/messages'

interface NoteField {
  field: RefObject<HTMLInputElement | null>
  /** Saves the draft, once its note is whole. */
  save: () => Promise<void>
}

/** The card's note, which takes over the keyboard from the page with what was typed there so far. */
export function useNoteField({ note }: Draft): NoteField {
  const { drafts } = useBackground()
  const field = useRef<HTMLInputElement>(null)
  const handOver = useRef<Promise<void>>(null)

  const takeKeyboard = useEffectEvent(async () => {
    if (!(await messages.sendMessage('isHoldingKeys'))) return
    // The focus moves before the page lets go, so that no key falls between the two.
    field.current?.focus()
    const early = await messages.sendMessage('takeKeys')
    if (!early || !field.current) return
    if (early.text) field.current.value = early.text + field.current.value
    drafts.setNote(field.current.value)
    if (early.isEntered) field.current.form?.requestSubmit()
  })

  useEffect(() => {
    const focusNote = (): void => field.current?.focus()
    if (document.hasFocus()) focusNote()
    addEventListener('focus', focusNote)
    // Should the background stop meanwhile, the card must still save.
    handOver.current ??= takeKeyboard().catch(() => {})
    return () => removeEventListener('focus', focusNote)
  }, [])

  // A second window shows the same draft, and typing there must not undo what was typed here.
  useEffect(() => {
    if (field.current && !document.hasFocus()) field.current.value = note
  }, [note])

  return {
    field,
    save: async () => {
      await handOver.current
      await messages.sendMessage('saveDraft')
    }
  }
}
