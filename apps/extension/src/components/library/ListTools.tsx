import { LIST_LABELS, SORT_LABELS, useBoards } from '@cuepin/features'
import { useBoardSize } from '@cuepin/features/boards'
import type { ClipQuery, CountedBoard } from '@cuepin/library'
import { ArrowDownUp, ListOrdered, Play, Plus, SquareCheck } from 'lucide-react'
import type { MouseEvent, ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { BoardMenu } from '@/components/boards/BoardMenu'
import { Button, IconButton } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { usePlayAll } from '@/lib/playback'

/** The sort button goes round these. Only a board has an order of its own. */
const SORTS = ['newest', 'title'] as const
const BOARD_SORTS = [...SORTS, 'board'] as const

export function ListTools({
  query,
  onSelect
}: {
  query: ClipQuery
  onSelect: () => void
}): ReactNode {
  const navigate = useNavigate()
  const playAll = usePlayAll()
  const board = useBoards().data?.find(({ id }) => id === query.boardId)
  const sorts = board ? BOARD_SORTS : SORTS
  const index = sorts.findIndex((sort) => sort === query.sort)
  const sort = sorts[index] ?? 'newest'
  const nextSort = sorts[index + 1] ?? 'newest'

  // Play all appears where the selection's Delete was, so a double click on Delete would press it.
  function playAllOnce({ detail: clickCount }: MouseEvent): void {
    if (clickCount < 2) playAll(query)
  }

  return (
    <>
      {board && <BoardSummary board={board} />}
      <div className="flex px-2 py-1">
        <Button
          variant="plain"
          icon={ArrowDownUp}
          title="Change the order"
          className="mr-auto text-quiet"
          onClick={() => setFilters({ sort: nextSort })}
        >
          {SORT_LABELS[sort]}
        </Button>
        <IconButton
          icon={Plus}
          label={LIST_LABELS.addClip}
          onClick={() => void navigate('/add-clip')}
        />
        <IconButton icon={SquareCheck} label="Select clips" onClick={onSelect} />
        <Button variant="plain" icon={Play} onClick={playAllOnce}>
          Play all
        </Button>
      </div>
    </>
  )
}

/** Heads the Library while it shows one board. */
function BoardSummary({ board }: { board: CountedBoard }): ReactNode {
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
