import { countOf } from '@cuepin/core'
import type { CountedBoard } from '@cuepin/library'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, Text } from '@/components/ui'

interface BoardRowProps {
  board: CountedBoard
  /** The controls at the row's end. */
  children: ReactNode
}

export function BoardRow({ board, children }: BoardRowProps): ReactNode {
  const { id, name, color, clipCount } = board
  return (
    <View className="mx-gutter mb-2.5 flex-row items-center overflow-hidden rounded-lg border border-line bg-card pr-1">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
        onPress={() => router.navigate(`/board/${id}`)}
      >
        <View className="h-control w-control items-center justify-center overflow-hidden rounded-md">
          <View className="absolute inset-0 opacity-15" style={{ backgroundColor: color }} />
          <Icon name="folder" size={22} color={color} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="lead" numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          <Text variant="meta" tone="quiet">
            {countOf(clipCount, 'clip')}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  )
}
