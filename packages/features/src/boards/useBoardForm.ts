import { describeError, type Board } from '@cuepin/core'
import type { BoardFields } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useBoards } from '../library/useLibraryQuery.ts'

interface Color {
  value: string
}

interface BoardFormOptions {
  /** The board to edit. Without one, the form makes a new board. */
  board?: Board
  /** A new board starts with the first of these that no board has. */
  palette: readonly [Color, ...Color[]]
  onSaved: (boardId: string) => void
}

export interface BoardForm extends BoardFields {
  error: string | null
  /** Only a typed name counts. A colour is one tap, so closing the form need not ask about it. */
  hasChanges: boolean
  isSaving: boolean
  change: (fields: Partial<BoardFields>) => void
  save: () => void
}

export function useBoardForm({ board, palette, onSaved }: BoardFormOptions): BoardForm {
  const { library } = useAccount()
  const { data: boards = [] } = useBoards()
  const unused = palette.find(({ value }) => !boards.some(({ color }) => color === value))
  // Only what the person changed is written, so a rename keeps a colour that sync brings meanwhile.
  const [edits, setEdits] = useState<Partial<BoardFields>>({})
  const name = edits.name ?? board?.name ?? ''
  const color = edits.color ?? board?.color ?? (unused ?? palette[0]).value

  const saving = useMutation({
    mutationFn: async () => {
      if (!board) return library.boards.add({ name, color })
      await library.boards.edit(board.id, edits)
      return board.id
    },
    onSuccess: (boardId) => onSaved(boardId)
  })

  return {
    name,
    color,
    error: saving.error && describeError(saving.error),
    hasChanges: name !== (board?.name ?? ''),
    isSaving: saving.isPending,
    change: (fields) => {
      saving.reset()
      setEdits({ ...edits, ...fields })
    },
    save: () => saving.mutate()
  }
}
