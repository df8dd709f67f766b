import { describeError } from '@cuepin/core'
import { ERROR_TITLES } from '@cuepin/features'
import { Info, TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button } from './Button'

interface BlankStateProps {
  icon: LucideIcon
  title: string
  message: ReactNode
  /** The one action. */
  children?: ReactNode
}

export function BlankState({ icon: Icon, title, message, children }: BlankStateProps): ReactNode {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-2 px-gutter py-10 text-center">
      <div className="mb-2 grid size-tile place-items-center rounded-xl border bg-card text-accent">
        <Icon size={28} />
      </div>
      <h2 className="text-header font-bold">{title}</h2>
      <p className="mb-2 text-balance text-quiet [overflow-wrap:anywhere]">{message}</p>
      {children}
    </div>
  )
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <BlankState icon={TriangleAlert} title={ERROR_TITLES.loadFailed} message={describeError(error)}>
      <Button onClick={onRetry}>Try again</Button>
    </BlankState>
  )
}

export function Banner({ children }: { children: ReactNode }): ReactNode {
  if (!children) return null
  return (
    <p role="alert" className="flex gap-2.5 rounded-lg border border-warning/30 bg-warning/10 p-3">
      <Info size={18} className="mt-0.5 text-warning" />
      {children}
    </p>
  )
}
