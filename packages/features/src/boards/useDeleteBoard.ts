import { countOf } from '@cuepin/core'
import type { CountedBoard } from '@cuepin/library'
import { useAccount } from '../account/AccountProvider.tsx'
import { DELETED_CLIPS_STAY } from '../deletions/deletionWording.ts'
import type { Toasts } from '../platformActions.ts'
import { bringBackClips, removeClips } from '../selection/bulkEdit.ts'

export interface BoardDeletion {
  title: string
  message: string
  /** The default comes first. `clips` is what to hand to `library.boards.remove`. */
  answers: { label: string; clips: 'move' | 'delete'; isDestructive: boolean }[]
}

/** The question to ask before a board is deleted. */
export function boardDeletion({ name, clipCount }: CountedBoard): BoardDeletion {
  const title = `Delete “${name}”?`
  if (clipCount === 0) {
    return {
      title,
      message: 'It has no clips.',
      answers: [{ label: 'Delete board', clips: 'move', isDestructive: true }]
    }
  }

  const clips = countOf(clipCount, 'clip')
  return {
    title,
    message: `Its ${clips} can stay in your library with no board, or be deleted too. ${DELETED_CLIPS_STAY}`,
    answers: [
      { label: 'Move to No board', clips: 'move', isDestructive: false },
      { label: `Delete ${clips} too`, clips: 'delete', isDestructive: true }
    ]
  }
}

type DeleteBoard = (boardId: string, clips: 'move' | 'delete') => Promise<void>

export function useDeleteBoard({ showToast, showUndo }: Toasts): DeleteBoard {
  const { library } = useAccount()

  return async (boardId, choice) => {
    const ids = choice === 'delete' ? await library.clips.ids({ boardId }) : []
    const clips = await removeClips(library, ids)
    // If the person cancelled partway through the clips, the board stays to hold the rest.
    const wasCancelled = choice === 'delete' && (await library.clips.count({ ids })) > 0
    if (wasCancelled) {
      return showUndo(`${countOf(clips.length, 'clip')} deleted`, () =>
        bringBackClips(library, clips, showToast)
      )
    }

    const removed = await library.boards.remove(boardId, choice)
    const what = clips.length > 0 ? `Board and ${countOf(clips.length, 'clip')}` : 'Board'
    showUndo(`${what} deleted`, async () => {
      await library.boards.bringBack(removed)
      await bringBackClips(library, clips, showToast)
    })
  }
}
