import { useClipList } from '@cuepin/hooks'
import { useSelection } from '@cuepin/hooks/selection'
import { useMemo, type ReactNode } from 'react'
import { ErrorState } from '@/components/ui'
import { useFilters } from '@/hooks/useFilters'
import { BoardChips } from './BoardChips'
import { ClipRows } from './ClipRows'
import { ListTools } from './ListTools'
import { NoClips } from './NoClips'
import { moveBetweenRows } from './rowFocus'
import { SearchField } from './SearchField'
import { SelectionTools } from './SelectionTools'
import { WatchedClips } from './WatchedClips'

export function ClipBrowser(): ReactNode {
  const filters = useFilters()
  const query = useMemo(() => ({ ...filters, search: filters.search.trim() }), [filters])
  const list = useClipList(query)
  const selection = useSelection(query)
  const hasRows = Boolean(list.clips?.length) && !list.error

  return (
    <section aria-label="Library" className="flex h-full flex-col" onKeyDown={moveBetweenRows}>
      <WatchedClips />
      <div className="flex flex-col gap-2 px-card pb-1 pt-2.5">
        <SearchField />
        <BoardChips />
        {selection.isActive ? (
          <SelectionTools selection={selection} />
        ) : (
          hasRows && <ListTools query={query} onSelect={selection.start} />
        )}
      </div>
      {list.error && <ErrorState error={list.error} onRetry={list.retry} />}
      {list.clips?.length === 0 && <NoClips query={list.query} />}
      {/* The key sends each new query's rows back to the top. */}
      {hasRows && <ClipRows key={JSON.stringify(list.query)} list={list} selection={selection} />}
    </section>
  )
}
