import { countOf } from '@cuepin/core'
import type { CountedBoard } from '@cuepin/library'
import { DELETED_CLIPS_STAY } from '../deletions/deletionWording.ts'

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
