import { countOf } from '@cuepin/core'
import { useAccount } from '../account/AccountProvider.tsx'
import { bringBackClips, removeClips } from '../selection/bulkEdit.ts'
import type { Toasts } from '../selection/useClipActions.ts'

type DeleteBoard = (boardId: string, clips: 'move' | 'delete') => Promise<void>

export function useDeleteBoard(showUndo: Toasts['showUndo']): DeleteBoard {
  const { library } = useAccount()

  return async (boardId, choice) => {
    const ids = choice === 'delete' ? await library.clips.ids({ boardId }) : []
    const clips = await removeClips(library, ids)
    const wasCancelled = choice === 'delete' && (await library.clips.count({ ids })) > 0
    if (wasCancelled) {
      return showUndo(`${countOf(clips.length, 'clip')} deleted`, () =>
        bringBackClips(library, clips)
      )
    }

    const removed = await library.boards.remove(boardId, choice)
    showUndo('Board deleted', async () => {
      await library.boards.bringBack(removed)
      await bringBackClips(library, clips)
    })
  }
}
