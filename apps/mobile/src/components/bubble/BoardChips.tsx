import type { Board } from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import { memo, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Chip } from '@/components/ui/Chip'

interface BoardChipsProps {
  boards: Board[]
  /** The board to list before the others. */
  firstId: string | null
  boardId: string | null
  onPick: (boardId: string | null) => void
}

export const BoardChips = memo(function BoardChips({
  boards,
  firstId,
  boardId,
  onPick
}: BoardChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5"
    >
      <Chip
        label="No board"
        selected={!boards.some((board) => board.id === boardId)}
        onPress={() => onPick(null)}
      />
      {sortBy(boards, [({ id }) => (id === firstId ? 0 : 1)]).map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          selected={id === boardId}
          onPress={() => onPick(id)}
        />
      ))}
    </ScrollView>
  )
})
