import { createPacer, type Clip } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { chunk } from 'es-toolkit'
import { create } from 'zustand'

/** A capture waits for the batch that is under way, so a batch must be short. */
const CLIPS_PER_BATCH = 100
/** Progress that is over sooner than this would only flash. */
const SHOW_AFTER_MS = 300

interface BulkEditProgress {
  label: string
  /** From 0 to 1. */
  done: number
  cancel: () => void
}

/** The progress of the bulk edit that is under way, which outlives the screen that began it. */
export const useBulkEditProgress = create<BulkEditProgress | null>(() => null)

/** Gives how many were moved, which is fewer if some are gone or the person cancels. */
export async function moveClips(
  { clips }: Library,
  ids: string[],
  boardId: string | null
): Promise<number> {
  const inOrder = await clips.ids({ ids, sort: 'board' })
  return editInBatches('Moving clips…', inOrder, (batch) => clips.move(batch, boardId))
}

/** Gives the clips that were deleted, for Undo to hand to `bringBackClips`. */
export async function removeClips({ clips }: Library, ids: string[]): Promise<Clip[]> {
  const removed: Clip[] = []
  await editInBatches('Deleting clips…', ids, async (batch) => {
    removed.push(...(await clips.remove(batch)))
  })
  return removed
}

export async function bringBackClips({ clips }: Library, removed: Clip[]): Promise<void> {
  await editInBatches('Restoring clips…', removed, (batch) => clips.bringBack(batch))
}

/** Gives how many items are done. If the person cancels, those stay done. */
async function editInBatches<Item>(
  label: string,
  items: Item[],
  edit: (batch: Item[]) => Promise<void>
): Promise<number> {
  const pace = createPacer()
  const cancelling = new AbortController()
  const cancel = (): void => cancelling.abort()
  const startedAt = performance.now()
  let doneCount = 0

  try {
    for (const batch of chunk(items, CLIPS_PER_BATCH)) {
      await pace()
      if (cancelling.signal.aborted) break
      if (performance.now() - startedAt >= SHOW_AFTER_MS) {
        useBulkEditProgress.setState({ label, done: doneCount / items.length, cancel })
      }
      await edit(batch)
      doneCount += batch.length
    }
  } finally {
    useBulkEditProgress.setState(null)
  }
  return doneCount
}
