import { RANGE_EDGES, type RangeFields } from '@cuepin/features/editor'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TextField } from '@/components/ui'

/** A clip's start and end, side by side. */
export function TimeFields({ fields }: { fields: RangeFields }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {RANGE_EDGES.map(({ edge, label }) => (
        <TextField
          key={edge}
          label={label}
          className="flex-1"
          placeholder="mm:ss"
          // Android's number pad has no colon. This keyboard has one, and a row of digits.
          keyboardType="visible-password"
          autoComplete="off"
          autoCapitalize="none"
          disableFullscreenUI
          style={{ fontVariant: ['tabular-nums'] }}
          value={fields.texts[edge]}
          error={fields.problems[edge]}
          onChangeText={(text) => fields.type(edge, text)}
          onBlur={() => fields.finishTyping(edge)}
        />
      ))}
    </View>
  )
}
