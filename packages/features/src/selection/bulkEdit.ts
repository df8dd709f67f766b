import { countOf, createPacer, type Clip } from '@cuepin/core'
import type { Library, OnProgress } from '@cuepin/library'
import { chunk } from 'es-toolkit'
import { create } from 'zustand'
import { asBulkWrite } from '../account/followLibrary.ts'
import type { Toasts } from '../platformActions.ts'

/** A capture waits for the batch that is under way, so a batch must be short. */
const CLIPS_PER_BATCH = 100
/** Progress that is over sooner than this would only flash. */
const SHOW_AFTER_MS = 300

interface BulkEditProgress {
  label: string
  /** From 0 to 1. */
  done: number
  cancel?: () => void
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

/** The list shows that the clips are back, so only a cancelled Undo is told of. */
export async function bringBackClips(
  { clips }: Library,
  removed: Clip[],
  showToast: Toasts['showToast']
): Promise<void> {
  const count = await editInBatches('Restoring clips…', removed, (batch) => clips.bringBack(batch))
  if (count < removed.length) {
    showToast(`${countOf(count, 'clip')} restored. The rest go to Recently deleted.`)
  }
}

/** Takes back a sort or an import. It has no Cancel, since half of either is of no use. */
export function undoWithProgress(undo: (onProgress: OnProgress) => Promise<void>): Promise<void> {
  return withProgress({ label: 'Undoing…' }, undo)
}

/** Gives how many items are done. If the person cancels, those stay done. */
async function editInBatches<Item>(
  label: string,
  items: Item[],
  edit: (batch: Item[]) => Promise<void>
): Promise<number> {
  const pace = createPacer()
  const cancelling = new AbortController()
  let doneCount = 0

  await withProgress({ label, cancel: () => cancelling.abort() }, async (onProgress) => {
    for (const batch of chunk(items, CLIPS_PER_BATCH)) {
      await pace()
      if (cancelling.signal.aborted) break
      onProgress(doneCount / items.length)
      await edit(batch)
      doneCount += batch.length
    }
  })
  return doneCount
}

async function withProgress(
  shown: Omit<BulkEditProgress, 'done'>,
  work: (onProgress: OnProgress) => Promise<void>
): Promise<void> {
  const startedAt = performance.now()

  function showProgress(done: number): void {
    if (performance.now() - startedAt < SHOW_AFTER_MS) return
    useBulkEditProgress.setState({ ...shown, done }, true)
  }

  try {
    await asBulkWrite(() => work(showProgress))
  } finally {
    useBulkEditProgress.setState(null)
  }
}
