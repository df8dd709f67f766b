import { Plus } from 'lucide-react'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { IconButton } from '@/components/ui'
import { BoardDialog } from './BoardDialog'
import { BoardSelect } from './BoardSelect'

/** Chooses a board, or makes one on the spot. */
export function BoardField({ boardId, onChange }: ComponentProps<typeof BoardSelect>): ReactNode {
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
