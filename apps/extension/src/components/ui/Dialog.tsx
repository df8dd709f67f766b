import { X } from 'lucide-react'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { Button, IconButton } from './Button'

interface DialogProps {
  title: string
  onClose: () => void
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

  // Left inside a list's row, it would stop being modal when that row moved.
  return createPortal(
    <dialog
      ref={ref}
      aria-label={title}
      className="w-[26rem] flex-col gap-3 rounded-xl border bg-page p-gutter text-ink backdrop:bg-black/70 open:flex"
      onCancel={onClose}
      // The screen behind has shortcuts of its own, Escape among them.
      onKeyDown={(event) => event.stopPropagation()}
    >
      <h2 className="users-text pr-9 text-sheet font-semibold">{title}</h2>
      {children}
      <IconButton icon={X} label="Close" className="absolute right-3 top-3.5" onClick={onClose} />
    </dialog>,
    document.body
  )
}

interface QuestionProps extends DialogProps {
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
