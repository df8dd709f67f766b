import { CITATION_STYLES } from '@cuepin/core'
import type { StyleChoice } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Chip } from '@/components/ui'

export function StyleChips({ choice }: { choice: StyleChoice }): ReactNode {
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {CITATION_STYLES.map((style) => (
        <Chip
          key={style}
          label={style}
          selected={style === choice.style}
          onPress={() => choice.chooseStyle(style)}
        />
      ))}
    </View>
  )
}
