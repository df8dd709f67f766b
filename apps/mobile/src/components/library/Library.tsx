import {
  FIRST_FILTERS,
  isFiltered,
  LIBRARY_VIEWS,
  queryOf,
  SHOW_ALL,
  useClipList,
  useFilterChips,
  useVideoList,
  type Filters
} from '@cuepin/features'
import { useSelection, type Selection } from '@cuepin/features/selection'
import type { ClipQuery } from '@cuepin/library'
import { router } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { OverruledBanner } from '@/components/deletions/OverruledBanner'
import { ContinueEditing } from '@/components/drafts/ContinueEditing'
import { MissingLinksBanner } from '@/components/findLink/MissingLinksBanner'
import { FloatingButton, IconButton, Page, Tabs } from '@/components/ui'
import { CaptureOffBanner } from './CaptureOffBanner'
import { ClipList } from './ClipList'
import { FilterChips } from './FilterChips'
import { LibraryTopBar } from './LibraryTopBar'
import { NoClips } from './NoClips'
import { PagedRows } from './PagedRows'
import { PlayAllButton } from './PlayAllButton'
import { SearchField } from './SearchField'
import { SelectionActions } from './SelectionActions'
import { SelectionTopBar } from './SelectionTopBar'
import { SortButton } from './SortButton'
import { VideoRow } from './VideoRow'

export function Library(): ReactNode {
  const [filters, setFilters] = useState(FIRST_FILTERS)
  const change = useCallback((changed: Partial<Filters>) => {
    setFilters((current) => ({ ...current, ...changed }))
  }, [])
  const chips = useFilterChips(filters, change)
  const query = queryOf(filters)
  const selection = useSelection(query)

  function startSelecting(): void {
    change({ view: 'clips' })
    selection.start()
  }

  return (
    <Page isTab>
      {selection.isActive ? (
        <SelectionTopBar selection={selection} />
      ) : (
        <LibraryTopBar>
          <SortButton sort={filters.sort} onChange={(sort) => change({ sort })} />
          <IconButton icon="check-square" label="Select clips" onPress={startSelecting} />
        </LibraryTopBar>
      )}
      <View className="gap-1 pb-1 landscape:flex-row">
        <View className="landscape:-mr-gutter landscape:w-2/5">
          <SearchField search={filters.search} onChange={(search) => change({ search })} />
        </View>
        <View className="flex-row pl-gutter landscape:flex-1">
          <Tabs tabs={LIBRARY_VIEWS} chosen={filters.view} onChange={(view) => change({ view })} />
          <FilterChips chips={chips} />
        </View>
      </View>
      {filters.view === 'clips' ? (
        <Clips query={query} selection={selection} onFilter={change} />
      ) : (
        <Videos query={query} onFilter={change} />
      )}
      <SelectionActions
        selection={selection}
        otherwise={
          <FloatingButton label="Add a clip" onPress={() => router.navigate('/add-clip')} />
        }
      />
    </Page>
  )
}

interface ViewProps {
  query: ClipQuery
  onFilter: (filters: Partial<Filters>) => void
}

function Clips({ query, selection, onFilter }: ViewProps & { selection: Selection }): ReactNode {
  const list = useClipList(query)
  return (
    <ClipList
      list={list}
      selection={selection}
      onTagPress={(tag) => onFilter({ tag })}
      header={
        isFiltered(list.query) ? <PlayAllButton list={list} variant="secondary" /> : <Banners />
      }
      empty={<NoClips query={list.query} onShowAll={() => onFilter(SHOW_ALL)} />}
    />
  )
}

function Videos({ query, onFilter }: ViewProps): ReactNode {
  const list = useVideoList(query)
  return (
    <PagedRows
      testID="videos"
      list={list}
      drawRow={(listed) => <VideoRow listed={listed} search={list.query.search} />}
      header={isFiltered(list.query) ? null : <Banners />}
      empty={<NoClips query={list.query} onShowAll={() => onFilter(SHOW_ALL)} />}
    />
  )
}

// A gap lies only between children, so the empty view leaves one under the last banner, if any.
function Banners(): ReactNode {
  return (
    <View className="gap-2.5 px-gutter">
      <CaptureOffBanner />
      <OverruledBanner />
      <MissingLinksBanner />
      <ContinueEditing />
      <View />
    </View>
  )
}
