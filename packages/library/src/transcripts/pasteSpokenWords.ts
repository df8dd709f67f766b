import {
  formatRange,
  InputError,
  pastedText,
  readPastedWords,
  timeAfter,
  withEnds,
  wordsInRange,
  type Clip,
  type TranscriptLine
} from '@cuepin/core'
import { findRow } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { readLinesAround, WHOLE_VIDEO } from './sections.ts'
import { replaceTranscript } from './transcripts.ts'

/** Two copies of one transcript may break their first and last lines differently. */
const LEEWAY_MS = 30_000

/**
 * Saves what a person typed or pasted as a clip's words. A transcript of the whole video becomes
 * the video's, and then fills this clip like all of the others.
 */
export async function pasteSpokenWords(
  tx: EditTransaction,
  clip: Clip,
  text: string,
  lines: TranscriptLine[]
): Promise<void> {
  const { id, startMs, endMs } = clip
  const video = await findRow(tx.sqlite, 'videos', clip.videoId)
  const youtubeVideoId = video?.youtubeVideoId ?? null
  const previous = await findRow(tx.sqlite, 'spokenWords', id)
  const pasted = readPastedWords(text, lines, clip)

  let ownWords = ''
  if ('words' in pasted) {
    ownWords = pasted.words
  } else if (youtubeVideoId && (await coversStored(tx, youtubeVideoId, pasted.transcript))) {
    await replaceTranscript(tx, youtubeVideoId, { source: 'pasted', lines: pasted.transcript })
  } else {
    ownWords = wordsInRange(withEnds(pasted.transcript), clip)
    if (!ownWords) {
      throw new InputError('no-words', `That transcript has no words for ${formatRange(clip)}`)
    }
  }

  // With nothing here to clear, saving a blank could only wipe words typed on another device.
  if (!ownWords && !pastedText(previous)) return

  // Keeping the clip overrules its deletion by a device that has not seen these words.
  await tx.keep('clips', [clip])
  const updatedAt = timeAfter(previous?.updatedAt ?? 0, tx.now)
  const clearedAt = ownWords ? 0 : updatedAt
  const passage = { youtubeVideoId, startMs, endMs }
  await tx.save('spokenWords', [
    { id, text: ownWords, source: 'pasted', errorCode: null, ...passage, clearedAt, updatedAt }
  ])
}

/** Whether the lines could replace the video's transcript with no other clip losing its words. */
async function coversStored(
  { sqlite }: EditTransaction,
  youtubeVideoId: string,
  lines: TranscriptLine[]
): Promise<boolean> {
  const fromMs = (lines[0]?.startMs ?? 0) - LEEWAY_MS
  const toMs = (lines.at(-1)?.startMs ?? 0) + LEEWAY_MS
  const stored = await readLinesAround(sqlite, youtubeVideoId, WHOLE_VIDEO)
  return stored.every(({ startMs }) => startMs >= fromMs && startMs <= toMs)
}
