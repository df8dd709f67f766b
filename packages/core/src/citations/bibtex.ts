import { watchLink } from '../links/youtubeLinks.ts'
import { videoTitle } from '../model/video.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { formatTime } from '../time/formatTime.ts'
import { formatUploadDate } from '../time/uploadDate.ts'
import type { Style } from './styles.ts'

// Each of these is a spelling that both LaTeX and pandoc read back as the character. The vertical
// bar stays as it is, because pandoc drops \textbar.
const LATEX_SPELLINGS: Record<string, string> = {
  '\\': '\\textbackslash{}',
  // BibTeX counts even an escaped brace, so each gets an invisible partner.
  '{': '\\{\\vphantom{\\}}',
  '}': '\\vphantom{\\{}\\}',
  '~': '\\textasciitilde{}',
  '^': '\\textasciicircum{}',
  '<': '\\textless{}',
  '>': '\\textgreater{}',
  "'": '\\textquotesingle{}',
  '“': '{“}',
  '‘': '{‘}',
  '-': '-{}'
}

export const bibtex: Style = {
  reference: (video) => {
    const { channel, uploadedOn, youtubeVideoId } = video
    // The inner braces keep the title's capitals, and keep "Salt and Pepper" one author.
    const fields = [
      channel && `author = {{${asLatex(channel)}}}`,
      `title = {{${asLatex(videoTitle(video))}}}`,
      uploadedOn && `year = {${formatUploadDate(uploadedOn, 'y')}}`,
      uploadedOn && `month = ${formatUploadDate(uploadedOn, 'MMM').toLowerCase()}`,
      uploadedOn && `date = {${uploadedOn}}`,
      'howpublished = {YouTube video}',
      youtubeVideoId && `url = {${watchLink(youtubeVideoId)}}`
    ]
    return [{ text: `@misc{${citationKey(video)},\n  ${fields.filter(Boolean).join(',\n  ')}\n}` }]
  },
  inText: (video, { startMs, endMs }) =>
    `\\cite[${formatTime(startMs)}--${formatTime(endMs)}]{${citationKey(video)}}`,
  quote: (words, inText) => `\`\`${asLatex(words)}'' ${inText}`,
  sortedBy: (video) => [video.channel, videoTitle(video)]
}

export function citationKey({ youtubeVideoId, id }: ShownVideo): string {
  return `youtube:${youtubeVideoId ?? id}`
}

/** A hyphen is special only before another, which would make the two a dash. */
function asLatex(text: string): string {
  return text.replace(
    /[\\{}~^<>'“‘#$%&_]|-(?=-)/g,
    (special) => LATEX_SPELLINGS[special] ?? `\\${special}`
  )
}
