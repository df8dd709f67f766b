import { useBoards } from '@cuepin/features'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { BoardSheet } from './BoardSheet'

interface BoardFieldProps {
  boardId: string | null
  onChange: (boardId: string | null) => void
}

/** A form's field that shows a clip's board and opens the sheet to change it. */
export function BoardField({ boardId, onChange }: BoardFieldProps): ReactNode {
  const board = useBoards().data?.find(({ id }) => id === boardId)
  const [isOpen, setIsOpen] = useState(false)
  const name = board?.name ?? 'No board'

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        Board
      </Text>
      <Pressable
        role="button"
        aria-label={`Board: ${name}`}
        className="min-h-control flex-row items-center gap-3 rounded-lg border border-line bg-card px-card active:bg-raised"
        onPress={() => setIsOpen(true)}
      >
        <Icon name={board ? 'folder' : 'inbox'} size={18} color={board?.color} />
        <Text variant="lead" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
      <BoardSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        boardId={board?.id ?? null}
        onPick={onChange}
      />
    </View>
  )
}
