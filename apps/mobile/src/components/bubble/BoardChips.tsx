import type { Board } from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import { useState, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Chip } from '@/components/ui/Chip'

interface BoardChipsProps {
  boards: Board[]
  boardId: string | null
  onPick: (boardId: string | null) => void
}

export function BoardChips({ boards, boardId, onPick }: BoardChipsProps): ReactNode {
  // The remembered board comes first, where it is seen. A new choice stays under the finger.
  const [rememberedId] = useState(boardId)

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
      {sortBy(boards, [({ id }) => (id === rememberedId ? 0 : 1)]).map(({ id, name, color }) => (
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
}
