import { countOf } from '@cuepin/core'
import { useClipList } from '@cuepin/hooks'
import { useSelection } from '@cuepin/hooks/selection'
import type { ClipSort, CountedBoard } from '@cuepin/library'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ClipList } from '@/components/library/ClipList'
import { PlayAllButton } from '@/components/library/PlayAllButton'
import { SelectionActions } from '@/components/library/SelectionActions'
import { SelectionTopBar } from '@/components/library/SelectionTopBar'
import { SortButton } from '@/components/library/SortButton'
import { BackButton, BlankState, goBack, Page, TopBar } from '@/components/ui'
import { BoardMenu } from './BoardMenu'

export function BoardClips({ board }: { board: CountedBoard }): ReactNode {
  const [sort, setSort] = useState<ClipSort>('newest')
  const query = { boardId: board.id, sort }
  const list = useClipList(query)
  const selection = useSelection(query)
  const addClip = (): void => router.navigate(`/add-clip?boardId=${board.id}`)

  return (
    <Page>
      {selection.isActive ? (
        <SelectionTopBar selection={selection} />
      ) : (
        <TopBar
          title={board.name}
          subtitle={countOf(board.clipCount, 'clip')}
          leading={<BackButton />}
        >
          <SortButton sort={sort} onChange={setSort} />
          <BoardMenu board={board} onDeleted={goBack} />
        </TopBar>
      )}
      <ClipList
        list={list}
        selection={selection}
        header={<PlayAllButton list={list} />}
        empty={
          <BlankState
            icon="folder"
            title="No clips here"
            message="Pick this board when you save a clip, or move clips here from the Library."
            action={{ label: 'Add a clip', icon: 'plus', onPress: addClip }}
          />
        }
      />
      {selection.isActive && <SelectionActions selection={selection} />}
    </Page>
  )
}
