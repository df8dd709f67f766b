import { useBoards } from '@cuepin/features'
import { NO_BOARDS } from '@cuepin/features/boards'
import { Folder, Plus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { BlankState, Button, ErrorState, Screen } from '@/components/ui'
import { BoardDialog } from './BoardDialog'
import { BoardRow } from './BoardRow'

export function Boards(): ReactNode {
  const { data: boards, error, refetch } = useBoards()
  const [isAdding, setAdding] = useState(false)

  return (
    <Screen
      title="Boards"
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setAdding(true)}>
          New board
        </Button>
      }
    >
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {boards?.length === 0 && <BlankState icon={Folder} {...NO_BOARDS} />}
      <ul className="space-y-2">
        {boards?.map((board) => (
          <BoardRow key={board.id} board={board} />
        ))}
      </ul>
      {isAdding && <BoardDialog onClose={() => setAdding(false)} />}
    </Screen>
  )
}
