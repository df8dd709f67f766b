import type { ClipQuery } from '@cuepin/library'
import { ArrowDownUp, Play, SquareCheck } from 'lucide-react'
import type { ReactNode } from 'react'
import { usePlayAll } from '@/components/reel/usePlayAll'
import { Button, IconButton } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'

export function ListTools({
  query,
  onSelect
}: {
  query: ClipQuery
  onSelect: () => void
}): ReactNode {
  const playAll = usePlayAll()
  const isByTitle = query.sort === 'title'

  return (
    <div className="flex px-2 py-1">
      <Button
        variant="plain"
        icon={ArrowDownUp}
        title="Change the order"
        className="mr-auto text-quiet"
        onClick={() => setFilters({ sort: isByTitle ? 'newest' : 'title' })}
      >
        {isByTitle ? 'Video title' : 'Newest'}
      </Button>
      <IconButton icon={SquareCheck} label="Select clips" onClick={onSelect} />
      <Button variant="plain" icon={Play} onClick={() => playAll(query)}>
        Play all
      </Button>
    </div>
  )
}
