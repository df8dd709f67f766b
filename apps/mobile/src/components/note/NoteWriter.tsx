import { noteDocument, noteFromEditor } from '@cuepin/core'
import { CLIP_IS_DELETED, noteCounter, type ClipForm, type NoteFormat } from '@cuepin/hooks/editor'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Banner, IconButton, Page, TopBar, useBackPress } from '@/components/ui'
import { useServices } from '@/services/services'
import { FormatBar } from './FormatBar'
import type { NoteEditorHandle, NoteEditorProps } from './noteEditorProtocol'
import { TagSuggestions } from './TagSuggestions'

interface NoteWriterProps {
  form: ClipForm
  /** The control at the end of the top bar. */
  action: ReactNode
  onClose: () => void
}

/**
 * Covers the screen while a note is written. A WebView inside a scrolling page cannot keep its
 * caret above the keyboard, and one that fills the room left by the keyboard can.
 */
export function NoteWriter({ form, action, onClose }: NoteWriterProps): ReactNode {
  const { NoteEditor } = useServices()
  const { bottom } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const editor = useRef<NoteEditorHandle>(null)
  const [formats, setFormats] = useState<NoteFormat[]>([])
  const [beforeCaret, setBeforeCaret] = useState('')
  const { key, ...content } = useEditorContent(form)
  useBackPress(true, onClose)
  // React Native closes only a keyboard that one of its own fields opened.
  useEffect(() => () => void KeyboardController.dismiss(), [])

  // On its side, a phone has no height to spare for a bar of its own.
  const isSideways = width > height
  const formatBar = (
    <View className="flex-row">
      <TagSuggestions
        beforeCaret={beforeCaret}
        onPick={(suggestion) => editor.current?.takeSuggestion(suggestion)}
      />
      <FormatBar activeFormats={formats} onPress={(command) => editor.current?.run(command)} />
    </View>
  )

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={StyleSheet.absoluteFill}
    >
      <Page>
        <TopBar
          title="Note"
          subtitle={noteCounter(form.note)}
          leading={<IconButton icon="arrow-left" label="Back to the clip" onPress={onClose} />}
        >
          {isSideways && <View className="mr-3 w-3/5">{formatBar}</View>}
          {action}
        </TopBar>
        {form.isDeleted && (
          <Banner
            icon="trash-2"
            tone="warning"
            message={CLIP_IS_DELETED}
            className="mx-gutter mb-2"
          />
        )}
        {form.noteProblem && (
          <Banner
            icon="alert-circle"
            tone="danger"
            message={form.noteProblem}
            className="mx-gutter mb-2"
          />
        )}
        <NoteEditor
          key={key}
          ref={editor}
          onFormatsChange={setFormats}
          onCaretMove={setBeforeCaret}
          {...content}
        />
        {!isSideways && <View className="border-t border-line bg-card py-1">{formatBar}</View>}
      </Page>
    </KeyboardAvoidingView>
  )
}

type EditorContent = Pick<NoteEditorProps, 'initialDocument' | 'onChange' | 'onCrash'>

/** Gives the editor a new key, and so the form's note, if it dies or a sync changes the note. */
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
