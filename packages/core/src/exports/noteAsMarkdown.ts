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
/** A space, a punctuation mark, or nothing, as at either end of a line. */
const WORD_BOUNDARY = /^[\s\p{P}]?$/u
/** What would end a link's address early, or be read in it as code or as an entity. */
const SPECIAL_IN_AN_ADDRESS = /[\\()<`]|&(?=#?\w+;)/g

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
    // The item's further lines are indented to where its words start.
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
    const text = writePieces(inner, options)
    const words = text.trim()
    if (!words) {
      line += text
      continue
    }

    // Markdown's markers must touch the words, so spaces at either end move outside them.
    const [spaceBefore = '', spaceAfter = ''] = text.split(words)
    line += spaceBefore
    // An exclamation mark directly before a link would turn it into a picture.
    if (mark.type === 'link') line = line.replace(/!$/, '\\!')

    const following = spaceAfter || unmarkedText(runs[index + 1])
    const standsAlone =
      WORD_BOUNDARY.test(line.slice(-1)) && WORD_BOUNDARY.test(following.charAt(0))
    line += wrap(words, mark, standsAlone) + spaceAfter
  }
  return line
}

/** Blank for a run with a mark, since its own marker ends the word before it. */
function unmarkedText(run: Run | undefined): string {
  if (!run || run.mark) return ''
  return run.pieces[0]?.text ?? ''
}

function wrap(words: string, mark: NoteMark, standsAlone: boolean): string {
  if (mark.type === 'link') {
    const address = mark.attrs.href.replace(SPECIAL_IN_AN_ADDRESS, '\\$&')
    return `[${words}](${address})`
  }
  // Markdown has no underline. Code never gets here, since `writeUnmarked` writes it.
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
