import { escape, sortBy } from 'es-toolkit'
import { fileName, type OutputFile } from '../exports/files.ts'
import type { FullClip } from '../model/fullClip.ts'
import { createPacer } from '../pacer.ts'
import { onOneLine } from '../text/characters.ts'
import { titleSortKey } from '../text/fold.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { bibtex } from './bibtex.ts'
import { apa, chicago, mla, type StyledText } from './styles.ts'

const STYLES = { 'APA 7': apa, 'MLA 9': mla, Chicago: chicago, BibTeX: bibtex }

export type CitationStyle = keyof typeof STYLES

export const CITATION_STYLES = Object.keys(STYLES) as CitationStyle[]

export function citeVideo(video: ShownVideo, style: CitationStyle): StyledText {
  return STYLES[style].reference(video)
}

/** One reference for each video, in the style's order. */
export async function referenceList(
  videos: ShownVideo[],
  style: CitationStyle
): Promise<StyledText[]> {
  const pace = createPacer()
  const entries: { reference: StyledText; order: string }[] = []
  for (const video of videos) {
    const reference = citeVideo(video, style)
    const keys = STYLES[style].sortedBy?.(video) ?? [asPlainText([reference])]
    // A line break sorts before any letter, so an earlier key always decides.
    entries.push({ reference, order: keys.map(asSortKey).join('\n') })
    await pace()
  }
  return sortBy(entries, ['order']).map(({ reference }) => reference)
}

/** The styles also skip a leading article, and any marks that follow it. */
function asSortKey(text: string): string {
  return titleSortKey(text).replace(/^(an?|the) [^\p{L}\p{N}]*/u, '')
}

/** A reference list as a file. `title` says what the clips are, such as a board's name. */
export function referenceFile(list: StyledText[], style: CitationStyle, title: string): OutputFile {
  const parts = [`${asPlainText(list)}\n`]
  return style === 'BibTeX'
    ? { name: fileName(title, 'bib'), mimeType: 'text/x-bibtex', parts }
    : { name: fileName(title, 'references.txt'), mimeType: 'text/plain', parts }
}

/** The in-text citation or footnote, which points at the clip's time in its video. */
export function citeInText(clip: FullClip, style: CitationStyle): string {
  return STYLES[style].inText(clip.video, clip)
}

/** The clip's spoken words in quotation marks, followed by its in-text citation. */
export function quoteClip(clip: FullClip, style: CitationStyle): string {
  const words = onOneLine(clip.spokenWords?.text ?? '')
  const inText = citeInText(clip, style)
  return STYLES[style].quote?.(words, inText) ?? `“${words}” ${inText}`
}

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
