import { useBoards } from '@cuepin/features'
import { useState, type ReactNode } from 'react'
import { Button, Page, Sheet, TopBar } from '@/components/ui'
import { BoardFormFields } from './BoardFormFields'
import { BoardList } from './BoardList'

export function Boards(): ReactNode {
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
