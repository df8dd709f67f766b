import { InputError } from '../errors.ts'
import type { FullClip } from '../model/fullClip.ts'
import { asMarkdown } from './markdown.ts'
import { asCsv, asLosslessCut, asTimeList } from './tables.ts'
import { fileName, type TextFile } from './textFile.ts'

export type ExportFormat = 'markdown' | 'csv' | 'losslessCut' | 'timeList'

interface Writer {
  extension: string
  mimeType: string
  /** The format has times and no titles. */
  needsOneVideo?: boolean
  write: (clips: FullClip[], title: string) => string
}

const WRITERS: Record<ExportFormat, Writer> = {
  markdown: { extension: 'md', mimeType: 'text/markdown', write: asMarkdown },
  csv: { extension: 'csv', mimeType: 'text/csv', write: asCsv },
  losslessCut: {
    extension: 'segments.csv',
    mimeType: 'text/csv',
    needsOneVideo: true,
    write: asLosslessCut
  },
  timeList: { extension: 'txt', mimeType: 'text/plain', needsOneVideo: true, write: asTimeList }
}

export function needsOneVideo(format: ExportFormat): boolean {
  return WRITERS[format].needsOneVideo ?? false
}

/** `title` says what the clips are, such as a board's name. */
export function exportClips(clips: FullClip[], format: ExportFormat, title: string): TextFile {
  if (needsOneVideo(format) && new Set(clips.map(({ video }) => video.id)).size > 1) {
    throw new InputError('several-videos', 'Choose clips of one video')
  }
  const { extension, mimeType, write } = WRITERS[format]
  return { name: fileName(title, extension), mimeType, text: write(clips, title) }
}
