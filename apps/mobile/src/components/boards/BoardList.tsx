import { useBoards } from '@cuepin/features'
import type { ReactNode } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import {
  BlankState,
  ErrorState,
  FLOATING_BUTTON_SPACE,
  FloatingButton,
  LoadingState
} from '@/components/ui'
import { BoardMenu } from './BoardMenu'
import { BoardRow } from './BoardRow'
import { MoveButtons } from './MoveButtons'

interface BoardListProps {
  isReordering: boolean
  onCreate: () => void
}

export function BoardList({ isReordering, onCreate }: BoardListProps): ReactNode {
  const { data: boards, error, refetch } = useBoards()

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />
  if (!boards) return <LoadingState />
  if (boards.length === 0) {
    return (
      <BlankState
        icon="folder"
        title="No boards yet"
        message="Create a board to group clips."
        action={{ label: 'New board', icon: 'plus', onPress: onCreate }}
      />
    )
  }

  return (
    <>
      <Animated.FlatList
        data={boards}
        itemLayoutAnimation={LinearTransition.duration(180)}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_SPACE }}
        renderItem={({ item: board, index }) => (
          <BoardRow board={board}>
            {isReordering ? (
              <MoveButtons
                board={board}
                isFirst={index === 0}
                isLast={index === boards.length - 1}
              />
            ) : (
              <BoardMenu board={board} />
            )}
          </BoardRow>
        )}
      />
      {!isReordering && <FloatingButton label="New board" onPress={onCreate} />}
    </>
  )
}
