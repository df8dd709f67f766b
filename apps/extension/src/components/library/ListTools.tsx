import { LIST_LABELS, SORT_LABELS, useBoards } from '@cuepin/features'
import type { ClipQuery } from '@cuepin/library'
import { ArrowDownUp, Play, Plus, SquareCheck } from 'lucide-react'
import type { MouseEvent, ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { BoardSummary } from '@/components/boards/BoardSummary'
import { usePlayAll } from '@/components/reel/usePlayAll'
import { Button, IconButton } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'

const SORTS = [
  { sort: 'newest', label: SORT_LABELS.newest },
  { sort: 'title', label: SORT_LABELS.title },
  { sort: 'board', label: SORT_LABELS.board }
] as const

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
  const sorts = SORTS.filter(({ sort }) => board || sort !== 'board')
  const index = sorts.findIndex(({ sort }) => sort === query.sort)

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
          onClick={() => setFilters({ sort: sorts[index + 1]?.sort ?? 'newest' })}
        >
          {sorts[index]?.label}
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
