import {
  InputError,
  linesInRange,
  readTranscript,
  timeAfter,
  type TimedLine,
  type TimeRange,
  type TranscriptLine,
  type WordsSource
} from '@cuepin/core'
import type { EditTransaction } from '../edit.ts'
import type { LibraryContext } from '../context.ts'
import {
  readLinesAround,
  readSource,
  WHOLE_VIDEO,
  writeSections,
  type Transcript
} from './sections.ts'

/** Each video's one transcript. Its clips get their spoken words from it by themselves. */
export interface Transcripts {
  /** The lines that are at least partly in the range, or else all of them. */
  lines: (youtubeVideoId: string, range?: TimeRange) => Promise<TimedLine[]>
  /** Null if the video has no transcript. */
  source: (youtubeVideoId: string) => Promise<WordsSource | null>
  /** Takes a copied transcript, or the text of an SRT or VTT file, and calls `replace`. */
  paste: (youtubeVideoId: string, text: string) => Promise<Transcript>
  /** An empty transcript removes the stored one. Gives the one that it replaced, for Undo. */
  replace: (youtubeVideoId: string, transcript: Transcript) => Promise<Transcript>
  /** Does nothing if the video has a transcript by now. */
  saveCaptions: (youtubeVideoId: string, lines: TranscriptLine[]) => Promise<void>
}

export function createTranscripts(context: LibraryContext): Transcripts {
  const { database } = context
  const replace: Transcripts['replace'] = (youtubeVideoId, transcript) =>
    context.edit((tx) => replaceTranscript(tx, youtubeVideoId, transcript))

  return {
    replace,
    source: (youtubeVideoId) => database.read((sqlite) => readSource(sqlite, youtubeVideoId)),

    lines: async (youtubeVideoId, range = WHOLE_VIDEO) => {
      const around = await database.read((sqlite) => readLinesAround(sqlite, youtubeVideoId, range))
      return linesInRange(around, range)
    },

    paste: async (youtubeVideoId, text) => {
      const lines = await readTranscript(text)
      if (lines.length === 0) {
        const message =
          'That has no timed lines. Copy the transcript with its times, or use an SRT or VTT file.'
        throw new InputError('no-timed-lines', message)
      }
      return replace(youtubeVideoId, { source: 'pasted', lines })
    },

    saveCaptions: (youtubeVideoId, lines) =>
      context.edit(async (tx) => {
        if (await readSource(tx.sqlite, youtubeVideoId)) return
        // Captions are timed 1 ms after what they replace, so a paste on another device wins.
        await writeSections(tx, youtubeVideoId, { source: 'captions', lines }, (time) => time + 1)
      })
  }
}

export async function replaceTranscript(
  tx: EditTransaction,
  youtubeVideoId: string,
  transcript: Transcript
): Promise<Transcript> {
  const source = (await readSource(tx.sqlite, youtubeVideoId)) ?? 'pasted'
  const lines = await readLinesAround(tx.sqlite, youtubeVideoId, WHOLE_VIDEO)
  await writeSections(tx, youtubeVideoId, transcript, (time) => timeAfter(time, tx.now))
  return { source, lines }
}
