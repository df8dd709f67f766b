import { MAX_NOTE_CHARACTERS } from '@cuepin/core'
import { colors } from '@cuepin/theme'
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react'
import { TextInput } from 'react-native'
import type { Bubble } from '@/capture/bubble'

interface NoteFieldProps {
  bubble: Bubble
  note: string
  onTypingChange: (isTyping: boolean) => void
}

export function NoteField({ bubble, note, onTypingChange }: NoteFieldProps): ReactNode {
  const field = useRef<ComponentRef<typeof TextInput>>(null)

  useEffect(() => {
    const subscription = bubble.android.addListener('typingEnded', () => {
      field.current?.blur()
      onTypingChange(false)
    })
    return () => subscription.remove()
  }, [bubble, onTypingChange])

  return (
    <TextInput
      ref={field}
      aria-label="Note"
      placeholder="Add a note"
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      className="min-h-control rounded-lg border border-line bg-page px-3 text-input text-ink focus:border-accent"
      value={note}
      maxLength={MAX_NOTE_CHARACTERS}
      enterKeyHint="done"
      disableFullscreenUI
      onChangeText={bubble.drafts.setNote}
      onFocus={() => onTypingChange(true)}
      onSubmitEditing={() => onTypingChange(false)}
    />
  )
}
