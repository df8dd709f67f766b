import { joinClasses } from '@cuepin/theme'
import { ChevronLeft } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import { IconButton } from './Button'

interface Titled {
  title: string
  actions?: ReactNode
  children: ReactNode
}

interface TitleBarProps extends Omit<Titled, 'children'> {
  subtitle?: string
  onBack?: () => void
}

export function TitleBar({ title, subtitle, actions, onBack }: TitleBarProps): ReactNode {
  return (
    <header className="mx-auto flex h-header w-full max-w-2xl shrink-0 items-center gap-1 px-card">
      {onBack && (
        <IconButton autoFocus icon={ChevronLeft} label="Back" className="-ml-2" onClick={onBack} />
      )}
      <div className="min-w-0 flex-1">
        <h1 className="truncate text-header font-bold">{title}</h1>
        {subtitle && <p className="users-text truncate text-meta text-quiet">{subtitle}</p>}
      </div>
      {actions}
    </header>
  )
}

/** A title bar that stays, over one scrolling column. */
export function Screen({
  children,
  ...titleBar
}: TitleBarProps & { children: ReactNode }): ReactNode {
  return (
    <section aria-label={titleBar.title} className="flex size-full min-h-0 flex-col">
      <TitleBar {...titleBar} />
      <div className="relative overflow-y-auto">
        <div className="mx-auto flex max-w-2xl flex-col gap-section px-card pb-8 pt-1">
          {children}
        </div>
      </div>
    </section>
  )
}

export function Section({ title, actions, children }: Titled): ReactNode {
  return (
    <section aria-label={title} className="flex flex-col gap-2">
      <div className="flex h-8 items-center justify-between gap-2">
        <h2 className="text-section font-semibold">{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  )
}

export function Card({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return (
    <div
      className={joinClasses('flex flex-col gap-3 rounded-lg border bg-card p-card', className)}
      {...props}
    />
  )
}
