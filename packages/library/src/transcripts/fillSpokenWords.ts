import {
  createPacer,
  MAX_SPOKEN_WORDS_LENGTH,
  pastedText,
  wordsInRange,
  type SpokenWords
} from '@cuepin/core'
import { isEqual } from 'es-toolkit'
import type { Database, Sqlite } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import { beginEdit, type Device, type EditTransaction } from '../edit.ts'
import { readEndOfFillQueue, takeClipsToFill, type ClipToFill } from './clipsToFill.ts'
import { readLinesAround, readSource } from './sections.ts'

/**
 * Gives the queued clips the words of their video's transcript, and tells whether any changed. It
 * works in batches, so that a capture never waits for a whole library to be filled.
 */
export async function fillSpokenWords(
  database: Database,
  device: Device,
  queuedAfter = 0
): Promise<boolean> {
  const pace = createPacer()
  let filledCount = 0
  while ((await database.read(readEndOfFillQueue)) > queuedAfter) {
    filledCount += await database.write(async (sqlite) => {
      const clips = await takeClipsToFill(sqlite, queuedAfter)
      return fillClips(await beginEdit(sqlite, device), clips, pace)
    })
    await pace()
  }
  return filledCount > 0
}

async function fillClips(
  { sqlite, save }: EditTransaction,
  clips: ClipToFill[],
  pace: () => Promise<void>
): Promise<number> {
  const ids = clips.map(({ id }) => id)
  const storedWords = await rowsById(sqlite, 'spokenWords', ids)

  const filled: SpokenWords[] = []
  for (const clip of clips) {
    const stored = storedWords.get(clip.id) ?? null
    if (pastedText(stored)) continue

    const { clearedAt = 0, updatedAt = 0 } = stored ?? {}
    const excerpt = await cutFromTranscript(sqlite, clip)
    const words: SpokenWords = { ...clip, ...excerpt, source: 'captions', clearedAt, updatedAt }
    // The words are timed 1 ms after those they replace, so a person's edit on any device wins.
    if (!isEqual(words, { ...stored })) filled.push({ ...words, updatedAt: updatedAt + 1 })
    await pace()
  }
  await save('spokenWords', filled)
  return filled.length
}

async function cutFromTranscript(
  sqlite: Sqlite,
  { youtubeVideoId, ...range }: ClipToFill
): Promise<Pick<SpokenWords, 'text' | 'errorCode'>> {
  if (!youtubeVideoId) return { text: '', errorCode: null }

  const text = wordsInRange(await readLinesAround(sqlite, youtubeVideoId, range), range)
  if (text.length > MAX_SPOKEN_WORDS_LENGTH) return { text: '', errorCode: 'too-long' }
  const isSilent = text === '' && (await readSource(sqlite, youtubeVideoId)) !== null
  return { text, errorCode: isSilent ? 'no-speech' : null }
}
