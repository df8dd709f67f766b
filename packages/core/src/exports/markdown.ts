import type { BlockContent, Paragraph, PhrasingContent } from 'mdast'
import { gfmStrikethroughToMarkdown } from 'mdast-util-gfm-strikethrough'
import { gfmTaskListItemToMarkdown } from 'mdast-util-gfm-task-list-item'
import { toMarkdown, type Options } from 'mdast-util-to-markdown'
import { clipLink } from '../citations/citeClip.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { formatRange } from '../time/range.ts'
import { formatUploadDate } from '../time/uploadDate.ts'
import { byVideo, type VideoClips } from './byVideo.ts'
import { noteAsMarkdown } from './noteAsMarkdown.ts'

const OPTIONS: Options = {
  bullet: '-',
  extensions: [gfmStrikethroughToMarkdown(), gfmTaskListItemToMarkdown()],
  // Obsidian and Notion would also take these for maths, tables, tags, highlights and comments.
  unsafe: [
    { character: '$' },
    { character: '|' },
    { character: '#', before: '\\s' },
    { character: '=', after: '=' },
    { character: '%', after: '%' }
  ].map((pattern) => ({
    ...pattern,
    inConstruct: 'phrasing',
    notInConstruct: ['autolink', 'destinationLiteral', 'destinationRaw']
  }))
}

export function asMarkdown(clips: FullClip[], title: string): string {
  const children: BlockContent[] = [
    { type: 'heading', depth: 1, children: [text(title)] },
    ...byVideo(clips).flatMap(videoSection)
  ]
  return toMarkdown({ type: 'root', children }, OPTIONS)
}

function videoSection({ video, clips }: VideoClips): BlockContent[] {
  const byline = [video.channel, video.uploadedOn && formatUploadDate(video.uploadedOn)]
  return [
    { type: 'heading', depth: 2, children: [text(videoTitle(video))] },
    ...paragraph(byline.filter(Boolean).join(' · ')),
    ...clips.flatMap(clipSection)
  ]
}

function clipSection(clip: FullClip): BlockContent[] {
  const range = text(formatRange(clip))
  const url = clipLink(clip)
  return [
    {
      type: 'heading',
      depth: 3,
      children: [url ? { type: 'link', url, children: [range] } : range]
    },
    ...noteAsMarkdown(clip.note),
    ...paragraph(clip.spokenWords?.text, 'Spoken').map((words): BlockContent => ({
      type: 'blockquote',
      children: [words]
    })),
    ...paragraph(clip.summary?.text, 'Summary'),
    ...paragraph(clip.board?.name, 'Board')
  ]
}

/** No paragraph at all where there are no words. */
function paragraph(words: string | null | undefined, label?: string): Paragraph[] {
  if (!words) return []
  const lead: PhrasingContent[] = label
    ? [{ type: 'strong', children: [text(`${label}:`)] }, text(' ')]
    : []
  return [{ type: 'paragraph', children: [...lead, text(words)] }]
}

function text(value: string): PhrasingContent {
  return { type: 'text', value }
}
