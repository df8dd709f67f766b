import { useAccount } from '../account/AccountProvider.tsx'
import type { Toasts } from '../selection/useClipActions.ts'

type DeleteBoard = (boardId: string, clips: 'move' | 'delete') => Promise<void>

export function useDeleteBoard(showUndo: Toasts['showUndo']): DeleteBoard {
  const { boards } = useAccount().library

  return async (boardId, clips) => {
    const removed = await boards.remove(boardId, clips)
    showUndo('Board deleted', () => boards.bringBack(removed))
  }
}
