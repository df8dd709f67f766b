import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Hint } from './text'

interface RowProps {
  icon: LucideIcon
  title: ReactNode
  detail?: ReactNode
  /** Goes at the end of the row. */
  children?: ReactNode
}

export function Row({ icon: Icon, title, detail, children }: RowProps): ReactNode {
  return (
    <div className="flex items-center gap-3">
      <Icon size={20} className="text-accent" />
      <div className="min-w-0 flex-1">
        <p className="users-text font-semibold">{title}</p>
        <Hint>{detail}</Hint>
      </div>
      {children}
    </div>
  )
}

interface SwitchRowProps extends RowProps {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <label className="cursor-pointer">
      <Row {...row}>
        <input
          type="checkbox"
          role="switch"
          className="h-6 w-10 shrink-0 cursor-pointer appearance-none rounded-full bg-line p-1 transition-colors before:block before:size-4 before:rounded-full before:bg-quiet before:transition-transform checked:bg-accent checked:before:translate-x-4 checked:before:bg-onAccent focus-visible:outline-offset-2"
          checked={isOn}
          onChange={(event) => onChange(event.target.checked)}
        />
      </Row>
    </label>
  )
}
