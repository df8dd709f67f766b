import { useBoards } from '@cuepin/features'
import { Plus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { IconButton, Select } from '@/components/ui'
import { BoardDialog } from './BoardDialog'

interface BoardSelectProps {
  boardId: string | null
  onChange: (boardId: string | null) => void
}

export function BoardSelect({ boardId, onChange }: BoardSelectProps): ReactNode {
  const { data: boards = [] } = useBoards()
  return (
    <Select
      label="Board"
      value={boardId ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
    >
      <option value="">No board</option>
      {boards.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </Select>
  )
}

/** Chooses a board, or makes one on the spot. */
export function BoardField({ boardId, onChange }: BoardSelectProps): ReactNode {
  const [isAdding, setAdding] = useState(false)
  return (
    <div className="grid grid-cols-[1fr_auto] gap-2">
      <BoardSelect boardId={boardId} onChange={onChange} />
      <IconButton
        variant="secondary"
        icon={Plus}
        label="New board"
        onClick={() => setAdding(true)}
      />
      {isAdding && <BoardDialog onSaved={onChange} onClose={() => setAdding(false)} />}
    </div>
  )
}
