import { MAX_NOTE_CHARACTERS } from '@cuepin/core'
import { withSuggestion } from '@cuepin/features'
import { colors } from '@cuepin/theme'
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import type { Bubble } from '@/capture/bubble'
import { TagSuggestions } from '@/components/note/TagSuggestions'

interface NoteFieldProps {
  bubble: Bubble
  note: string
  onTypingChange: (isTyping: boolean) => void
}

export function NoteField({ bubble, note, onTypingChange }: NoteFieldProps): ReactNode {
  const field = useRef<ComponentRef<typeof TextInput>>(null)
  const [caret, setCaret] = useState(0)

  useEffect(() => {
    const subscription = bubble.android.addListener('typingEnded', () => {
      field.current?.blur()
      onTypingChange(false)
    })
    return () => subscription.remove()
  }, [bubble, onTypingChange])

  return (
    <View className="flex-row">
      <TextInput
        ref={field}
        aria-label="Note"
        placeholder="Add a note"
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        className="min-h-control w-0 flex-1 rounded-lg border border-line bg-page px-3 text-input text-ink focus:border-accent"
        value={note}
        maxLength={MAX_NOTE_CHARACTERS}
        enterKeyHint="done"
        disableFullscreenUI
        onChangeText={bubble.moments.setNote}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        onFocus={() => onTypingChange(true)}
        onSubmitEditing={() => onTypingChange(false)}
      />
      <TagSuggestions
        beforeCaret={note.slice(0, caret)}
        onPick={(suggestion) => bubble.moments.setNote(withSuggestion(note, caret, suggestion))}
      />
    </View>
  )
}
