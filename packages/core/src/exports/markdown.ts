import { clipLink } from '../citations/citeClip.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { formatExactTime } from '../time/formatTime.ts'
import { formatUploadDate } from '../time/uploadDate.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { escapeMarks, plainParagraph, quoted, type MarkdownOptions } from './markdownText.ts'
import { noteAsMarkdown } from './noteAsMarkdown.ts'

/** Starts what follows a clip's note. An import ends the note here. */
export const AFTER_THE_NOTE = /\*\*(Spoken|Summary|Board):\*\*/g

/** A video has a heading wherever the clips turn to it, so a board keeps its order. */
export async function* writeMarkdown(
  clips: AsyncIterable<FullClip>,
  title: string
): AsyncIterable<string> {
  yield `# ${escapeMarks(title)}\n`

  let lastVideoId: string | undefined
  for await (const clip of clips) {
    const { video } = clip
    if (video.id !== lastVideoId) {
      const isNamedByTitle = lastVideoId === undefined && videoTitle(video) === title
      const heading = isNamedByTitle ? '' : `## ${escapeMarks(videoTitle(video))}`
      yield paragraphs([heading, plainParagraph(byline(video))])
      lastVideoId = video.id
    }
    yield clipAsMarkdown(clip)
  }
}

export function clipAsMarkdown(clip: FullClip, options: MarkdownOptions = {}): string {
  const range = `${formatExactTime(clip.startMs)}–${formatExactTime(clip.endMs)}`
  const link = clipLink(clip)
  const spoken = labelled('Spoken', clip.spokenWords?.text)
  return paragraphs([
    link ? `### [${range}](${link})` : `### ${range}`,
    // Escaping the colon tells a note's own bold "Summary:" from the label.
    noteAsMarkdown(clip.note, options).replace(AFTER_THE_NOTE, '**$1\\:**'),
    spoken && quoted(spoken),
    labelled('Summary', clip.summary?.text),
    labelled('Board', clip.board?.name)
  ])
}

function byline({ channel, uploadedOn }: ShownVideo): string {
  return [channel, uploadedOn && formatUploadDate(uploadedOn)].filter(Boolean).join(' · ')
}

function labelled(label: string, text: string | null | undefined): string {
  return text ? `**${label}:** ${plainParagraph(text)}` : ''
}

/** Puts an empty line before each one, and leaves out those that are blank. */
function paragraphs(texts: string[]): string {
  return texts.map((text) => text && `\n${text}\n`).join('')
}
