import {
  createPacer,
  derivedId,
  packLines,
  sectionStartOf,
  TRANSCRIPT_SECTION_MS,
  unpackLines,
  withEnds,
  type TimedLine,
  type TimeRange,
  type TranscriptLine,
  type WordsSource,
  type TranscriptSection
} from '@cuepin/core'
import { chunk, groupBy, union } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import type { EditTransaction } from '../edit.ts'

const SECTIONS_PER_WRITE = 12

export interface Transcript {
  source: WordsSource
  lines: TranscriptLine[]
}

export const WHOLE_VIDEO: TimeRange = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER }

export async function readSource(
  sqlite: Sqlite,
  youtubeVideoId: string
): Promise<WordsSource | null> {
  const [first] = await sqlite.query<Pick<TranscriptSection, 'source'>>(
    `SELECT source FROM transcripts WHERE youtubeVideoId = ? AND lines != ''
     ORDER BY source = 'pasted' DESC LIMIT 1`,
    [youtubeVideoId]
  )
  return first?.source ?? null
}

/** The lines of the sections that a range touches, and of their neighbours, as a line can span two. */
export async function readLinesAround(
  sqlite: Sqlite,
  youtubeVideoId: string,
  { startMs, endMs }: TimeRange
): Promise<TimedLine[]> {
  const sections = await sqlite.query<Pick<TranscriptSection, 'lines'>>(
    `SELECT lines FROM transcripts
     WHERE youtubeVideoId = ? AND lines != '' AND startMs BETWEEN ? AND ? + ${TRANSCRIPT_SECTION_MS}
     ORDER BY startMs`,
    [youtubeVideoId, sectionStartOf(startMs) - TRANSCRIPT_SECTION_MS, endMs]
  )
  const pace = createPacer()
  const lines: TranscriptLine[] = []
  for (const section of sections) {
    lines.push(...unpackLines(section.lines))
    await pace()
  }
  return withEnds(lines)
}

/** Writes a transcript over the video's stored one, and blanks the sections that it does not reach. */
export async function writeSections(
  { sqlite, save }: EditTransaction,
  youtubeVideoId: string,
  { source, lines }: Transcript,
  nextUpdatedAt: (previous: number) => number
): Promise<void> {
  const stored = await sqlite.query<Pick<TranscriptSection, 'startMs' | 'updatedAt'>>(
    'SELECT startMs, updatedAt FROM transcripts WHERE youtubeVideoId = ?',
    [youtubeVideoId]
  )
  const storedTimes = new Map(stored.map(({ startMs, updatedAt }) => [startMs, updatedAt]))
  const pace = createPacer()
  const linesBySection = groupBy(lines, (line) => sectionStartOf(line.startMs))
  const starts = union(Object.keys(linesBySection).map(Number), [...storedTimes.keys()])

  for (const someStarts of chunk(starts, SECTIONS_PER_WRITE)) {
    await pace()
    const sections = someStarts.map((startMs) => ({
      id: derivedId('transcript', youtubeVideoId, startMs),
      youtubeVideoId,
      startMs,
      source,
      lines: packLines(linesBySection[startMs] ?? []),
      updatedAt: nextUpdatedAt(storedTimes.get(startMs) ?? 0)
    }))
    await save('transcripts', sections)
  }
}
