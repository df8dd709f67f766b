import { menuLabel } from '@cuepin/features'
import { boardDeletion, RENAME_BOARD, useDeleteBoard, useMoveBoard } from '@cuepin/features/boards'
import { clipsOf } from '@cuepin/features/exports'
import type { CountedBoard } from '@cuepin/library'
import {
  ArrowDown,
  ArrowUp,
  BookOpen,
  Download,
  EllipsisVertical,
  Pencil,
  Share2,
  Trash2
} from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { ReferenceDialog } from '@/components/exports/ReferenceDialog'
import { ShareDialog } from '@/components/exports/ShareDialog'
import {
  Button,
  Dialog,
  IconButton,
  Question,
  showError,
  showToast,
  showUndo
} from '@/components/ui'
import { BoardDialog } from './BoardDialog'

type DialogName = 'menu' | 'edit' | 'share' | 'export' | 'references' | 'delete'

export function BoardMenu({ board }: { board: CountedBoard }): ReactNode {
  const moveBoard = useMoveBoard()
  const [dialog, setDialog] = useState<DialogName | null>(null)
  const close = (): void => setDialog(null)
  const isEmpty = board.clipCount === 0

  function move(places: number): void {
    moveBoard({ boardId: board.id, places }).then(showToast, showError)
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={menuLabel(board.name)}
        onClick={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <Dialog title={board.name} onClose={close}>
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Pencil} className="col-span-2" onClick={() => setDialog('edit')}>
              {RENAME_BOARD}
            </Button>
            <Button icon={ArrowUp} onClick={() => move(-1)}>
              Move up
            </Button>
            <Button icon={ArrowDown} onClick={() => move(1)}>
              Move down
            </Button>
            <Button
              icon={Share2}
              className="col-span-2"
              disabled={isEmpty}
              onClick={() => setDialog('share')}
            >
              Share
            </Button>
            <Button icon={Download} disabled={isEmpty} onClick={() => setDialog('export')}>
              Export
            </Button>
            <Button icon={BookOpen} disabled={isEmpty} onClick={() => setDialog('references')}>
              Reference list
            </Button>
          </div>
          <Button variant="danger" icon={Trash2} onClick={() => setDialog('delete')}>
            Delete board
          </Button>
        </Dialog>
      )}
      {dialog === 'edit' && <BoardDialog board={board} onClose={close} />}
      {dialog === 'share' && <ShareDialog source={clipsOf.board(board)} onClose={close} />}
      {dialog === 'export' && <ExportDialog source={clipsOf.board(board)} onClose={close} />}
      {dialog === 'references' && <ReferenceDialog source={clipsOf.board(board)} onClose={close} />}
      {dialog === 'delete' && <DeleteQuestion board={board} onClose={close} />}
    </>
  )
}

function DeleteQuestion({
  board,
  onClose
}: {
  board: CountedBoard
  onClose: () => void
}): ReactNode {
  const deleteBoard = useDeleteBoard({ showToast, showUndo })
  const { answers, ...question } = boardDeletion(board)

  return (
    <Question {...question} onClose={onClose}>
      {answers.map(({ label, clips, isDestructive }) => (
        <Button
          key={label}
          variant={isDestructive ? 'danger' : 'primary'}
          onClick={() => void deleteBoard(board.id, clips).catch(showError)}
        >
          {label}
        </Button>
      ))}
    </Question>
  )
}
