import { noteDocument, noteText } from '../notes/note.ts'
import type { NoteNode } from '../notes/noteDocument.ts'
import { onOneLine } from '../text/characters.ts'

/** A note for a format that has no formatting. It keeps each link's address and each task's tick. */
export function noteAsPlainText(note: string): string {
  return noteDocument(note).content.map(blockText).join('\n')
}

/** A note's first line, for a format that has room only for a label. */
export function noteLabel(note: string): string {
  const [firstLine = ''] = noteText(note).trim().split('\n')
  return onOneLine(firstLine)
}

/** "the paper (https://…)", or only the words where they already are the address. */
export function linkAsPlainText(words: string, address: string): string {
  const isAddress = [words.trim(), `mailto:${words.trim()}`].includes(address)
  if (isAddress || !words.trim() || !address) return words
  const wordsEnd = words.trimEnd().length
  return `${words.slice(0, wordsEnd)} (${address})${words.slice(wordsEnd)}`
}

export function taskTick({ type, attrs }: NoteNode): string {
  if (type !== 'taskItem') return ''
  return attrs?.checked ? '[x] ' : '[ ] '
}

/** The pieces of text in a paragraph or heading, split at its line breaks. */
export function linesOf({ content = [] }: NoteNode): NoteNode[][] {
  const lines: NoteNode[][] = [[]]
  for (const node of content) {
    if (node.type === 'hardBreak') lines.push([])
    else lines.at(-1)?.push(node)
  }
  return lines
}

function blockText(block: NoteNode): string {
  if (block.type === 'paragraph' || block.type === 'heading') {
    return linesOf(block).map(lineText).join('\n')
  }
  return taskTick(block) + (block.text ?? (block.content ?? []).map(blockText).join('\n'))
}

function lineText(pieces: NoteNode[]): string {
  let text = ''
  // A link that is partly bold is several pieces, and its address follows the last of them.
  let words = ''
  for (const [index, piece] of pieces.entries()) {
    words += piece.text ?? ''
    const address = addressOf(piece)
    if (address && address === addressOf(pieces[index + 1])) continue
    text += linkAsPlainText(words, address)
    words = ''
  }
  return text
}

function addressOf(piece: NoteNode | undefined): string {
  return piece?.marks?.find((mark) => mark.type === 'link')?.attrs.href ?? ''
}
