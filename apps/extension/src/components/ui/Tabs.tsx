import type { ReactNode } from 'react'

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string }[]
  chosen: Value
  onChange: (value: Value) => void
}

/** Switches between the views of one screen. */
export function Tabs<Value extends string>({
  tabs,
  chosen,
  onChange
}: TabsProps<Value>): ReactNode {
  return (
    <div role="tablist" className="flex shrink-0 rounded-md bg-card ring-1 ring-inset ring-line">
      {tabs.map(({ value, label }) => (
        <button
          key={value}
          type="button"
          role="tab"
          aria-selected={value === chosen}
          className="h-10 rounded-md border border-transparent px-2.5 font-semibold text-quiet hover:text-ink aria-selected:border-accent aria-selected:bg-accent/15 aria-selected:text-accentSoft"
          onClick={() => onChange(value)}
        >
          {label}
        </button>
      ))}
    </div>
  )
}
