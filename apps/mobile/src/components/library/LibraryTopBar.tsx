import { SORT_LABELS, useSyncStatus } from '@cuepin/features'
import type { ClipSort } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { ChoiceRow, IconButton, Rows, Sheet, TopBar } from '@/components/ui'

interface LibraryTopBarProps {
  sort: ClipSort
  onSort: (sort: ClipSort) => void
  onSelect: () => void
}

/** Mentions sync only while it brings clips in or is held up, so a routine run shows nothing. */
export function LibraryTopBar({ sort, onSort, onSelect }: LibraryTopBarProps): ReactNode {
  const { phase, receivedClips, failed, label } = useSyncStatus()
  const isReceiving = phase === 'syncing' && receivedClips > 0
  const isUpToDate = phase === 'idle' && failed === 0
  const isHeldUp = phase !== 'syncing' && !isUpToDate

  return (
    <TopBar title="Library" subtitle={isReceiving || isHeldUp ? label : undefined}>
      <SortButton sort={sort} onChange={onSort} />
      <IconButton icon="check-square" label="Select clips" onPress={onSelect} />
    </TopBar>
  )
}

const SORTS = [
  { value: 'newest', icon: 'clock', detail: 'The latest clip comes first' },
  { value: 'title', icon: 'type', detail: 'A to Z, then in order of play' }
] as const

interface SortButtonProps {
  sort: ClipSort
  onChange: (sort: ClipSort) => void
}

function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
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
