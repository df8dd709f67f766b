import { countOf, fitsCharacters, storableText } from '../text/characters.ts'
import {
  documentProblem,
  UNKNOWN_NOTE_FORMAT,
  type NoteDocument,
  type NoteNode
} from './noteDocument.ts'

// A note is stored and sent as a string: its document's JSON, or '' when there is none.

export const MAX_NOTE_CHARACTERS = 5000
const MAX_NOTE_JSON_LENGTH = 200_000

/** The document to hand to an editor. */
export function noteDocument(note: string): NoteDocument {
  return note
    ? (JSON.parse(note) as NoteDocument)
    : { type: 'doc', content: [{ type: 'paragraph' }] }
}

/** The words of a note, with a line for each paragraph. */
export function noteText(note: string): string {
  return wordsOf(noteDocument(note))
}

function wordsOf({ content }: NoteDocument): string {
  return content.map(textOf).join('\n')
}

function textOf({ type, text, content = [] }: NoteNode): string {
  if (type === 'text') return text ?? ''
  if (type === 'hardBreak') return '\n'
  return content.map(textOf).join(type === 'paragraph' || type === 'heading' ? '' : '\n')
}

/** The note for words typed in a plain field. */
export function noteFromText(typed: string): string {
  const words = storableText(typed).trim()
  if (!words) return ''
  const content = words.split(/\r\n?|\n/).map((text): NoteNode => ({
    type: 'paragraph',
    content: text ? [{ type: 'text', text }] : undefined
  }))
  return JSON.stringify({ type: 'doc', content })
}

/** Why a note cannot be saved, or null if it can. */
export function noteProblem(note: string): string | null {
  if (note === '') return null
  if (note.length > MAX_NOTE_JSON_LENGTH) return 'The note is too large'

  let json: unknown
  try {
    json = JSON.parse(note)
  } catch {
    return UNKNOWN_NOTE_FORMAT
  }
  const problem = documentProblem(json)
  if (problem) return problem

  const fits = fitsCharacters(wordsOf(json as NoteDocument), MAX_NOTE_CHARACTERS)
  return fits ? null : `A note holds at most ${countOf(MAX_NOTE_CHARACTERS, 'character')}`
}
