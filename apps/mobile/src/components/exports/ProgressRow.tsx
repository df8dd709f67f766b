import type { Progress } from '@cuepin/hooks/exports'
import { colors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Row, Text } from '@/components/ui'

/** Android draws the spinner, so it keeps turning while JavaScript is busy. */
export function ProgressRow({ label, done }: Progress): ReactNode {
  const percent = Math.round((done ?? 0) * 100)
  const isMeasured = done !== undefined
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={isMeasured ? `${percent}%` : undefined}
    >
      <Row
        title={label}
        leading={<ActivityIndicator color={colors.accent} />}
        trailing={
          isMeasured && (
            <Text tabular tone="quiet">
              {percent}%
            </Text>
          )
        }
      />
      <View className="absolute bottom-0 h-0.5 bg-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}
