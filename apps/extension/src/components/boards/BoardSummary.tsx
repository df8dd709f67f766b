import { useBoardSize } from '@cuepin/features/boards'
import type { CountedBoard } from '@cuepin/library'
import { ListOrdered } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { Button } from '@/components/ui'
import { BoardMenu } from './BoardMenu'

/** Heads the Library while it shows one board. */
export function BoardSummary({ board }: { board: CountedBoard }): ReactNode {
  const navigate = useNavigate()
  return (
    <div className="-mb-1 flex items-center pl-card pr-2">
      <p className="flex-1 truncate pl-0.5 text-meta text-quiet">{useBoardSize(board)}</p>
      <Button
        variant="plain"
        icon={ListOrdered}
        onClick={() => void navigate(`/boards/${board.id}/order`)}
      >
        Reorder
      </Button>
      <BoardMenu board={board} />
    </div>
  )
}
