import { describeError } from '@cuepin/core'
import { UNDO_MS } from '@cuepin/library'
import { createRef, type ReactNode } from 'react'
import { toast, Toaster, type ExternalToast } from 'sonner'

const classNames = {
  toast:
    'flex min-h-control w-full items-center gap-3 rounded-lg border border-quiet/40 bg-line px-card py-1',
  content: 'users-text flex-1 font-sans',
  actionButton: '-mr-2 h-10 rounded-md px-3 font-sans font-semibold text-accentSoft hover:bg-raised'
}

const layer = createRef<HTMLDivElement>()

export function ToastHost(): ReactNode {
  return (
    <div ref={layer} popover="manual" className="block p-0 text-ink">
      <Toaster expand position="bottom-center" toastOptions={{ unstyled: true, classNames }} />
    </div>
  )
}

function show(message: string, options?: ExternalToast): void {
  // Showing the popover afresh lifts it above any dialog that has opened since.
  layer.current?.hidePopover()
  layer.current?.showPopover()
  toast(message, options)
}

export function showToast(message: string): void {
  show(message)
}

export function showError(error: unknown): void {
  show(describeError(error))
}

export function showUndo(message: string, undo: () => Promise<void>): void {
  const action = { label: 'Undo', onClick: () => void undo().catch(showError) }
  show(message, { duration: UNDO_MS, action })
}

/** `what` names the text in the toast, as in "Citation copied". */
export function copyText(what: string, text: string): void {
  navigator.clipboard.writeText(text).then(() => showToast(`${what} copied`), showError)
}
