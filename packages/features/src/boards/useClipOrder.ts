import { arrangeClips } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { without } from 'es-toolkit'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { asBulkWrite } from '../account/followLibrary.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { Toasts } from '../platformActions.ts'
import { undoWithProgress } from '../selection/bulkEdit.ts'
import { useLongWork, type Progress } from '../useLongWork.ts'

const SORTS = [
  { label: 'Title', sort: 'title', isReversed: false, outcome: 'Sorted by title' },
  { label: 'Oldest', sort: 'newest', isReversed: true, outcome: 'Sorted with the oldest first' },
  { label: 'Newest', sort: 'newest', isReversed: false, outcome: 'Sorted with the newest first' }
] as const

export const NOTHING_TO_ORDER = {
  title: 'No clips to put in order',
  message: 'Add clips to this board first.'
}

export interface ClipOrder {
  /** Undefined until they are read. */
  ids: string[] | undefined
  error: Error | null
  retry: () => void
  /** Gives words for a screen reader: "Moved to position 2 of 5". */
  move: (from: number, to: number) => Promise<string>
  sorts: { label: string; apply: () => void }[]
  progress: Progress | null
  problem: string | null
}

/** Changes a board's one order, which its screen, its reel and its exports share. */
export function useClipOrder(boardId: string, { showToast, showUndo }: Toasts): ClipOrder {
  const { library } = useAccount()
  const saved = useLibraryQuery(['clipOrder', boardId], ({ clips }) =>
    clips.ids({ boardId, sort: 'board' })
  )
  // A dropped clip stays where it was dropped while its move is being saved.
  const [unsaved, setUnsaved] = useState<string[]>()
  const ids = unsaved ?? saved.data ?? []

  const moving = useMutation({
    // Mutations with one scope run in order, so quick moves are saved as they were made.
    scope: { id: 'clipOrder' },
    mutationFn: async ({ id, order }: { id: string; order: string[] }) => {
      const previousId = order[order.indexOf(id) - 1] ?? null
      await library.clips.reorder(id, previousId)
      await saved.refetch()
    },
    onSettled: (_result, _error, { order }) =>
      setUnsaved((latest) => (latest === order ? undefined : latest))
  })

  async function move(from: number, to: number): Promise<string> {
    const id = ids[from] ?? ''
    const others = without(ids, id)
    const order = [...others.slice(0, to), id, ...others.slice(to)]
    setUnsaved(order)
    await moving.mutateAsync({ id, order })
    return `Moved to position ${to + 1} of ${ids.length}`
  }

  const sorting = useLongWork(
    async ({ sort, isReversed, outcome }: (typeof SORTS)[number], reporter) => {
      const undo = (): Promise<void> =>
        undoWithProgress((onProgress) => arrangeClips(library, ids, onProgress))
      const sorted = await library.clips.ids({ boardId, sort })
      if (isReversed) sorted.reverse()
      try {
        await asBulkWrite(() => arrangeClips(library, sorted, reporter.trackStep('Sorting…')))
      } catch (error) {
        await undo()
        if (reporter.signal.aborted) showToast('Sort cancelled. The order is as it was.')
        throw error
      }
      showUndo(outcome, undo)
    }
  )

  return {
    ids: saved.data ? ids : undefined,
    error: saved.error,
    retry: () => void saved.refetch(),
    move,
    sorts: SORTS.map((choice) => ({ label: choice.label, apply: () => sorting.start(choice) })),
    progress: sorting.progress,
    problem: sorting.problem
  }
}
