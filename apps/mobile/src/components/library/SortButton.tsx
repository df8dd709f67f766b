import { SORT_LABELS } from '@cuepin/features'
import type { ClipSort } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { ChoiceRow, IconButton, Rows, Sheet } from '@/components/ui'

const SORTS = [
  { value: 'newest', icon: 'clock', detail: 'The latest clip comes first' },
  { value: 'title', icon: 'type', detail: 'A to Z, then in order of play' }
] as const

interface SortButtonProps {
  sort: ClipSort
  onChange: (sort: ClipSort) => void
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  function choose(chosen: ClipSort): void {
    setIsOpen(false)
    onChange(chosen)
  }

  return (
    <>
      <IconButton icon="sliders" label="Sort" onPress={() => setIsOpen(true)} />
      <Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Rows>
          {SORTS.map(({ value, ...row }) => (
            <ChoiceRow
              key={value}
              title={SORT_LABELS[value]}
              {...row}
              isChosen={value === sort}
              onPress={() => choose(value)}
            />
          ))}
        </Rows>
      </Sheet>
    </>
  )
}
