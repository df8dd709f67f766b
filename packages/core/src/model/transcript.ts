import { z } from 'zod'
import type { TranscriptLine } from '../transcripts/lines.ts'
import { idSchema, instantSchema, positionSchema, textSchema } from './fields.ts'
import { youtubeVideoIdSchema } from './video.ts'

/** A transcript is stored in sections of this length, which keeps each row and each read small. */
export const TRANSCRIPT_SECTION_MS = 600_000

/** Ten times what anyone says in a section, and at most 300 kB. */
const MAX_SECTION_LENGTH = 100_000

export const transcriptSectionSchema = z.object({
  /** Derived from the video and the start, so that two devices make the same row. */
  id: idSchema,
  youtubeVideoId: youtubeVideoIdSchema,
  startMs: positionSchema,
  source: z.enum(['captions', 'pasted']),
  /** One line of speech to a row of text: its start in ms, a space, its words. Blank if removed. */
  lines: textSchema('A transcript’s stretch of ten minutes', MAX_SECTION_LENGTH),
  updatedAt: instantSchema
})

export type TranscriptSection = z.infer<typeof transcriptSectionSchema>
export type WordsSource = TranscriptSection['source']

export function sectionStartOf(ms: number): number {
  return ms - (ms % TRANSCRIPT_SECTION_MS)
}

export function packLines(lines: TranscriptLine[]): string {
  return lines.map(({ startMs, text }) => `${startMs} ${text}`).join('\n')
}

export function unpackLines(packed: string): TranscriptLine[] {
  const lines: TranscriptLine[] = []
  for (const row of packed.split('\n')) {
    const startMs = parseInt(row, 10)
    if (startMs >= 0) lines.push({ startMs, text: row.slice(row.indexOf(' ') + 1) })
  }
  return lines
}
