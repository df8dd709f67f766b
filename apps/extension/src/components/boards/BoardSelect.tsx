import { useBoards } from '@cuepin/features'
import type { ReactNode } from 'react'
import { Select } from '@/components/ui'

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
