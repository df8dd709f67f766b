import { escape } from 'es-toolkit'

/** Text in which some runs are italic, as citation styles want. */
export type StyledText = { text: string; isItalic?: boolean }[]

export function asPlainText(paragraphs: StyledText[]): string {
  return paragraphs.map((runs) => runs.map(({ text }) => text).join('')).join('\n\n')
}

/** For the clipboard, so that a word processor keeps the italics. */
export function asHtml(paragraphs: StyledText[]): string {
  const lines = paragraphs.map((runs) =>
    runs.map(({ text, isItalic }) => (isItalic ? `<i>${escape(text)}</i>` : escape(text))).join('')
  )
  // A single one is pasted into the paragraph that the person is writing.
  return lines.map((line) => (lines.length > 1 ? `<p>${line}</p>` : line)).join('')
}
