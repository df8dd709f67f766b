import { InputError } from '../errors.ts'
import { createPacer } from '../pacer.ts'
import { countOf } from '../text/characters.ts'
import { copiedLines } from './copiedPanel.ts'
import { linesOfCues } from './cues.ts'
import { inSpokenOrder, type TranscriptLine } from './lines.ts'
import { isSubtitleFile, subtitleCues } from './subtitleFile.ts'

/** The words of one video: about 24 hours of speech. */
const MAX_TRANSCRIPT_LENGTH = 1_500_000

/** Automatic VTT times each word and repeats each line, which makes it ten times its words. */
export const MAX_TRANSCRIPT_FILE_BYTES = 20_000_000

function transcriptTooLong(): InputError {
  const limit = countOf(MAX_TRANSCRIPT_LENGTH, 'character')
  return new InputError('transcript-too-long', `A transcript holds at most ${limit}`)
}

/**
 * Reads a transcript that was copied from YouTube, or an SRT or VTT file, into its lines in spoken
 * order. Text with no times gives none.
 */
export async function readTranscript(text: string): Promise<TranscriptLine[]> {
  if (text.length > MAX_TRANSCRIPT_FILE_BYTES) throw transcriptTooLong()
  const rows = rowsOf(text)
  return collectLines(isSubtitleFile(rows) ? linesOfCues(subtitleCues(rows)) : copiedLines(rows))
}

export function rowsOf(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028]/)
}

/** Gathers lines with pauses, so that a long transcript does not freeze the app. */
export async function collectLines(source: Iterable<TranscriptLine>): Promise<TranscriptLine[]> {
  const pace = createPacer()
  const lines: TranscriptLine[] = []
  let length = 0
  for (const line of source) {
    length += line.text.length
    if (length > MAX_TRANSCRIPT_LENGTH) throw transcriptTooLong()
    lines.push(line)
    await pace()
  }
  return inSpokenOrder(lines)
}
