import { escape } from 'es-toolkit'

/** Text in which some runs are italic, as citation styles want. */
export type StyledText = { text: string; isItalic?: boolean }[]

export function asPlainText(paragraphs: StyledText[]): string {
  return paragraphs.map((runs) => runs.map(({ text }) => text).join('')).join('\n\n')
}

/** For the clipboard, so that a word processor keeps the italics. */
export function asHtml(paragraphs: StyledText[]): string {
  const asTag = ({ text, isItalic }: StyledText[number]): string => {
    const html = escape(text).replaceAll('\n', '<br>')
    return isItalic ? `<i>${html}</i>` : html
  }
  return paragraphs.map((runs) => runs.map(asTag).join('')).join('<br><br>')
}
