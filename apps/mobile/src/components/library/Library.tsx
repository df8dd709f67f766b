import { useBoards, useClipList } from '@cuepin/hooks'
import { useSelection } from '@cuepin/hooks/selection'
import { NO_BOARD, type ClipSort } from '@cuepin/library'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { MissingLinksBanner } from '@/components/findLink/MissingLinksBanner'
import { FloatingButton, IconButton, Page } from '@/components/ui'
import { BoardFilter } from './BoardFilter'
import { CaptureOffBanner } from './CaptureOffBanner'
import { ClipList } from './ClipList'
import { LibraryTopBar } from './LibraryTopBar'
import { NoClips } from './NoClips'
import { PlayAllButton } from './PlayAllButton'
import { SearchField } from './SearchField'
import { SelectionActions } from './SelectionActions'
import { SelectionTopBar } from './SelectionTopBar'
import { SortButton } from './SortButton'

export function Library(): ReactNode {
  const { data: boards = [] } = useBoards()
  const [search, setSearch] = useState('')
  const [sort, setSort] = useState<ClipSort>('newest')
  const [chosenId, setChosenId] = useState<string>()
  // A filter ends when its chip goes: a board's with the board, and "No board" with the last board.
  const hasChip = boards.some(({ id }) => chosenId === id || chosenId === NO_BOARD)
  const query = { search: search.trim(), boardId: hasChip ? chosenId : undefined, sort }

  const list = useClipList(query)
  const selection = useSelection(query)
  const isFiltered = Boolean(list.query.search || list.query.boardId)

  function showAll(): void {
    setSearch('')
    setChosenId(undefined)
  }

  return (
    <Page isTab>
      {selection.isActive ? (
        <SelectionTopBar selection={selection} />
      ) : (
        <LibraryTopBar>
          <SortButton sort={sort} onChange={setSort} />
          <IconButton
            icon="check-square"
            label="Select clips"
            disabled={!list.clips?.length}
            onPress={selection.start}
          />
        </LibraryTopBar>
      )}
      <SearchField search={search} onChange={setSearch} />
      <BoardFilter boards={boards} boardId={query.boardId} onChange={setChosenId} />
      <ClipList
        list={list}
        selection={selection}
        header={isFiltered ? <PlayAllButton list={list} variant="secondary" /> : <Banners />}
        empty={<NoClips query={list.query} onShowAll={showAll} />}
      />
      {selection.isActive ? (
        <SelectionActions selection={selection} />
      ) : (
        <FloatingButton label="Add a clip" onPress={() => router.navigate('/add-clip')} />
      )}
    </Page>
  )
}

// The empty view at the end makes the gap follow the last banner, and only if there is one.
function Banners(): ReactNode {
  return (
    <View className="gap-2.5 px-gutter">
      <CaptureOffBanner />
      <MissingLinksBanner />
      <View />
    </View>
  )
}
