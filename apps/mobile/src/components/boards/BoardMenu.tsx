import { menuLabel } from '@cuepin/features'
import { boardDeletion, RENAME_BOARD, useDeleteBoard } from '@cuepin/features/boards'
import { clipsOf } from '@cuepin/features/exports'
import type { CountedBoard } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { ReferenceSheet } from '@/components/exports/CitationSheets'
import { ExportSheet } from '@/components/exports/ExportSheet'
import { ShareSheet } from '@/components/exports/ShareSheet'
import {
  ConfirmDialog,
  IconButton,
  Row,
  Rows,
  Sheet,
  showError,
  showToast,
  showUndo
} from '@/components/ui'
import { BoardFormFields } from './BoardFormFields'

type SheetOrDialog = 'menu' | 'edit' | 'share' | 'export' | 'references' | 'delete'

interface BoardMenuProps {
  board: CountedBoard
  onDeleted?: () => void
}

/** The button that opens a board's menu, with the sheets and the question that follow from it. */
export function BoardMenu({ board, onDeleted }: BoardMenuProps): ReactNode {
  const deleteBoard = useDeleteBoard({ showToast, showUndo })
  const [opened, setOpened] = useState<SheetOrDialog | null>(null)
  const close = (): void => setOpened(null)
  const { answers, ...question } = boardDeletion(board)
  const dangerVariant = answers.length > 1 ? 'plainDanger' : 'danger'

  async function remove(clips: 'move' | 'delete'): Promise<void> {
    close()
    await deleteBoard(board.id, clips)
    onDeleted?.()
  }

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={menuLabel(board.name)}
        onPress={() => setOpened('menu')}
      />
      <Sheet title={board.name} isOpen={opened === 'menu'} onClose={close}>
        <Rows>
          <Row icon="edit-2" title={RENAME_BOARD} onPress={() => setOpened('edit')} />
          {board.clipCount > 0 && (
            <>
              <Row icon="share-2" title="Share" onPress={() => setOpened('share')} />
              <Row icon="download" title="Export" onPress={() => setOpened('export')} />
              <Row
                icon="book-open"
                title="Reference list"
                onPress={() => setOpened('references')}
              />
            </>
          )}
        </Rows>
        <Rows isDestructive>
          <Row
            icon="trash-2"
            title="Delete board"
            isDestructive
            onPress={() => setOpened('delete')}
          />
        </Rows>
      </Sheet>
      <Sheet title="Edit board" isOpen={opened === 'edit'} onClose={close}>
        <BoardFormFields board={board} onSaved={close} />
      </Sheet>
      <ShareSheet source={clipsOf.board(board)} isOpen={opened === 'share'} onClose={close} />
      <ExportSheet source={clipsOf.board(board)} isOpen={opened === 'export'} onClose={close} />
      <ReferenceSheet
        source={clipsOf.board(board)}
        isOpen={opened === 'references'}
        onClose={close}
      />
      <ConfirmDialog
        {...question}
        isOpen={opened === 'delete'}
        onCancel={close}
        actions={answers.map(({ label, clips, isDestructive }) => ({
          label,
          variant: isDestructive ? dangerVariant : 'primary',
          onPress: () => void remove(clips).catch(showError)
        }))}
      />
    </>
  )
}
