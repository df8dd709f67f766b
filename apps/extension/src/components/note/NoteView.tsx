import { noteDocument } from '@cuepin/core'
import { EditorContent, useEditor } from '@tiptap/react'
import type { ReactNode } from 'react'
import { noteExtensions } from './noteExtensions'
import './note.css'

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
