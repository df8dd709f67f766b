import { DISCARD_CHANGES } from '@cuepin/features/editor'
import { X } from 'lucide-react'
import {
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent
} from 'react'
import { createPortal } from 'react-dom'
import { Button, IconButton } from './Button'

interface DialogProps {
  title: string
  /** Without it, the person cannot close the dialog. */
  onClose?: () => void
  children: ReactNode
}

/** Open for as long as it is rendered. The browser keeps the focus inside, and gives it back. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const ref = useRef<HTMLDialogElement>(null)
  useLayoutEffect(() => {
    const dialog = ref.current
    dialog?.showModal()
    return () => dialog?.close()
  }, [])

  // Left to itself, the browser closes the dialog even when `onClose` wants it to stay.
  function askToClose(event: SyntheticEvent): void {
    event.preventDefault()
    event.stopPropagation()
    onClose?.()
  }

  function onKeyDown(event: KeyboardEvent): void {
    // The screen behind has shortcuts of its own.
    event.stopPropagation()
    if (event.key === 'Escape' && !event.nativeEvent.isComposing) askToClose(event)
  }

  // A dialog stops being modal when its element is moved, as it would be inside a reordered row.
  return createPortal(
    <dialog
      ref={ref}
      aria-label={title}
      className="w-[26rem] flex-col gap-3 rounded-xl border bg-page p-gutter text-ink backdrop:bg-black/70 open:flex"
      onCancel={askToClose}
      onKeyDown={onKeyDown}
    >
      <h2 className="users-text pr-9 text-sheet font-semibold">{title}</h2>
      {children}
      {onClose && (
        <IconButton icon={X} label="Close" className="absolute right-3 top-3.5" onClick={onClose} />
      )}
    </dialog>,
    document.body
  )
}

interface QuestionProps extends Required<DialogProps> {
  message: string
  cancelLabel?: string
}

/** Its children are the answers. The one that changes nothing comes first, and so has the focus. */
export function Question({
  message,
  cancelLabel = 'Cancel',
  children,
  ...dialog
}: QuestionProps): ReactNode {
  return (
    <Dialog {...dialog}>
      <p className="text-quiet">{message}</p>
      <div className="flex flex-col-reverse gap-2 pt-1">
        <Button variant="plain" onClick={dialog.onClose}>
          {cancelLabel}
        </Button>
        <div className="flex flex-col gap-2">{children}</div>
      </div>
    </Dialog>
  )
}

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  confirm: () => void
  cancel: () => void
}

/** Asks before something is erased or discarded. */
export function ConfirmDialog({
  confirmLabel,
  confirm,
  cancel,
  ...wording
}: ConfirmDialogProps): ReactNode {
  return (
    <Question {...wording} onClose={cancel}>
      <Button variant="danger" onClick={confirm}>
        {confirmLabel}
      </Button>
    </Question>
  )
}

interface FormDialogProps extends Required<DialogProps> {
  hasChanges: boolean
  /** For a form that keeps a draft. */
  onDiscard?: () => void
}

/** A dialog that asks before it drops what was typed in it. */
export function FormDialog({
  hasChanges,
  onDiscard,
  onClose,
  ...dialog
}: FormDialogProps): ReactNode {
  const [isAsking, setAsking] = useState(false)

  function discard(): void {
    onDiscard?.()
    onClose()
  }

  return (
    <>
      {/* Dialogs close in this order. The form's must be last, to give the focus back. */}
      {isAsking && (
        <ConfirmDialog {...DISCARD_CHANGES} confirm={discard} cancel={() => setAsking(false)} />
      )}
      <Dialog {...dialog} onClose={hasChanges ? () => setAsking(true) : onClose} />
    </>
  )
}
