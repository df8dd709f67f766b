import { countOf } from '@cuepin/core'
import { useAccount } from '../account/AccountProvider.tsx'

export type Undo = () => Promise<void>

/** How an app tells the person what happened. */
export interface Toasts {
  showToast: (message: string) => void
  showUndo: (message: string, undo: Undo) => void
}

export interface ClipActions {
  move: (ids: string[], boardId: string | null) => Promise<void>
  remove: (ids: string[]) => Promise<void>
}

export function useClipActions({ showToast, showUndo }: Toasts): ClipActions {
  const { library } = useAccount()

  return {
    move: async (ids, boardId) => {
      await library.clips.move(ids, boardId)
      // Sync may have deleted some of them since they were selected.
      const movedCount = await library.clips.count({ ids })
      const board = (await library.boards.list()).find(({ id }) => id === boardId)
      showToast(`${countOf(movedCount, 'clip')} moved to ${board?.name ?? 'No board'}`)
    },
    remove: async (ids) => {
      const deleted = await library.clips.remove(ids)
      showUndo(`${countOf(deleted.length, 'clip')} deleted`, () => library.clips.bringBack(deleted))
    }
  }
}
