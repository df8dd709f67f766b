import { LIBRARY_VIEWS, queryOf, useClipList, useVideoList } from '@cuepin/features'
import { useSelection, type Selection } from '@cuepin/features/selection'
import type { ClipQuery } from '@cuepin/library'
import { useEffect, type KeyboardEvent, type ReactNode } from 'react'
import { useParams } from 'react-router'
import { Tabs } from '@/components/ui'
import { setFilters, useFilters } from '@/hooks/useFilters'
import { ClipRow } from './ClipRow'
import { FilterChips, SearchField } from './filterControls'
import { LibraryBanners } from './LibraryBanners'
import { ListTools } from './ListTools'
import { PagedRows } from './PagedRows'
import { SelectionTools } from './SelectionTools'
import { VideoRow } from './VideoRow'

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

export function ClipBrowser(): ReactNode {
  const filters = useFilters()
  const query = queryOf(filters)
  const selection = useSelection(query)
  const { clipId, videoId } = useParams()
  const openId = clipId ?? videoId

  useEffect(() => {
    if (openId) return () => returnFocusToRow(openId)
  }, [openId])

  function startSelecting(): void {
    setFilters({ view: 'clips' })
    selection.start()
  }

  const tools = !selection.isActive && <ListTools query={query} onSelect={startSelecting} />

  return (
    <section aria-label="Library" className="flex h-full flex-col" onKeyDown={moveBetweenRows}>
      <LibraryBanners />
      <div className="flex flex-col gap-2 px-card pb-1 pt-2.5">
        <div className="flex gap-2">
          <SearchField />
          <Tabs
            tabs={LIBRARY_VIEWS}
            chosen={filters.view}
            onChange={(view) => setFilters({ view })}
          />
        </div>
        <FilterChips />
        {selection.isActive && <SelectionTools selection={selection} />}
      </div>
      {filters.view === 'clips' ? (
        <Clips query={query} openId={openId} tools={tools} selection={selection} />
      ) : (
        <Videos query={query} openId={openId} tools={tools} />
      )}
    </section>
  )
}

interface ViewProps {
  query: ClipQuery
  /** The clip or video that is open beside the list. */
  openId: string | undefined
  tools: ReactNode
}

function Clips({
  query,
  openId,
  tools,
  selection
}: ViewProps & { selection: Selection }): ReactNode {
  const list = useClipList(query)
  const { search = '' } = list.query
  return (
    <PagedRows
      label="Clips"
      list={list}
      tools={tools}
      drawRow={(clip) => (
        <ClipRow clip={clip} search={search} isOpen={clip.id === openId} selection={selection} />
      )}
    />
  )
}

function Videos({ query, openId, tools }: ViewProps): ReactNode {
  const list = useVideoList(query)
  const { search = '' } = list.query
  return (
    <PagedRows
      label="Videos"
      list={list}
      tools={tools}
      drawRow={(listed) => (
        <VideoRow listed={listed} search={search} isOpen={listed.id === openId} />
      )}
    />
  )
}

/** The arrow keys walk from the search field down through the rows, and back. */
function moveBetweenRows(event: KeyboardEvent<HTMLElement>): void {
  const step = ARROW_STEPS[event.key]
  if (!step || event.nativeEvent.isComposing) return
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('[type=search], [data-row]')]
  const index = stops.findIndex((stop) => stop === event.target)
  if (index === -1) return
  event.preventDefault()
  stops[index + step]?.focus()
}

/** A clip or video that closes with the focus inside it would leave the focus nowhere. */
function returnFocusToRow(id: string): void {
  if (document.activeElement !== document.body) return
  document.querySelector<HTMLElement>(`[data-row="${CSS.escape(id)}"]`)?.focus()
}
