import type { NoteDocument } from '@cuepin/core'
import type { TagSuggestion } from '@cuepin/features'
import type { NoteFormat } from '@cuepin/features/editor'
import type { Ref } from 'react'

/** A format is switched on or off where the caret is. */
export type NoteCommand = NoteFormat | 'undo' | 'redo'

export interface NoteEditorHandle {
  run: (command: NoteCommand) => void
  takeSuggestion: (suggestion: TagSuggestion) => void
}

/** The surface that a note is typed on. It fills its parent and takes the focus. */
export interface NoteEditorProps {
  ref: Ref<NoteEditorHandle>
  /** Read once. To show another document, mount another editor. */
  initialDocument: NoteDocument
  /** Gives TipTap's JSON, for `noteFromEditor`. */
  onChange: (json: unknown) => void
  /** Gives the formats that apply where the caret is. */
  onFormatsChange: (formats: NoteFormat[]) => void
  /** Gives the text before the caret, whenever either changes. */
  onCaretMove: (beforeCaret: string) => void
  /** Android has ended the editor's process, as it may when memory is short. */
  onCrash: () => void
}
