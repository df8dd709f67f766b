import type { Board } from '@cuepin/core'
import { NO_BOARD } from '@cuepin/library'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Chip } from '@/components/ui'

interface BoardFilterProps {
  boards: Board[]
  /** A board's id, `NO_BOARD`, or undefined for all clips. */
  boardId: string | undefined
  onChange: (boardId: string | undefined) => void
}

export function BoardFilter({ boards, boardId, onChange }: BoardFilterProps): ReactNode {
  if (boards.length === 0) return <View className="h-3" />

  const choices: { id?: string; name: string; color?: string }[] = [
    { name: 'All' },
    ...boards,
    { id: NO_BOARD, name: 'No board' }
  ]
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter py-1"
      >
        {choices.map(({ id, name, color }) => (
          <Chip
            key={id ?? name}
            label={name}
            accessibilityLabel={`Show ${name}`}
            color={color}
            selected={id === boardId}
            onPress={() => onChange(id)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
