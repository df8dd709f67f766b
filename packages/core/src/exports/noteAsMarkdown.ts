import { isEqual } from 'es-toolkit'
import { noteDocument } from '../notes/note.ts'
import type { NoteMark, NoteNode } from '../notes/noteDocument.ts'
import {
  escapeLineStart,
  escapeMarks,
  isLetterOrDigit,
  quoted,
  type MarkdownOptions
} from './markdownText.ts'
import { linesOf, taskTick } from './noteAsPlainText.ts'

/** The export's own headings take the first three levels. */
const HEADINGS_ABOVE = 3
const EMPTY_LINE = '&nbsp;'
const LINE_BREAK = '  \n'
const WORD_BOUNDARY = /^[\s\p{P}]?$/u

const FORMATS = {
  bold: { marker: '**', tag: 'strong' },
  italic: { marker: '_', tag: 'em' },
  strike: { marker: '~~', tag: 's' }
}

export function noteAsMarkdown(note: string, options: MarkdownOptions): string {
  return note && writeBlocks(noteDocument(note).content, options)
}

function writeBlocks(blocks: NoteNode[], options: MarkdownOptions): string {
  return blocks.map((block) => writeBlock(block, options)).join('\n\n')
}

function writeBlock(block: NoteNode, options: MarkdownOptions): string {
  const { type, attrs, content = [] } = block
  switch (type) {
    case 'heading': {
      const level = Math.min(HEADINGS_ABOVE + (attrs?.level ?? 1), 6)
      return `${'#'.repeat(level)} ${writeLines(block, options).join('<br>')}`
    }
    case 'blockquote':
      return quoted(writeBlocks(content, options))
    case 'bulletList':
    case 'taskList':
      return content.map((item) => writeItem('- ', item, options)).join('\n')
    case 'orderedList': {
      const first = attrs?.start ?? 1
      return content.map((item, index) => writeItem(`${first + index}. `, item, options)).join('\n')
    }
    default:
      return writeLines(block, options).join(LINE_BREAK)
  }
}

function writeItem(bullet: string, item: NoteNode, options: MarkdownOptions): string {
  const body = writeBlocks(item.content ?? [], options)
    // A list can follow its item's words directly, which keeps both lists tight.
    .replace(/\n\n(?=- |1\. )/g, '\n')
    .replace(/\n(?=.)/g, `\n${' '.repeat(bullet.length)}`)
  return bullet + taskTick(item) + body
}

function writeLines(block: NoteNode, options: MarkdownOptions): string[] {
  return linesOf(block).map((pieces) => escapeLineStart(writePieces(pieces, options)) || EMPTY_LINE)
}

/** Neighbouring pieces of text that share a mark. */
interface Run {
  mark: NoteMark | undefined
  pieces: NoteNode[]
}

/** A note lists the marks on each piece of text, while Markdown nests pieces inside their marks. */
function groupByMark(pieces: NoteNode[]): Run[] {
  const runs: Run[] = []
  for (const piece of pieces) {
    const last = runs.at(-1)
    const marks = piece.marks ?? []
    // A link goes outside the other marks, so that a partly bold link stays one link.
    const mark =
      marks.find(({ type }) => type === 'link') ??
      marks.find((candidate) => isEqual(candidate, last?.mark)) ??
      marks.find(({ type }) => type !== 'code')
    const inner = { ...piece, marks: marks.filter((other) => other !== mark) }
    if (last && mark && isEqual(mark, last.mark)) last.pieces.push(inner)
    else runs.push({ mark, pieces: [inner] })
  }
  return runs
}

function writePieces(pieces: NoteNode[], options: MarkdownOptions): string {
  const runs = groupByMark(pieces)
  let line = ''
  for (const [index, { mark, pieces: inner }] of runs.entries()) {
    if (!mark) {
      line += inner.map((piece) => writeUnmarked(piece, options)).join('')
      continue
    }
    // Markdown's markers must touch the words, so spaces at either end move outside them.
    const text = writePieces(inner, options)
    const words = text.trim()
    const [spaceBefore = '', spaceAfter = ''] = words ? text.split(words) : [text]
    const next = runs[index + 1]
    const following = spaceAfter || (next?.mark ? '' : (next?.pieces[0]?.text ?? ''))

    line += spaceBefore
    // An exclamation mark directly before a link would turn it into a picture.
    if (mark.type === 'link' && words) line = line.replace(/!$/, '\\!')
    const standsAlone =
      WORD_BOUNDARY.test(line.slice(-1)) && WORD_BOUNDARY.test(following.charAt(0))
    if (words) line += wrap(words, mark, standsAlone)
    line += spaceAfter
  }
  return line
}

function wrap(words: string, mark: NoteMark, standsAlone: boolean): string {
  if (mark.type === 'link')
    return `[${words}](${mark.attrs.href.replace(/[\\()<`]|&(?=#?\w+;)/g, '\\$&')})`
  if (mark.type === 'underline' || mark.type === 'code') return `<u>${words}</u>`

  const { marker, tag } = FORMATS[mark.type]
  // Inside a word, Markdown reads only a doubled marker, and only one that touches a letter.
  const worksInWord =
    marker.length > 1 && isLetterOrDigit(words[0]) && isLetterOrDigit(words.at(-1))
  return standsAlone || worksInWord ? marker + words + marker : `<${tag}>${words}</${tag}>`
}

/** Code is the one mark that can be left on a piece, because nothing nests inside it. */
function writeUnmarked({ text = '', marks }: NoteNode, options: MarkdownOptions): string {
  if (!marks?.length || !text.trim()) return escapeMarks(text, options)

  let fence = '`'
  while (text.includes(fence)) fence += '`'
  const padding = /^[` ]|[` ]$/.test(text) ? ' ' : ''
  return fence + padding + text + padding + fence
}
