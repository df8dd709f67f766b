import type { Board } from '@cuepin/core'
import { useMoveBoard } from '@cuepin/features/boards'
import type { ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { haptics, IconButton, showError } from '@/components/ui'

interface MoveButtonsProps {
  board: Board
  isFirst: boolean
  isLast: boolean
}

/** Buttons rather than dragging, so that a screen reader or a switch can reorder boards too. */
export function MoveButtons({ board, isFirst, isLast }: MoveButtonsProps): ReactNode {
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
