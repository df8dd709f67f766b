import { countCharacters, MAX_NOTE_CHARACTERS, noteText } from '@cuepin/core'

/** What both apps' toolbars offer, in order. Each name is TipTap's for that mark or node. */
export const NOTE_FORMATS = [
  { name: 'bold', label: 'Bold' },
  { name: 'italic', label: 'Italic' },
  { name: 'bulletList', label: 'Bulleted list' },
  { name: 'orderedList', label: 'Numbered list' },
  { name: 'taskList', label: 'Checklist' },
  { name: 'heading', label: 'Heading' },
  { name: 'blockquote', label: 'Quote' },
  { name: 'underline', label: 'Underline' },
  { name: 'strike', label: 'Strikethrough' },
  { name: 'code', label: 'Code' }
] as const

export type NoteFormat = (typeof NOTE_FORMATS)[number]['name']

/** The level that the Heading button gives. */
export const NOTE_HEADING_LEVEL = 2

export const NOTE_PLACEHOLDER = 'Why does this moment matter?'

/** "120 / 5,000". */
export function noteCounter(note: string): string {
  return [countCharacters(noteText(note)), MAX_NOTE_CHARACTERS]
    .map((count) => count.toLocaleString('en-US'))
    .join(' / ')
}

/** Whether a note is shown folded. Either limit is more than a folded note shows on a phone. */
export function isLongNote(note: string): boolean {
  const text = noteText(note)
  return text.length > 450 || text.split('\n').length > 7
}
