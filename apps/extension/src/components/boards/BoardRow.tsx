import { useBoardSize } from '@cuepin/features/boards'
import { SHOW_ALL } from '@cuepin/features'
import type { CountedBoard } from '@cuepin/library'
import { Folder, Play } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link } from 'react-router'
import { usePlayAll } from '@/components/reel/usePlayAll'
import { IconButton } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { BoardMenu } from './BoardMenu'

export function BoardRow({ board }: { board: CountedBoard }): ReactNode {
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
