import { noteDocument, noteFromEditor } from '@cuepin/core'
import type { ClipForm, NoteFormat } from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller'
import { useBackPress } from '@/hooks/useBackPress'
import type { NoteEditorHandle, NoteEditorProps } from '@/lib/noteEditorProtocol'
import { useServices } from '@/services/services'
import { FormatBar } from './FormatBar'
import { TagSuggestions } from './TagSuggestions'

interface NoteWriterProps {
  form: ClipForm
  onClose: () => void
}

/**
 * Covers the form while a note is written. A WebView inside a scrolling page cannot keep its
 * caret above the keyboard, and one that fills the room left by the keyboard can.
 */
export function NoteWriter({ form, onClose }: NoteWriterProps): ReactNode {
  const { NoteEditor } = useServices()
  const { width, height } = useWindowDimensions()
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible)
  const editor = useRef<NoteEditorHandle>(null)
  const [formats, setFormats] = useState<NoteFormat[]>([])
  const [beforeCaret, setBeforeCaret] = useState('')
  const { key, ...content } = useEditorContent(form)
  useBackPress(true, onClose)
  // The WebView opened the keyboard, so React Native would leave it open when this unmounts.
  useEffect(() => () => void KeyboardController.dismiss(), [])

  // On its side and with the keyboard up, a phone has no height to spare for a bar under the note.
  const isCramped = isKeyboardOpen && width > height

  return (
    <View className={joinClasses('absolute inset-0 bg-page', isCramped && 'flex-row')}>
      <NoteEditor
        key={key}
        ref={editor}
        onFormatsChange={setFormats}
        onCaretMove={setBeforeCaret}
        {...content}
      />
      <View
        className={joinClasses(
          'flex-row border-t border-line bg-card py-1',
          isCramped && 'w-1/3 self-end'
        )}
      >
        <TagSuggestions
          beforeCaret={beforeCaret}
          onPick={(suggestion) => editor.current?.takeSuggestion(suggestion)}
        />
        <FormatBar activeFormats={formats} onPress={(command) => editor.current?.run(command)} />
      </View>
    </View>
  )
}

type EditorContent = Pick<NoteEditorProps, 'initialDocument' | 'onChange' | 'onCrash'>

/**
 * The editor reads its note only when it mounts. So this gives it a new key if it crashes, or if a
 * sync changes a note that has no unsaved typing.
 */
function useEditorContent({ note, setNote, clip }: ClipForm): EditorContent & { key: number } {
  const [loaded, setLoaded] = useState({ key: 0, initialDocument: noteDocument(note) })
  const load = (): void => setLoaded({ key: loaded.key + 1, initialDocument: noteDocument(note) })

  const [storedNote, setStoredNote] = useState(clip.note)
  if (clip.note !== storedNote) {
    setStoredNote(clip.note)
    if (note === clip.note) load()
  }

  return { ...loaded, onChange: (json) => setNote(noteFromEditor(json)), onCrash: load }
}
