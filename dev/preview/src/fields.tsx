import type { ReactNode } from 'react'

interface ToggleProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  return (
    <label className="flex min-h-7 cursor-pointer items-center justify-between gap-3">
      {label}
      <input
        type="checkbox"
        className="h-5 w-5 accent-accent"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  )
}

export function Action({ label, onClick }: { label: string; onClick: () => void }): ReactNode {
  return (
    <button
      className="min-h-9 rounded-md border border-line bg-raised px-2 text-meta font-semibold hover:border-quiet"
      onClick={onClick}
    >
      {label}
    </button>
  )
}

export function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="mt-3 flex flex-col gap-1.5 border-t border-line pt-3">
      <h2 className="text-meta font-semibold uppercase tracking-wide text-quiet">{title}</h2>
      {children}
    </section>
  )
}
