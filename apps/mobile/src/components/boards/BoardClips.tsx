import { LIST_LABELS, NO_CLIPS_ON_BOARD, NO_MATCHES, useClipList } from '@cuepin/features'
import { useBoardSize } from '@cuepin/features/boards'
import { useSelection } from '@cuepin/features/selection'
import type { ClipQuery, CountedBoard } from '@cuepin/library'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ClipList, PlayAllButton } from '@/components/library/ClipList'
import { SearchField } from '@/components/library/SearchField'
import { SelectionActions, SelectionTopBar } from '@/components/library/SelectionControls'
import {
  BackButton,
  BlankState,
  FloatingButton,
  goBack,
  IconButton,
  Page,
  TopBar
} from '@/components/ui'
import { BoardMenu } from './BoardMenu'

export function BoardClips({ board }: { board: CountedBoard }): ReactNode {
  const size = useBoardSize(board)
  // A tapped tag shows in the search field, and filters exactly until that text is changed.
  const [{ search, tag }, setFilter] = useState<{ search: string; tag?: string }>({ search: '' })
  const setSearch = (typed: string): void => setFilter({ search: typed })
  const query: ClipQuery = { boardId: board.id, search: search.trim(), tag, sort: 'board' }
  const list = useClipList(query)
  const selection = useSelection(query)
  const isEmpty = board.clipCount === 0
  const addClip = (): void => router.navigate(`/add-clip?boardId=${board.id}`)

  return (
    <Page>
      {selection.isActive ? (
        <SelectionTopBar selection={selection} />
      ) : (
        <TopBar title={board.name} subtitle={size} leading={<BackButton />}>
          <IconButton
            icon="list"
            label="Reorder clips"
            disabled={board.clipCount < 2}
            onPress={() => router.navigate(`/clip-order?boardId=${board.id}`)}
          />
          <IconButton
            icon="check-square"
            label="Select clips"
            disabled={isEmpty}
            onPress={selection.start}
          />
          <BoardMenu board={board} onDeleted={goBack} />
        </TopBar>
      )}
      {!isEmpty && (
        <View className="pb-3">
          <SearchField label="Search this board" search={search} onChange={setSearch} />
        </View>
      )}
      <ClipList
        hidesBoard
        list={list}
        selection={selection}
        onTagPress={(tapped) => setFilter({ search: `#${tapped}`, tag: tapped })}
        header={<PlayAllButton list={list} variant="secondary" />}
        empty={
          isEmpty ? (
            <BlankState
              icon="folder"
              title={NO_CLIPS_ON_BOARD}
              message="Pick this board when you save a clip, or move clips here from the Library."
              action={{ label: LIST_LABELS.addClip, icon: 'plus', onPress: addClip }}
            />
          ) : (
            <BlankState
              icon="search"
              {...NO_MATCHES}
              action={{
                label: 'Show the whole board',
                variant: 'secondary',
                onPress: () => setSearch('')
              }}
            />
          )
        }
      />
      <SelectionActions
        selection={selection}
        whenInactive={!isEmpty && <FloatingButton label={LIST_LABELS.addClip} onPress={addClip} />}
      />
    </Page>
  )
}
