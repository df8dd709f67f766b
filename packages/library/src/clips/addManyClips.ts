import { placeAt, type RowInput } from '@cuepin/core'
import type { Edit } from '../edit.ts'
import { endOfBoard } from '../places.ts'
import type { Store } from '../store.ts'
import { findOrAddVideo } from '../videos/matchVideo.ts'
import type { NewClip } from './clipEdits.ts'

export interface ClipBatch {
  clips: Pick<NewClip, 'video' | 'startMs' | 'endMs' | 'note'>[]
  boardId: string | null
  /** How many clips of the same import come after this batch. */
  laterCount: number
}

export interface AddManyClips {
  /** One transaction of `importClips`. Gives the new clips' ids. */
  addMany: (batch: ClipBatch) => Promise<string[]>
}

export function createAddManyClips(store: Store): AddManyClips {
  return { addMany: (batch) => store.edit((edit) => addBatch(edit, batch)) }
}

async function addBatch(edit: Edit, { clips, boardId, laterCount }: ClipBatch): Promise<string[]> {
  const firstPlace = await endOfBoard(edit, boardId)
  const videoIds = new Map<string, string>()
  const rows: RowInput<'clips'>[] = []

  for (const [index, { video, ...clip }] of clips.entries()) {
    const key = JSON.stringify(video)
    const videoId = videoIds.get(key) ?? (await findOrAddVideo(edit, video, 'manual'))
    videoIds.set(key, videoId)
    // Each clip is a millisecond older than the next, so that sorting by date keeps the list's order.
    const createdAt = edit.now - laterCount - (clips.length - 1 - index)
    const place = placeAt(firstPlace + index)
    rows.push({
      ...clip,
      ...edit.newRow(),
      ...place,
      createdAt,
      videoId,
      boardId,
      source: 'manual'
    })
  }
  await edit.save('clips', rows)
  return rows.map(({ id }) => id)
}
