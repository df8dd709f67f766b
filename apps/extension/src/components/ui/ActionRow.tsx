import type { Progress } from '@cuepin/features/exports'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { ProgressBar } from './progress'

export function ActionRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="shrink-0 divide-y overflow-hidden rounded-lg border bg-card">{children}</div>
  )
}

interface ActionRowProps {
  icon: LucideIcon
  title: string
  detail: string
  /** Shown inside the row and not in its place, so that the row keeps the keyboard's focus. */
  progress?: Progress | null
  isAvailable?: boolean
  onClick: () => void
  /** A second button, beside the row. */
  children?: ReactNode
}

export function ActionRow({
  icon: Icon,
  title,
  detail,
  progress,
  isAvailable = true,
  onClick,
  children
}: ActionRowProps): ReactNode {
  const isEnabled = isAvailable && !progress
  return (
    <div className="relative flex items-center">
      <button
        type="button"
        aria-disabled={!isEnabled}
        className="flex w-full items-center gap-3 px-card py-3 text-left hover:bg-raised focus-visible:rounded-lg focus-visible:-outline-offset-2 aria-disabled:cursor-default aria-disabled:bg-transparent"
        onClick={isEnabled ? onClick : undefined}
      >
        {progress ? (
          <LoaderCircle size={20} className="animate-spin text-accent" />
        ) : (
          <Icon size={20} className={isAvailable ? 'text-accent' : 'text-quiet opacity-50'} />
        )}
        <span className="flex min-w-0 flex-1 flex-col">
          <span className={isAvailable ? 'font-semibold' : 'text-quiet'}>{title}</span>
          <span aria-live="polite" className="text-meta text-quiet">
            {progress?.label ?? detail}
          </span>
        </span>
        {progress?.done !== undefined && <ProgressBar done={progress.done} />}
      </button>
      {progress?.cancel ? (
        <Button variant="plain" className="mx-1" onClick={progress.skip ?? progress.cancel}>
          {progress.skip ? 'Skip' : 'Cancel'}
        </Button>
      ) : (
        children
      )}
    </div>
  )
}
