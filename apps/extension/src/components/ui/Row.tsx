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

interface CheckboxRowProps extends RowProps {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function CheckboxRow({ isOn, onChange, ...row }: CheckboxRowProps): ReactNode {
  return (
    <label className="cursor-pointer">
      <Row {...row}>
        <input
          type="checkbox"
          className="size-4 focus-visible:outline-offset-2"
          checked={isOn}
          onChange={(event) => onChange(event.target.checked)}
        />
      </Row>
    </label>
  )
}
