import { useBoards } from '@cuepin/features'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { BoardClips } from '@/components/boards/BoardClips'
import { BackButton, BlankState, ErrorState, LoadingState, Page, TopBar } from '@/components/ui'

export default function BoardScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const boards = useBoards()
  const board = boards.data?.find((candidate) => candidate.id === id)
  if (board) return <BoardClips board={board} />

  return (
    <Page>
      <TopBar title="Board" leading={<BackButton />} />
      {boards.isPending && <LoadingState />}
      {boards.isError && <ErrorState error={boards.error} onRetry={() => void boards.refetch()} />}
      {boards.isSuccess && (
        <BlankState
          icon="folder"
          title="This board is gone"
          message="It has been deleted. Any clips that were kept are in the Library."
        />
      )}
    </Page>
  )
}
