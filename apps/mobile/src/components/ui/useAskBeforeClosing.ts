import { noop } from 'es-toolkit'
import { createContext, use, useEffect } from 'react'

export const ReportUnsaved = createContext<(hasUnsaved: boolean) => void>(noop)

/** For a form in a sheet: while it has changes, every way of closing the sheet asks first. */
export function useAskBeforeClosing(hasChanges: boolean): void {
  const report = use(ReportUnsaved)

  useEffect(() => {
    report(hasChanges)
    return () => report(false)
  }, [report, hasChanges])
}
