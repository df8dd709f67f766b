import { sortBy, uniqBy } from 'es-toolkit'
import { fileName, type TextFile } from '../exports/textFile.ts'
import type { FullClip } from '../model/fullClip.ts'
import { titleSortKey } from '../text/titleSortKey.ts'
import { bibtex } from './bibtex.ts'
import { asPlainText, type StyledText } from './styledText.ts'
import { apa, chicago, mla } from './styles.ts'

const STYLES = { 'APA 7': apa, 'MLA 9': mla, Chicago: chicago, BibTeX: bibtex }

export type CitationStyle = keyof typeof STYLES

export const CITATION_STYLES = Object.keys(STYLES) as CitationStyle[]

/** One reference for each video of these clips, in the style's order. */
export function referenceList(clips: FullClip[], style: CitationStyle): StyledText[] {
  const entries = uniqBy(clips, ({ video }) => video.id).map(({ video }) => {
    const reference = STYLES[style].reference(video)
    const keys = STYLES[style].sortedBy?.(video) ?? [asPlainText([reference])]
    // A line break sorts before any letter, so an earlier key always decides.
    return { reference, order: keys.map(asSortKey).join('\n') }
  })
  return sortBy(entries, ['order']).map(({ reference }) => reference)
}

/** The styles also skip a leading article, and any marks that follow it. */
function asSortKey(text: string): string {
  return titleSortKey(text).replace(/^(an?|the) [^\p{L}\p{N}]*/u, '')
}

/** A reference list as a file. `title` says what the clips are, such as a board's name. */
export function referenceFile(list: StyledText[], style: CitationStyle, title: string): TextFile {
  const text = `${asPlainText(list)}\n`
  return style === 'BibTeX'
    ? { name: fileName(title, 'bib'), mimeType: 'text/x-bibtex', text }
    : { name: fileName(title, 'references.txt'), mimeType: 'text/plain', text }
}

/** What points at a clip's moment from the text or a footnote. */
export function citeMoment(clip: FullClip, style: CitationStyle): string {
  return STYLES[style].moment(clip.video, clip)
}
