import { decodeHTMLStrict } from 'entities/decode'
import { onOneLine, storableText } from '../text/characters.ts'
import type { TimeRange } from '../time/range.ts'
import { asRunningText, type TranscriptLine } from './lines.ts'

/** One showing of a caption, with its formatting and its line breaks. */
export interface Cue extends TimeRange {
  text: string
}

/** The pattern of "1:04", "1:02:03" and "00:00:01,500". */
export const CLOCK = String.raw`\d{1,3}(?::[0-5]\d){1,2}(?:[.,]\d{1,3})?`

/** Takes text that fits `CLOCK`. */
export function clockMs(clock: string): number {
  const [whole = '', fraction = ''] = clock.split(/[.,]/)
  let seconds = 0
  for (const part of whole.split(':')) seconds = seconds * 60 + Number(part)
  return seconds * 1000 + Number(fraction.padEnd(3, '0'))
}

/** Styled tracks pad their text with this. */
const ZERO_WIDTH_SPACE = '\u200b'

/** The formatting of SRT and VTT, such as "<i>", "<c.yellow>" and "<v Ana>". */
const TAGS = /<\/?(?:[bciuv]|ruby|rt|font|lang)(?:\.[\w.-]+)?>|<(?:v|font|lang)[ .][^<>]{0,200}>/gi
/** Automatic captions time each word, as in "<00:00:01.500>". */
const WORD_TIMES = /<[\d:]{5,9}\.\d{3}>/g
/** Where on the screen a line goes, as in "{\an8}". */
const POSITIONS = /\{\\an?\d+\}/g
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu

/** "[Music]" and "♪", but neither the "list[index]" nor the "[0, 1]" of a lecture. */
const SOUNDS = /(?<![a-zA-Z\d])\[\p{L}[\p{L}\p{M} ]+\]|[♪♫]/gu

/** ">>" announces another speaker, but "x >> 2" is arithmetic. */
const SPEAKER_CHANGES = /^ ?>>+| >>+(?!>| ?\d)/gm

/** What is said in a caption, without the marks that only show. */
export function spokenText(shown: string): string {
  // Some tracks are escaped twice.
  const unmarked = storableText(decodeHTMLStrict(decodeHTMLStrict(shown)))
    .replaceAll(ZERO_WIDTH_SPACE, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(TAGS, '')
    .replace(WORD_TIMES, '')
    .replace(POSITIONS, '')
    .replace(SOUNDS, ' ')
    .replace(SPEAKER_CHANGES, ' ')
  return asRunningText(unmarked.split('\n').map(onOneLine).filter(Boolean))
}

/** What is said in the cues, once. A styled track draws a line in layers, and again to animate it. */
export function* linesOfCues(cues: Iterable<Cue>): Generator<TranscriptLine> {
  const lastShowings = new Map<string, TimeRange>()
  for (const cue of cues) {
    const text = spokenText(cue.text)
    if (text && !isRedrawn(cue, lastShowings.get(text))) yield { startMs: cue.startMs, text }
    lastShowings.set(text, cue)
  }
}

function isRedrawn(cue: Cue, lastShowing: TimeRange | undefined): boolean {
  if (!lastShowing) return false
  const isStyled = cue.text.includes(ZERO_WIDTH_SPACE)
  return isStyled ? cue.startMs <= lastShowing.endMs : cue.startMs === lastShowing.startMs
}
