import { Search } from 'lucide-react'
import { useRef, type ReactNode } from 'react'
import { useHotkeys } from 'react-hotkeys-hook'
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
