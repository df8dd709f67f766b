import { noteDocument, noteFromEditor, tablesAsLines } from '@cuepin/core'
import type { TagSuggestion } from '@cuepin/features'
import { NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import { Placeholder } from '@tiptap/extensions'
import { EditorContent, useEditor, useEditorState } from '@tiptap/react'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { noteExtensions } from '@/lib/noteExtensions'
import { NoteToolbar } from './NoteToolbar'
import { TagSuggestions } from './TagSuggestions'
import './note.css'

const extensions = [...noteExtensions, Placeholder.configure({ placeholder: NOTE_PLACEHOLDER })]
const editorProps = {
  transformPastedHTML: tablesAsLines,
  attributes: {
    role: 'textbox',
    'aria-label': 'Note',
    'aria-multiline': 'true',
    class: 'min-h-28 p-3'
  }
}

interface NoteEditorProps {
  note: string
  isFolded?: boolean
  onChange: (note: string) => void
}

export function NoteEditor({ note, isFolded, onChange }: NoteEditorProps): ReactNode {
  const [content] = useState(() => noteDocument(note))
  const editor = useEditor({
    extensions,
    editorProps,
    content,
    onUpdate: (update) => onChange(noteFromEditor(update.editor.getJSON()))
  })

  const beforeCaret = useEditorState({
    editor,
    selector: ({ editor: { state } }) => state.doc.textBetween(0, state.selection.from, '\n', '\n')
  })

  function takeSuggestion({ replacedLength, text }: TagSuggestion): void {
    const { from } = editor.state.selection
    editor.view.dispatch(editor.state.tr.insertText(text, from - replacedLength, from))
    editor.view.focus()
  }

  // Sync or a restored version can change the note from outside.
  useLayoutEffect(() => {
    const wanted = noteDocument(note)
    const isShown = noteFromEditor(wanted) === noteFromEditor(editor.getJSON())
    if (!isShown) editor.commands.setContent(wanted, { emitUpdate: false })
  }, [editor, note])

  return (
    <div className="group relative rounded-lg border bg-card has-[.ProseMirror-focused]:border-accentSoft">
      <NoteToolbar editor={editor} />
      <EditorContent
        editor={editor}
        className={isFolded ? 'max-h-40 overflow-hidden' : undefined}
      />
      <TagSuggestions beforeCaret={beforeCaret} onPick={takeSuggestion} />
    </div>
  )
}

/** A note that can only be read. */
export function NoteView({ note }: { note: string }): ReactNode {
  const editor = useEditor(
    {
      extensions: noteExtensions,
      content: noteDocument(note),
      editable: false,
      editorProps: { attributes: { role: 'note' } }
    },
    [note]
  )
  return <EditorContent editor={editor} />
}
