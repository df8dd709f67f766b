import { format } from 'date-fns/format'
import Papa from 'papaparse'
import { clipLink } from '../citations/citeClip.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { noteText } from '../notes/note.ts'
import { onOneLine, storableText } from '../text/characters.ts'
import { formatTime } from '../time/formatTime.ts'
import { formatRange } from '../time/range.ts'
import { byVideo } from './byVideo.ts'

/** Without it, Excel reads the file in the computer's own old encoding. */
const BYTE_ORDER_MARK = '\ufeff'
/** Excel spills a cell of more than 32,767 characters over the next rows. */
const LONGEST_CELL = 32_000
const CSV_OPTIONS = {
  // Papa's own pattern misses a formula that has a line break in it.
  escapeFormulae: /^\s*[=+\-@＝＋－＠]|^[\t\r]/,
  // LibreOffice also splits at these, and what follows one could start a formula.
  quotes: (cell: unknown) => /[;\t]/.test(String(cell))
}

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
  Note: (clip) => noteText(clip.note),
  'Spoken words': (clip) => fitCell(clip.spokenWords?.text ?? ''),
  Summary: (clip) => clip.summary?.text,
  Saved: (clip) => format(clip.createdAt, 'yyyy-MM-dd HH:mm')
}

export function asCsv(clips: FullClip[]): string {
  const data = inOrder(clips).map((clip) => Object.values(COLUMNS).map((cell) => cell(clip)))
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(COLUMNS), data }, CSV_OPTIONS)
}

/** `start,end,label` in seconds. LosslessCut wants no header and no byte-order mark. */
export function asLosslessCut(clips: FullClip[]): string {
  const rows = inOrder(clips).map((clip, index) => [
    clip.startMs / 1000,
    clip.endMs / 1000,
    label(clip, index)
  ])
  return Papa.unparse(rows, CSV_OPTIONS)
}

/** Lines such as "12:04 The second law", whose times YouTube turns into links. */
export function asTimeList(clips: FullClip[]): string {
  return inOrder(clips)
    .map((clip, index) => `${formatTime(clip.startMs)} ${label(clip, index)}`)
    .join('\n')
}

function inOrder(clips: FullClip[]): FullClip[] {
  return byVideo(clips).flatMap((group) => group.clips)
}

function label(clip: FullClip, index: number): string {
  const [firstLine = ''] = noteText(clip.note).trim().split('\n')
  return onOneLine(firstLine) || `Clip ${index + 1}`
}

function fitCell(text: string): string {
  if (text.length <= LONGEST_CELL) return text
  return `${storableText(text.slice(0, LONGEST_CELL))}… [Too long for a cell. The Markdown export has it all.]`
}
