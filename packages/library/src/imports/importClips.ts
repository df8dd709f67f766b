import { createPacer, noteFromText } from '@cuepin/core'
import { chunk } from 'es-toolkit'
import type { OnProgress } from '../backup/chunks.ts'
import type { Library } from '../library.ts'
import type { PlannedClip } from './planImport.ts'

/** A commit costs far more than a clip, above all in a browser. */
const CLIPS_PER_WRITE = 100

/**
 * Adds the clips at the end of the board, and gives the function that takes them back. If it fails,
 * or `onProgress` throws to cancel it, it takes back what it has added.
 */
export async function importClips(
  library: Library,
  planned: PlannedClip[],
  boardId: string | null,
  onProgress?: OnProgress
): Promise<(onUndoProgress?: OnProgress) => Promise<void>> {
  const pace = createPacer()
  const addedIds: string[] = []

  async function undo(onUndoProgress?: OnProgress): Promise<void> {
    const batches = chunk(addedIds, CLIPS_PER_WRITE)
    for (const [index, ids] of batches.entries()) {
      onUndoProgress?.(index / batches.length)
      await library.clips.remove(ids)
      await pace()
    }
  }

  try {
    for (const batch of chunk(planned, CLIPS_PER_WRITE)) {
      const clips = batch.map((clip) => ({ ...clip, note: noteFromText(clip.note) }))
      const laterCount = planned.length - addedIds.length - batch.length
      addedIds.push(...(await library.clips.addMany({ clips, boardId, laterCount })))
      await pace()
      onProgress?.(addedIds.length / planned.length)
    }
  } catch (error) {
    await undo()
    throw error
  }
  return undo
}
