import { watchLink } from '../links/youtubeLinks.ts'
import { videoTitle } from '../model/video.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { formatTime } from '../time/formatTime.ts'
import { formatUploadDate } from '../time/uploadDate.ts'
import type { Style } from './styles.ts'

// BibTeX counts even an escaped brace, so braces are written as commands.
const COMMANDS: Record<string, string> = {
  '\\': 'textbackslash',
  '{': 'textbraceleft',
  '}': 'textbraceright',
  '~': 'textasciitilde',
  '^': 'textasciicircum',
  '|': 'textbar',
  '<': 'textless',
  '>': 'textgreater'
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
  moment: (video, { startMs, endMs }) =>
    `\\cite[${formatTime(startMs)}--${formatTime(endMs)}]{${citationKey(video)}}`,
  sortedBy: (video) => [video.channel, videoTitle(video)]
}

function citationKey({ youtubeVideoId, id }: ShownVideo): string {
  return `youtube:${youtubeVideoId ?? id}`
}

function asLatex(text: string): string {
  return text.replace(/[\\{}~^|<>#$%&_]/g, (special) =>
    special in COMMANDS ? `\\${COMMANDS[special]}{}` : `\\${special}`
  )
}
