import { UNDO_MS } from '@cuepin/library'
import { createStore, type StoreApi } from 'zustand'

export const TOAST_MS = 2500

export interface Toast {
  kind: 'saved' | 'removed' | 'refused'
  text: string
  undo?: () => void
  /** Set if this toast came with a request to open the app. A long press then repeats the request. */
  openAgain?: () => void
  /** It has more to read, and stays as long as one with Undo. */
  isLong?: boolean
  /**
   * Shows when this toast's time is up, unless it was hidden first. Opening the app hides it, so
   * this is how a phone that kept the app from opening is noticed.
   */
  next?: Toast
}

/** The one message that shows beside the bubble for a few seconds. */
export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>
  /** Null hides the present one. */
  show: (toast: Toast | null) => void
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }))
  let timer: ReturnType<typeof setTimeout> | undefined

  function show(toast: Toast | null): void {
    clearTimeout(timer)
    // A copy, so that the same refusal twice shakes the bubble twice.
    store.setState({ toast: toast && { ...toast } })
    if (!toast) return
    const ms = toast.undo || toast.isLong ? UNDO_MS : TOAST_MS
    timer = setTimeout(() => show(toast.next ?? null), ms)
  }

  return { store, show }
}
