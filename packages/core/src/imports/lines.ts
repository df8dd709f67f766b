import { once } from 'es-toolkit'
import MarkdownIt, { type Token } from 'markdown-it'
import { linkAsPlainText } from '../exports/noteAsPlainText.ts'
import { formatExactTime } from '../time/formatTime.ts'

/** One line of words, with no formatting left in it. A link reads "words (address)". */
export interface Line {
  text: string
  /** How far it is indented, or nested in lists. */
  depth: number
  /** From 1 to 6 for a heading. */
  headingLevel?: number
  /** The Markdown of the paragraph that the line is from. */
  source?: string
  /** The line is a note-taking program's way of saying which video the times below are in. */
  namesVideo?: boolean
  /** How much of the text has been read by this line, from 0 to 1. */
  done: number
}

/** No note is this long. Such a line is cut, so that reading it cannot hold up the thread. */
const LONGEST_LINE = 30_000
const CHUNK_LENGTH = 2000

/** The properties at the top of a note, between two lines of "---". */
const FRONT_MATTER = /^--- *\r?\n([^]{0,10000}?)\n--- *\r?(?:\n|$)/
/** A link, a macro, a fence, bold text, a time as code, a heading, a table or front matter. */
const MARKDOWN_SIGNS = /\]\(|\{\{|```|\*\*\S|`\d|^#{1,6} |^\| |^--- *\n\w+:/m
/** HTML that is dropped. Anything else in angle brackets may be the person's own words. */
const FORMATTING_TAG = /^<(?:!--|\/?(?:[abisu]|em|strong|del|mark|span|img|div|p)\b)/i
/**
 * Logseq writes `{{video address}}` above its times, and each time as `{{youtube-timestamp 75}}`.
 */
const LOGSEQ_VIDEO = /\{\{(?:video|youtube) +([^\s}]+) *\}\}/
const LOGSEQ_TIME = /\{\{(?:youtube|video)-timestamp +([\d:.]+) *\}\}/g
const LOGSEQ_BOOKKEEPING = /^(?:(?:id|collapsed):: |:LOGBOOK:|CLOCK: |:END:)/

/** Obsidian's callouts are quotes that start with their kind, such as "[!note]". */
const CALLOUT_START = /^> \[![\w-]+\][+-]?/
/** A still from the video, which can be in the line as a very long address. */
const EMBEDDED_PICTURE = /!\[[^\]]{0,200}\]\(data:[^)]*\)?/g
/** Any address on YouTube but a thumbnail's. */
const VIDEO_ADDRESS = /youtu\.be\/|youtube\.com\/(?!vi\/)/

const markdownReader = once(() => {
  // In people's notes an indented line is nested, and "[1:20]: words" is a time with its note.
  const reader = new MarkdownIt({ html: true }).disable(['code', 'reference', 'html_block'])
  // Addresses are only read, never drawn, so they are kept exactly as they were written.
  reader.validateLink = () => true
  reader.normalizeLink = (address) => address
  reader.normalizeLinkText = (address) => address
  return reader
})

export function looksLikeMarkdown(text: string): boolean {
  return MARKDOWN_SIGNS.test(text)
}

export function splitFrontMatter(text: string): { frontMatter: string; body: string } {
  const [whole = '', frontMatter = ''] = FRONT_MATTER.exec(text) ?? []
  // Rules above and below a list of times look much the same, but hold no property.
  const isFrontMatter = /^[A-Za-z_][\w -]*:/.test(frontMatter)
  return isFrontMatter
    ? { frontMatter, body: text.slice(whole.length) }
    : { frontMatter: '', body: text }
}

export function* plainLines(text: string): Iterable<Line> {
  for (let start = 0; start < text.length;) {
    const lineBreak = text.indexOf('\n', start)
    const end = lineBreak < 0 ? text.length : lineBreak
    const line = text.slice(start, Math.min(end, start + LONGEST_LINE)).replaceAll('\r', '')
    yield { text: line, depth: line.length - line.trimStart().length, done: end / text.length }
    start = end + 1
  }
}

/** The text is parsed a chunk at a time, and is cut only before a line that is not indented. */
export function* markdownLines(sourceLines: Iterable<Line>): Iterable<Line> {
  let chunk = ''
  let isInFence = false
  for (const { text, depth, done } of sourceLines) {
    const isGoodCut = depth === 0 && text !== '' && !isInFence
    if (chunk.length > (isGoodCut ? CHUNK_LENGTH : LONGEST_LINE)) {
      yield* chunkLines(chunk, done)
      chunk = ''
    }
    if (/^\s*```[^`]*$/.test(text)) isInFence = !isInFence
    chunk += `${text.replace(CALLOUT_START, '>').replace(EMBEDDED_PICTURE, '')}\n`
  }
  yield* chunkLines(chunk, 1)
}

function* chunkLines(markdown: string, done: number): Iterable<Line> {
  let headingLevel: number | undefined
  let tableCells: string[] | undefined

  for (const token of markdownReader().parse(markdown, {})) {
    const { type, content, level: depth } = token
    if (type === 'heading_open') headingLevel = Number(token.tag.slice(1))
    else if (type === 'heading_close') headingLevel = undefined
    else if (type === 'tr_open') tableCells = []
    else if (type === 'inline' && tableCells) tableCells.push(inlineText(token))
    else if (type === 'tr_close' && tableCells) {
      yield { text: tableCells.join('\t'), depth: 0, done }
      tableCells = undefined
    } else if (type === 'fence') {
      const namesVideo = token.info.trim() === 'timestamp-url'
      for (const text of content.trim().split('\n')) yield { text, depth, namesVideo, done }
    } else if (type === 'inline') {
      for (const text of inlineText(token).split('\n')) {
        yield { text: text.trimEnd(), depth, headingLevel, source: content, done }
      }
    }
  }
}

function inlineText({ children }: Token): string {
  let text = ''
  let link = { start: 0, address: '' }
  for (const token of children ?? []) {
    const { type, content } = token
    if (type === 'text' || type === 'code_inline') text += content
    else if (type === 'softbreak' || type === 'hardbreak' || /^<br\b/i.test(content)) text += '\n'
    else if (type === 'html_inline' && !FORMATTING_TAG.test(content)) text += content
    else if (type === 'link_open') {
      link = { start: text.length, address: String(token.attrGet('href')) }
    } else if (type === 'link_close') {
      const label = text.slice(link.start) || link.address
      text = text.slice(0, link.start) + linkAsPlainText(label, link.address)
    } else if (type === 'image') {
      // Obsidian shows a video's player where its link is written as a picture.
      const address = String(token.attrGet('src'))
      if (VIDEO_ADDRESS.test(address)) text += address
    }
  }
  return text
}

/** Turns Logseq's macros into a link and a time, and leaves out the lines that it keeps for itself. */
export function* withoutLogseqSyntax(lines: Iterable<Line>): Iterable<Line> {
  for (const line of lines) {
    if (LOGSEQ_BOOKKEEPING.test(line.text)) continue
    const [macro, address] = LOGSEQ_VIDEO.exec(line.text) ?? []
    if (address) yield { ...line, text: address, namesVideo: true }

    const text = line.text
      .replace(macro ?? '', '')
      .replace(LOGSEQ_TIME, (_, time: string) => `[${asClockTime(time)}]`)
    yield { ...line, text }
  }
}

/** Logseq writes a time either as seconds or as a clock shows it. */
function asClockTime(time: string): string {
  return time.includes(':') ? time : formatExactTime(Math.round(Number(time) * 1000))
}
