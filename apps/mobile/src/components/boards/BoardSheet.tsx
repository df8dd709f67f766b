import { useBoards } from '@cuepin/features'
import { useState, type ReactNode } from 'react'
import { ChoiceRow, Icon, Row, Rows, Sheet, type SheetProps } from '@/components/ui'
import { BoardFormFields } from './BoardFormFields'

interface BoardSheetProps extends SheetProps {
  /** The board to tick. Null ticks "No board", and undefined ticks nothing. */
  boardId?: string | null
  onPick: (boardId: string | null) => void
}

/** Picks a board or "No board", or makes a board and picks that. It closes after a pick. */
export function BoardSheet({ isOpen, onClose, boardId, onPick }: BoardSheetProps): ReactNode {
  const { data: boards = [] } = useBoards()
  const [isCreating, setIsCreating] = useState(false)

  function close(): void {
    setIsCreating(false)
    onClose()
  }

  function pick(id: string | null): void {
    close()
    onPick(id)
  }

  return (
    <Sheet isOpen={isOpen} onClose={close} title={isCreating ? 'New board' : 'Choose a board'}>
      {isCreating ? (
        <BoardFormFields onSaved={pick} />
      ) : (
        <Rows>
          <Row icon="plus" title="New board" onPress={() => setIsCreating(true)} />
          <ChoiceRow
            title="No board"
            leading={<Icon name="inbox" />}
            isChosen={boardId === null}
            onPress={() => pick(null)}
          />
          {boards.map(({ id, name, color }) => (
            <ChoiceRow
              key={id}
              title={name}
              leading={<Icon name="folder" color={color} />}
              isChosen={boardId === id}
              onPress={() => pick(id)}
            />
          ))}
        </Rows>
      )}
    </Sheet>
  )
}
