import type { ReactNode } from 'react'
import { PaperTheme } from '@/theme/PaperTheme'
import { OverlayHost } from './Overlay'
import { ToastHost } from './toasts'

/** What the kit needs above it. Mount it below the account, which sheets read. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <PaperTheme>
      <OverlayHost>{children}</OverlayHost>
      <ToastHost />
    </PaperTheme>
  )
}
