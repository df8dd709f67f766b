import { formatTime, type RangeEdge } from '@cuepin/core'
import { stepLabel, STEPS_SEC } from '@cuepin/features/capture'
import { colors, radii, spacing } from '@cuepin/theme'
import { memo, type ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { Touchable } from 'react-native-gesture-handler'
import { Text } from '@/components/ui/Text'

const STEPPER: ViewStyle = {
  width: spacing.control,
  minHeight: spacing.control,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.lg
}

/** Four steppers and a time share one line, which larger text than this would overflow. */
const MAX_TEXT_SCALE = 1.2

interface EdgeSteppersProps {
  edge: RangeEdge
  ms: number
  onStep: (edge: RangeEdge, seconds: number) => void
}

export function EdgeSteppers({ edge, ms, onStep }: EdgeSteppersProps): ReactNode {
  const stepper = (seconds: number): ReactNode => (
    <Stepper key={seconds} edge={edge} seconds={seconds} onStep={onStep} />
  )

  return (
    <View className="grow basis-56 flex-row items-center rounded-lg bg-raised">
      {STEPS_SEC.filter((seconds) => seconds < 0).map(stepper)}
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="badge" tone="quiet" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {edge === 'startMs' ? 'Start' : 'End'}
        </Text>
        <Text variant="label" tabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {formatTime(ms)}
        </Text>
      </View>
      {STEPS_SEC.filter((seconds) => seconds > 0).map(stepper)}
    </View>
  )
}

type StepperProps = Omit<EdgeSteppersProps, 'ms'> & { seconds: number }

const Stepper = memo(function Stepper({ edge, seconds, onStep }: StepperProps): ReactNode {
  return (
    <Touchable
      accessible
      role="button"
      accessibilityLabel={stepLabel(edge, seconds)}
      underlayColor={colors.accent}
      activeUnderlayOpacity={0.25}
      style={STEPPER}
      onPress={() => onStep(edge, seconds)}
    >
      <Text variant="label" tone="accentSoft" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {seconds < 0 ? `−${-seconds} s` : `+${seconds} s`}
      </Text>
    </Touchable>
  )
})
