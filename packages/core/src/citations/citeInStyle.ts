import { sortBy, uniqBy } from 'es-toolkit'
import type { FullClip } from '../model/fullClip.ts'
import { foldText } from '../text/fold.ts'
import { bibtex } from './bibtex.ts'
import { asPlainText, type StyledText } from './styledText.ts'
import { apa, chicago, mla } from './styles.ts'

const STYLES = { 'APA 7': apa, 'MLA 9': mla, Chicago: chicago, BibTeX: bibtex }

export type CitationStyle = keyof typeof STYLES

export const CITATION_STYLES = Object.keys(STYLES) as CitationStyle[]

/** One reference for each video of these clips, in alphabetical order. */
export function referenceList(clips: FullClip[], style: CitationStyle): StyledText[] {
  const entries = uniqBy(clips, ({ video }) => video.id).map(({ video }) => {
    const reference = STYLES[style].reference(video)
    return { reference, order: foldText(asPlainText([reference])).replace(/^"?(an? |the )?/, '') }
  })
  return sortBy(entries, ['order']).map(({ reference }) => reference)
}

/** What points at a clip's moment from the text or a footnote. */
export function citeMoment(clip: FullClip, style: CitationStyle): string {
  return STYLES[style].moment(clip.video, clip)
}
