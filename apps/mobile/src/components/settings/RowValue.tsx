import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Text, type Tone } from '@/components/ui'

/** The end of a row that shows a value and opens the place to change it. */
export function RowValue({ value, tone = 'quiet' }: { value: string; tone?: Tone }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text tone={tone} tabular>
        {value}
      </Text>
      <Icon name="chevron-right" size={18} />
    </View>
  )
}
