// Markdown is written here and not by mdast-util-to-markdown, which takes over ten times as long.

/** Markdown's own marks, and those that Obsidian and Notion take for maths, tables and more. */
const MARKS = /[\\`*_[\]<~$|&#=%]/g
const BLOCK_MARK = /^[-+>=]/
/** "1." or "1)". Its groups are the number and the mark. */
const LIST_NUMBER = /^(\d+)([.)])(?=\s|$)/
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u
const CHARACTER_REFERENCE = /^&#?\w+;/
const LONGEST_REFERENCE = 40

export interface MarkdownOptions {
  /** Leaves "#tag" as it is, so that Obsidian reads it as a tag. */
  hasLiveTags?: boolean
}

export function isLetterOrDigit(character = ''): boolean {
  return LETTER_OR_DIGIT.test(character)
}

/** Text for the middle of a line. Only marks that would be misread are escaped. */
export function escapeMarks(text: string, { hasLiveTags }: MarkdownOptions = {}): string {
  function isMisread(mark: string, index: number): boolean {
    const [before, after] = [text[index - 1], text[index + 1]]
    switch (mark) {
      case '_':
        return !isLetterOrDigit(before) || !isLetterOrDigit(after)
      case '#':
        return !isLetterOrDigit(before) && !(hasLiveTags && isLetterOrDigit(after))
      case '&':
        return CHARACTER_REFERENCE.test(text.slice(index, index + LONGEST_REFERENCE))
      case '=':
      case '%':
        return after === mark
      default:
        return true
    }
  }

  return text.replace(MARKS, (mark, index: number) => (isMisread(mark, index) ? `\\${mark}` : mark))
}

/** Keeps an escaped line from being read as a list, a quote, a rule or code. */
export function escapeLineStart(line: string): string {
  return line
    .trimEnd()
    .replace(BLOCK_MARK, '\\$&')
    .replace(LIST_NUMBER, '$1\\$2')
    .replace(/^\s/, (space) => `&#${space.charCodeAt(0)};`)
}

/** Plain text as one paragraph that keeps its lines. */
export function plainParagraph(text: string): string {
  const lines = escapeMarks(text).split(/[\r\n]+/)
  return lines
    .map((line) => escapeLineStart(line.trim()))
    .filter(Boolean)
    .join('\n')
}

export function quoted(markdown: string): string {
  return `> ${markdown.replaceAll('\n', '\n> ')}`
}
