import { createPacer, editRow, placeAt } from '@cuepin/core'
import { chunk } from 'es-toolkit'
import { rowsById } from '../database/rows.ts'
import type { Edit } from '../edit.ts'

const CLIPS_PER_WRITE = 50

/** Gives these clips the places from `firstPlace` on. */
export type PlaceClips = (ids: string[], firstPlace: number) => Promise<void>

export async function placeClips(edit: Edit, ids: string[], firstPlace: number): Promise<void> {
  const clips = await rowsById(edit.sqlite, 'clips', ids)
  const placed = ids.flatMap((id, index) => {
    const clip = clips.get(id)
    return (clip && editRow('clips', clip, placeAt(firstPlace + index), edit.now)) ?? []
  })
  await edit.save('clips', placed)
}

/** Puts a whole board in the order of `ids`. `onProgress` is told 0 to 1. */
export async function arrangeClips(
  { boards }: { boards: { placeClips: PlaceClips } },
  ids: string[],
  onProgress?: (done: number) => void
): Promise<void> {
  const pace = createPacer()
  let count = 0
  for (const batch of chunk(ids, CLIPS_PER_WRITE)) {
    onProgress?.(count / ids.length)
    // Places start at 1, because 0 stands for a clip that has none.
    await boards.placeClips(batch, count + 1)
    count += batch.length
    await pace()
  }
}
