import { LIST_LABELS } from '@cuepin/features'
import { clipsOf } from '@cuepin/features/exports'
import { useClipActions, type Selection } from '@cuepin/features/selection'
import { BookOpen, CheckCheck, Download, FolderInput, Share2, Trash2, X } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useHotkeys } from 'react-hotkeys-hook'
import { BoardField } from '@/components/boards/BoardField'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { ReferenceDialog } from '@/components/exports/ReferenceDialog'
import { ShareDialog } from '@/components/exports/ShareDialog'
import { Button, Dialog, Form, IconButton, showError, showToast, showUndo } from '@/components/ui'

export function SelectionTools({ selection }: { selection: Selection }): ReactNode {
  const { ids, label, hiddenLabel, clear } = selection
  const actions = useClipActions({ showToast, showUndo })
  const [isMoving, setMoving] = useState(false)
  const [boardId, setBoardId] = useState<string | null>(null)
  const isEmpty = ids.length === 0
  useHotkeys('escape', clear, { enableOnFormTags: true })

  return (
    <div className="-mx-2 flex items-center [&>button]:w-9">
      <IconButton autoFocus icon={X} label="Stop selecting" onClick={clear} />
      <p role="status" className="min-w-0 flex-1 truncate font-semibold leading-tight">
        {label}
        <span className="block truncate text-badge font-normal text-quiet">{hiddenLabel}</span>
      </p>
      <IconButton
        icon={CheckCheck}
        label="Select all"
        onClick={() => void selection.selectAll().catch(showError)}
      />
      <IconButton
        icon={FolderInput}
        label="Move"
        disabled={isEmpty}
        onClick={() => setMoving(true)}
      />
      <SelectionExports selection={selection} />
      <IconButton
        icon={Trash2}
        label="Delete"
        disabled={isEmpty}
        onClick={() => void actions.remove(ids).then(clear, showError)}
      />
      {isMoving && (
        <Dialog title={LIST_LABELS.moveToBoard} onClose={() => setMoving(false)}>
          <Form onSubmit={() => void actions.move(ids, boardId).then(clear, showError)}>
            <BoardField boardId={boardId} onChange={setBoardId} />
            <Button type="submit" variant="primary">
              Move
            </Button>
          </Form>
        </Dialog>
      )}
    </div>
  )
}

function SelectionExports({ selection: { ids, sort } }: { selection: Selection }): ReactNode {
  const [dialog, setDialog] = useState<'share' | 'export' | 'references' | null>(null)
  const dialogProps = { source: clipsOf.selection(ids, sort), onClose: () => setDialog(null) }
  const isEmpty = ids.length === 0

  return (
    <>
      <IconButton
        icon={Share2}
        label="Share"
        disabled={isEmpty}
        onClick={() => setDialog('share')}
      />
      <IconButton
        icon={Download}
        label="Export"
        disabled={isEmpty}
        onClick={() => setDialog('export')}
      />
      <IconButton
        icon={BookOpen}
        label="Reference list"
        disabled={isEmpty}
        onClick={() => setDialog('references')}
      />
      {dialog === 'share' && <ShareDialog {...dialogProps} />}
      {dialog === 'export' && <ExportDialog {...dialogProps} />}
      {dialog === 'references' && <ReferenceDialog {...dialogProps} />}
    </>
  )
}
