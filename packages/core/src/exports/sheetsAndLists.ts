// The exports that have one row or line for each clip.
import { format } from 'date-fns/format'
import Papa from 'papaparse'
import { clipLink } from '../citations/citeClip.ts'
import { InputError } from '../errors.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { storableText } from '../text/characters.ts'
import { formatTime } from '../time/formatTime.ts'
import { formatRange } from '../time/range.ts'
import { withFormulaGuard, FORMULA_START } from './formulas.ts'
import { noteAsPlainText, noteLabel } from './noteAsPlainText.ts'

/** Without it, Excel reads the file in the computer's own old encoding. */
const BYTE_ORDER_MARK = '\ufeff'
/** Excel spills a cell of more than 32,767 characters over the next rows. */
const LONGEST_CELL = 32_000

/** LibreOffice also splits at these, and what follows one could start a formula. */
const needsQuotes = (cell: unknown): boolean => /[;\t]/.test(String(cell))

// Times are whole milliseconds, because a decimal point or a colon is read differently by locale.
const COLUMNS: Record<string, (clip: FullClip) => string | number | null | undefined> = {
  Title: (clip) => videoTitle(clip.video),
  Channel: (clip) => clip.video.channel,
  Link: clipLink,
  Range: formatRange,
  'Start (ms)': (clip) => clip.startMs,
  'End (ms)': (clip) => clip.endMs,
  'Length (ms)': (clip) => clip.endMs - clip.startMs,
  Board: (clip) => clip.board?.name,
  Note: (clip) => noteAsPlainText(clip.note),
  'Spoken words': (clip) => fitCell(clip.spokenWords?.text ?? ''),
  Summary: (clip) => clip.summary?.text,
  Saved: (clip) => format(clip.createdAt, 'yyyy-MM-dd HH:mm')
}

export async function* writeCsv(clips: AsyncIterable<FullClip>): AsyncIterable<string> {
  yield BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS)])
  for await (const clip of clips) {
    const row = Object.values(COLUMNS).map((cell) => cell(clip))
    yield `\r\n${Papa.unparse([row], { escapeFormulae: FORMULA_START, quotes: needsQuotes })}`
  }
}

/** `start,end,label` in seconds. LosslessCut wants no header and no byte-order mark. */
export function writeLosslessCut(clips: AsyncIterable<FullClip>): AsyncIterable<string> {
  return labelledLines(clips, ({ startMs, endMs }, label) =>
    Papa.unparse([[startMs / 1000, endMs / 1000, withFormulaGuard(label)]], { quotes: needsQuotes })
  )
}

/** Lines such as "12:04 The second law", whose times YouTube turns into links. */
export function writeTimeList(clips: AsyncIterable<FullClip>): AsyncIterable<string> {
  return labelledLines(clips, ({ startMs }, label) => `${formatTime(startMs)} ${label}`)
}

/** A line for each clip. Such lines name no video, so all the clips must be of one. */
async function* labelledLines(
  clips: AsyncIterable<FullClip>,
  writeLine: (clip: FullClip, label: string) => string
): AsyncIterable<string> {
  let videoId: string | undefined
  let count = 0
  for await (const clip of clips) {
    videoId ??= clip.video.id
    if (clip.video.id !== videoId) {
      throw new InputError('several-videos', 'Choose clips of one video')
    }
    count++
    yield (count > 1 ? '\n' : '') + writeLine(clip, noteLabel(clip.note) || `Clip ${count}`)
  }
}

function fitCell(text: string): string {
  if (text.length <= LONGEST_CELL) return text
  return `${storableText(text.slice(0, LONGEST_CELL))}… [Too long for a cell. The Markdown export has it all.]`
}
