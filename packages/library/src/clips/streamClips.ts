import { createPacer } from '@cuepin/core'
import { chunk, keyBy } from 'es-toolkit'
import type { ClipQuery } from './clipQuery.ts'
import type { ClipReads } from './clipReads.ts'
import type { LibraryClip } from './loadClips.ts'

/** This many fit in one of the extension's messages, even with the longest spoken words. */
const CLIPS_PER_READ = 100

/** Every match in order, of which few are in memory at once. `onProgress` is told 0 to 1. */
export async function* streamClips(
  { clips }: { clips: ClipReads },
  query: ClipQuery,
  onProgress?: (done: number) => void
): AsyncIterable<LibraryClip> {
  const pace = createPacer()
  const allIds = await clips.ids(query)
  let count = 0

  for (const ids of chunk(allIds, CLIPS_PER_READ)) {
    await pace()
    const byId = keyBy(await clips.list({ ids }), ({ id }) => id)
    for (const id of ids) {
      onProgress?.(count++ / allIds.length)
      // A clip that was deleted meanwhile is left out.
      if (byId[id]) yield byId[id]
      await pace()
    }
  }
}
