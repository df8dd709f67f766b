import {
  DEFAULT_FILTERS,
  isFiltered,
  LIBRARY_VIEWS,
  LIST_LABELS,
  queryOf,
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
import { FloatingButton, Page, Tabs } from '@/components/ui'
import { ClipList, PlayAllButton } from './ClipList'
import { FilterChips } from './FilterChips'
import { LibraryBanners } from './LibraryBanners'
import { LibraryTopBar } from './LibraryTopBar'
import { NoClips } from './NoClips'
import { PagedRows } from './PagedRows'
import { SearchField } from './SearchField'
import { SelectionActions, SelectionTopBar } from './SelectionControls'
import { VideoRow } from './VideoRow'

export function LibraryScreen(): ReactNode {
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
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
        <LibraryTopBar
          sort={filters.sort}
          onSort={(sort) => change({ sort })}
          onSelect={startSelecting}
        />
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
        whenInactive={
          <FloatingButton
            label={LIST_LABELS.addClip}
            onPress={() => router.navigate('/add-clip')}
          />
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
        isFiltered(list.query) ? (
          <PlayAllButton list={list} variant="secondary" />
        ) : (
          <LibraryBanners />
        )
      }
      empty={<NoClips query={list.query} onFilter={onFilter} />}
    />
  )
}

function Videos({ query, onFilter }: ViewProps): ReactNode {
  const list = useVideoList(query)
  return (
    <PagedRows
      testID="videos"
      list={list}
      renderRow={(listed) => <VideoRow listed={listed} search={list.query.search} />}
      header={isFiltered(list.query) ? null : <LibraryBanners />}
      empty={<NoClips query={list.query} onFilter={onFilter} />}
    />
  )
}
