import { useFilterChips } from '@cuepin/features'
import { Search } from 'lucide-react'
import { useRef, type ReactNode } from 'react'
import { useHotkeys } from 'react-hotkeys-hook'
import { ColorDot } from '@/components/ui'
import { setFilters, useFilters } from '@/hooks/useFilters'

export function SearchField(): ReactNode {
  const search = useFilters((filters) => filters.search)
  const field = useRef<HTMLInputElement>(null)
  useHotkeys('/', () => field.current?.focus(), { useKey: true, preventDefault: true })

  return (
    <div className="relative min-w-0 flex-1">
      <Search size={17} className="pointer-events-none absolute left-3 top-3 text-quiet" />
      <input
        ref={field}
        type="search"
        dir="auto"
        aria-label="Search clips"
        aria-keyshortcuts="/"
        placeholder="Search clips"
        className="field pl-9"
        value={search}
        onChange={(event) => setFilters({ search: event.target.value })}
      />
    </div>
  )
}

export function FilterChips(): ReactNode {
  const chips = useFilterChips(useFilters(), setFilters)
  if (chips.length === 0) return null

  return (
    <div
      role="group"
      aria-label="Boards and tags"
      className="-mx-card flex gap-1.5 overflow-x-auto px-card py-1 md:max-h-32 md:flex-wrap"
    >
      {chips.map(({ key, label, color, isChosen, press }) => (
        <button
          key={key}
          ref={isChosen ? bringIntoView : null}
          type="button"
          aria-pressed={isChosen}
          className="flex h-8 max-w-44 shrink-0 scroll-mx-10 items-center gap-2 rounded-md border bg-card px-3 text-meta font-semibold hover:bg-raised focus-visible:outline-offset-1 aria-pressed:border-accent aria-pressed:bg-accent aria-pressed:text-onAccent"
          onClick={press}
        >
          {color && <ColorDot color={isChosen ? 'currentColor' : color} />}
          <span className="users-text truncate">{label}</span>
        </button>
      ))}
    </div>
  )
}

function bringIntoView(chip: HTMLElement | null): void {
  chip?.scrollIntoView({ block: 'nearest', inline: 'nearest' })
}
