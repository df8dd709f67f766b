import { SHOW_ALL, useBoards } from '@cuepin/features'
import { NO_BOARDS, useBoardSize } from '@cuepin/features/boards'
import type { CountedBoard } from '@cuepin/library'
import { Folder, Play, Plus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Link } from 'react-router'
import { BlankState, Button, ErrorState, IconButton, Screen } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { usePlayAll } from '@/lib/playback'
import { BoardDialog } from './BoardDialog'
import { BoardMenu } from './BoardMenu'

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

function BoardRow({ board }: { board: CountedBoard }): ReactNode {
  const { id: boardId, name, color, clipCount } = board
  const size = useBoardSize(board)
  const playAll = usePlayAll()

  return (
    <li className="flex items-center rounded-lg border bg-card pr-2 has-[a:hover]:bg-raised">
      <Link
        to="/"
        className="flex min-w-0 flex-1 items-center gap-3 rounded-lg p-3"
        onClick={() => setFilters({ ...SHOW_ALL, view: 'clips', boardId })}
      >
        <span className="grid size-10 shrink-0 place-items-center rounded-md bg-line/50">
          <Folder size={20} color={color} />
        </span>
        <span className="min-w-0">
          <span className="users-text line-clamp-2 font-semibold">{name}</span>
          <span className="text-meta text-quiet">{size}</span>
        </span>
      </Link>
      <IconButton
        icon={Play}
        label={`Play all of ${name}`}
        disabled={clipCount === 0}
        onClick={() => playAll({ boardId, sort: 'board' })}
      />
      <BoardMenu board={board} />
    </li>
  )
}
