import { noop } from 'es-toolkit'
import { createContext, use, useImperativeHandle, type Ref } from 'react'

/** What a sheet knows of the form inside it. */
export interface SheetForm {
  hasChanges: boolean
  discard: () => void
}

export const SheetFormContext = createContext<Ref<SheetForm>>(null)

/**
 * For a form in a sheet: while it has changes, every way of closing the sheet asks first.
 * A form that keeps a draft passes the function that discards it.
 */
export function useAskBeforeClosing(hasChanges: boolean, discard: () => void = noop): void {
  useImperativeHandle(use(SheetFormContext), () => ({ hasChanges, discard }))
}
