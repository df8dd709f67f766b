import { useBoards } from '@cuepin/hooks'
import { NO_BOARD } from '@cuepin/library'
import { useEffect, type ReactNode } from 'react'
import { ColorDot } from '@/components/ui'
import { setFilters, useFilters } from '@/hooks/useFilters'

export function BoardChips(): ReactNode {
  const { data: boards } = useBoards()
  const chosenId = useFilters((filters) => filters.boardId)
  const chips = boards?.length
    ? [{ id: undefined, name: 'All' }, ...boards, { id: NO_BOARD, name: 'No board' }]
    : []

  const isChosenGone = Boolean(boards && chosenId) && !chips.some(({ id }) => id === chosenId)
  useEffect(() => {
    if (isChosenGone) setFilters({ boardId: undefined })
  }, [isChosenGone])

  if (chips.length === 0) return null
  return (
    <div
      role="group"
      aria-label="Boards"
      className="-mx-card flex gap-1.5 overflow-x-auto px-card py-1 md:max-h-32 md:flex-wrap"
    >
      {chips.map((chip) => (
        <button
          key={chip.id ?? 'all'}
          ref={chip.id === chosenId ? bringIntoView : null}
          type="button"
          aria-pressed={chip.id === chosenId}
          className="flex h-8 max-w-44 shrink-0 scroll-mx-10 items-center gap-2 rounded-md border bg-card px-3 text-meta font-semibold hover:bg-raised focus-visible:outline-offset-1 aria-pressed:border-accent aria-pressed:bg-accent aria-pressed:text-onAccent"
          onClick={() => setFilters({ boardId: chip.id })}
        >
          {'color' in chip && (
            <ColorDot color={chip.id === chosenId ? 'currentColor' : chip.color} />
          )}
          <span className="users-text truncate">{chip.name}</span>
        </button>
      ))}
    </div>
  )
}

function bringIntoView(chip: HTMLElement | null): void {
  chip?.scrollIntoView({ block: 'nearest', inline: 'nearest' })
}
