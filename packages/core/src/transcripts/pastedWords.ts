import type { TimeRange } from '../time/range.ts'
import { wordsBeforeFirstTime } from './copiedPanel.ts'
import { asRunningText, type TranscriptLine } from './lines.ts'
import { rowsOf } from './readTranscript.ts'
import { isSubtitleFile } from './subtitleFile.ts'

/** People who copy the lines of a clip take a few more at each end. */
const SPARE_MS = 20_000

const TIME_IN_A_SENTENCE = /\d:\d\d \p{L}/u

/** More lines than this that start with a time were copied, and not typed. */
const MOST_TYPED_TIMES = 5

export type PastedWords = { words: string } | { transcript: TranscriptLine[] }

/**
 * Tells the words of one clip, which lose their times, from a transcript of more than the clip.
 * `lines` are the timed lines that the text holds, if any.
 */
export function readPastedWords(
  text: string,
  lines: TranscriptLine[],
  clip: TimeRange
): PastedWords {
  const [first, last] = [lines[0], lines.at(-1)]
  if (!first || !last || areTimesSpoken(text, lines, clip)) return { words: text.trim() }

  const spanMs = last.startMs - first.startMs
  if (spanMs > clip.endMs - clip.startMs + SPARE_MS) return { transcript: lines }

  // A selection often starts in the middle of a line, after that line's time.
  const rows = rowsOf(text)
  const opening = isSubtitleFile(rows) ? [] : wordsBeforeFirstTime(rows)
  return { words: asRunningText([...opening, ...lines.map((line) => line.text)]) }
}

/** Whether the times are part of what was said, as in "9:30 is when the doors open". */
function areTimesSpoken(text: string, lines: TranscriptLine[], clip: TimeRange): boolean {
  if (lines.length > MOST_TYPED_TIMES || !TIME_IN_A_SENTENCE.test(text)) return false
  if (isSubtitleFile(rowsOf(text))) return false
  const isNearClip = ({ startMs }: TranscriptLine): boolean =>
    startMs >= clip.startMs - SPARE_MS && startMs <= clip.endMs + SPARE_MS
  return lines.length === 1 || !lines.some(isNearClip)
}
