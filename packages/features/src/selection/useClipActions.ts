import { countOf } from '@cuepin/core'
import { useAccount } from '../account/AccountProvider.tsx'
import type { Toasts } from '../platformActions.ts'
import { bringBackClips, moveClips, removeClips } from './bulkEdit.ts'

export interface ClipActions {
  move: (ids: string[], boardId: string | null) => Promise<void>
  remove: (ids: string[]) => Promise<void>
}

export function useClipActions({ showToast, showUndo }: Toasts): ClipActions {
  const { library } = useAccount()

  return {
    move: async (ids, boardId) => {
      const movedCount = await moveClips(library, ids, boardId)
      const board = (await library.boards.list()).find(({ id }) => id === boardId)
      showToast(`${countOf(movedCount, 'clip')} moved to ${board?.name ?? 'No board'}`)
    },
    remove: async (ids) => {
      const deleted = await removeClips(library, ids)
      showUndo(`${countOf(deleted.length, 'clip')} deleted`, () =>
        bringBackClips(library, deleted, showToast)
      )
    }
  }
}
