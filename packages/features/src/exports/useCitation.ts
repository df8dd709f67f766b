import {
  citeInText,
  citeVideo,
  type CitationStyle,
  type FullClip,
  type StyledText
} from '@cuepin/core'
import { describeMissingDetails } from './missingDetails.ts'
import { useCitationStyle, type StyleChoice } from './useCitationStyle.ts'

export const CITE_IN_A_STYLE = 'Cite in a style'

/** What each style calls its two parts. */
const NAMES: Record<CitationStyle, { reference: string; moment: string }> = {
  'APA 7': { reference: 'Reference', moment: 'In-text citation' },
  'MLA 9': { reference: 'Works Cited entry', moment: 'In-text citation' },
  Chicago: { reference: 'Bibliography entry', moment: 'Footnote' },
  BibTeX: { reference: 'Entry', moment: 'Cite command' }
}

export interface Citation extends StyleChoice {
  /** The video's reference, then what points at the clip's moment. */
  parts: { name: string; paragraphs: StyledText[] }[]
  hint: string | null
}

export function useCitation(clip: FullClip): Citation {
  const { style, chooseStyle } = useCitationStyle()
  return {
    style,
    chooseStyle,
    parts: [
      { name: NAMES[style].reference, paragraphs: [citeVideo(clip.video, style)] },
      { name: NAMES[style].moment, paragraphs: [[{ text: citeInText(clip, style) }]] }
    ],
    hint: describeMissingDetails([clip.video])
  }
}
