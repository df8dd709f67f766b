import {
  collectLines,
  eachTranscriptLine,
  InputError,
  linesInRange,
  timeAfter,
  type TimedLine,
  type TimeRange,
  type TranscriptLine,
  type TranscriptOrigin
} from '@cuepin/core'
import type { Edit } from '../edit.ts'
import type { Store } from '../store.ts'
import {
  readLinesAround,
  readOrigin,
  WHOLE_VIDEO,
  writeSections,
  type Transcript
} from './sections.ts'

/** Each video's one transcript. Its clips get their spoken words from it by themselves. */
export interface Transcripts {
  /** The lines that are at least partly in the range, or else all of them. */
  lines: (youtubeVideoId: string, range?: TimeRange) => Promise<TimedLine[]>
  /** Null if the video has no transcript. */
  origin: (youtubeVideoId: string) => Promise<TranscriptOrigin | null>
  /** Takes a copied transcript, or the text of an SRT or VTT file, and calls `replace`. */
  paste: (youtubeVideoId: string, text: string) => Promise<Transcript>
  /** No lines remove the transcript. Gives the one that it replaced, for Undo to hand back. */
  replace: (youtubeVideoId: string, transcript: Transcript) => Promise<Transcript>
  /** Does nothing if the video has a transcript by now. */
  saveCaptions: (youtubeVideoId: string, lines: TranscriptLine[]) => Promise<void>
}

export function createTranscripts(store: Store): Transcripts {
  const { database } = store
  const replace: Transcripts['replace'] = (youtubeVideoId, transcript) =>
    store.edit((edit) => replaceTranscript(edit, youtubeVideoId, transcript))

  return {
    replace,
    origin: (youtubeVideoId) => database.read((sqlite) => readOrigin(sqlite, youtubeVideoId)),

    lines: async (youtubeVideoId, range = WHOLE_VIDEO) => {
      const around = await database.read((sqlite) => readLinesAround(sqlite, youtubeVideoId, range))
      return linesInRange(around, range)
    },

    paste: async (youtubeVideoId, text) => {
      const lines = await collectLines(eachTranscriptLine(text))
      if (lines.length === 0) {
        const message =
          'That has no timed lines. Copy the transcript with its times, or use an SRT or VTT file.'
        throw new InputError('no-timed-lines', message)
      }
      return replace(youtubeVideoId, { source: 'pasted', lines })
    },

    saveCaptions: (youtubeVideoId, lines) =>
      store.edit(async (edit) => {
        if (await readOrigin(edit.sqlite, youtubeVideoId)) return
        // Only just later than what they replace, so that a paste on another device beats them.
        await writeSections(edit, youtubeVideoId, { source: 'captions', lines }, (time) => time + 1)
      })
  }
}

export async function replaceTranscript(
  edit: Edit,
  youtubeVideoId: string,
  transcript: Transcript
): Promise<Transcript> {
  const source = (await readOrigin(edit.sqlite, youtubeVideoId)) ?? 'pasted'
  const lines = await readLinesAround(edit.sqlite, youtubeVideoId, WHOLE_VIDEO)
  await writeSections(edit, youtubeVideoId, transcript, (time) => timeAfter(time, edit.now))
  return { source, lines }
}
