import { noteText } from '@cuepin/core'
import { withSuggestion } from '@cuepin/features'
import { NOTE_HEADING_LEVEL, NOTE_PLACEHOLDER, type NoteFormat } from '@cuepin/features/editor'
import type { NoteEditorProps } from '@cuepin/mobile/lib/noteEditorProtocol'
import { colors } from '@cuepin/theme'
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react'
import { TextInput } from 'react-native'

/** Stands in for tentap: plain text, with one format at a time for the whole note and no undo. */
export function StandInNoteEditor({
  ref,
  initialDocument,
  onChange,
  onFormatsChange,
  onCaretMove
}: NoteEditorProps): ReactNode {
  const [text, setText] = useState(() => noteText(JSON.stringify(initialDocument)))
  const [format, setFormat] = useState<NoteFormat | null>(null)
  const [caret, setCaret] = useState(0)
  const beforeCaret = text.slice(0, caret)
  useEffect(() => onCaretMove(beforeCaret), [beforeCaret, onCaretMove])

  function change(newText: string, newFormat: NoteFormat | null): void {
    setText(newText)
    setFormat(newFormat)
    onChange({ type: 'doc', content: blocksOf(newText.split('\n'), newFormat) })
    onFormatsChange(newFormat ? [newFormat] : [])
  }

  useImperativeHandle(ref, () => ({
    run: (command) => {
      if (command === 'undo' || command === 'redo') return
      change(text, command === format ? null : command)
    },
    takeSuggestion: (suggestion) => change(withSuggestion(text, caret, suggestion), format)
  }))

  return (
    <TextInput
      multiline
      autoFocus
      aria-label="Note"
      placeholder={NOTE_PLACEHOLDER}
      placeholderTextColor={colors.quiet}
      className="flex-1 px-gutter py-2 text-input leading-6 text-ink outline-none"
      value={text}
      onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
      onChangeText={(typed) => change(typed, format)}
    />
  )
}

function blocksOf(lines: string[], format: NoteFormat | null): object[] {
  const paragraphs = (marks: object[] = []): object[] =>
    lines.map((text) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] }))
  const items = (type: string): object[] => paragraphs().map((line) => ({ type, content: [line] }))

  switch (format) {
    case null:
      return paragraphs()
    case 'heading':
      return paragraphs().map((line) => ({
        ...line,
        type: format,
        attrs: { level: NOTE_HEADING_LEVEL }
      }))
    case 'blockquote':
      return [{ type: format, content: paragraphs() }]
    case 'bulletList':
    case 'orderedList':
      return [{ type: format, content: items('listItem') }]
    case 'taskList':
      return [{ type: format, content: items('taskItem') }]
    default:
      return paragraphs([{ type: format }])
  }
}
