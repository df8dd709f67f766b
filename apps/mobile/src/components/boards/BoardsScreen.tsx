import { countOf, type Board } from '@cuepin/core'
import { useBoards } from '@cuepin/features'
import { NO_BOARDS, useMoveBoard } from '@cuepin/features/boards'
import type { CountedBoard } from '@cuepin/library'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo, Pressable, View } from 'react-native'
import Animated, { LinearTransition } from 'react-native-reanimated'
import {
  BlankState,
  Button,
  ErrorState,
  FLOATING_BUTTON_SPACE,
  FloatingButton,
  Icon,
  IconButton,
  LoadingState,
  Page,
  Sheet,
  showError,
  Text,
  TopBar
} from '@/components/ui'
import { haptics } from '@/lib/haptics'
import { BoardFormFields } from './BoardFormFields'
import { BoardMenu } from './BoardMenu'

export function BoardsScreen(): ReactNode {
  const { data: boards = [] } = useBoards()
  const [isCreating, setIsCreating] = useState(false)
  const [isReordering, setIsReordering] = useState(false)

  return (
    <Page isTab>
      <TopBar title="Boards">
        {(boards.length > 1 || isReordering) && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            variant="plain"
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </TopBar>
      <BoardList isReordering={isReordering} onCreate={() => setIsCreating(true)} />
      <Sheet title="New board" isOpen={isCreating} onClose={() => setIsCreating(false)}>
        <BoardFormFields onSaved={() => setIsCreating(false)} />
      </Sheet>
    </Page>
  )
}

interface BoardListProps {
  isReordering: boolean
  onCreate: () => void
}

function BoardList({ isReordering, onCreate }: BoardListProps): ReactNode {
  const { data: boards, error, refetch } = useBoards()

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />
  if (!boards) return <LoadingState />
  if (boards.length === 0) {
    return (
      <BlankState
        icon="folder"
        {...NO_BOARDS}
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

interface BoardRowProps {
  board: CountedBoard
  /** The controls at the row's end. */
  children: ReactNode
}

function BoardRow({ board, children }: BoardRowProps): ReactNode {
  const { id, name, color, clipCount } = board
  return (
    <View className="mx-gutter mb-2.5 flex-row items-center overflow-hidden rounded-lg border border-line bg-card pr-1">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
        onPress={() => router.navigate(`/board/${id}`)}
      >
        <View className="h-control w-control items-center justify-center overflow-hidden rounded-md">
          <View className="absolute inset-0 opacity-15" style={{ backgroundColor: color }} />
          <Icon name="folder" size={22} color={color} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="lead" numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          <Text variant="meta" tone="quiet">
            {countOf(clipCount, 'clip')}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  )
}

interface MoveButtonsProps {
  board: Board
  isFirst: boolean
  isLast: boolean
}

/** Buttons rather than dragging, so that a screen reader or a switch can reorder boards too. */
function MoveButtons({ board, isFirst, isLast }: MoveButtonsProps): ReactNode {
  const moveBoard = useMoveBoard()

  function move(places: number): void {
    haptics.tick()
    moveBoard({ boardId: board.id, places })
      .then((outcome) => AccessibilityInfo.announceForAccessibility(outcome))
      .catch(showError)
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${board.name} up`}
        disabled={isFirst}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${board.name} down`}
        disabled={isLast}
        onPress={() => move(1)}
      />
    </>
  )
}
