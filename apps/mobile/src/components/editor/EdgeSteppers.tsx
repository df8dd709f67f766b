import type { RangeEdge } from '@cuepin/core'
import { RANGE_EDGES, STEP_SIZES_MS } from '@cuepin/features/editor'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Chip, Text } from '@/components/ui'

interface EdgeSteppersProps {
  disabled: boolean
  onStep: (edge: RangeEdge, byMs: number) => void
}

const inSeconds = (ms: number): string => `${ms / 1000} s`

/** A pair of steppers under each time field, and the choice of how far they step. */
export function EdgeSteppers({ disabled, onStep }: EdgeSteppersProps): ReactNode {
  const [stepMs, setStepMs] = useState(1000)
  const steps = [
    { byMs: -stepMs, sign: '−', direction: 'earlier' },
    { byMs: stepMs, sign: '+', direction: 'later' }
  ]

  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        {RANGE_EDGES.map(({ edge, label }) => (
          <View key={edge} className="flex-1 flex-row gap-1">
            {steps.map(({ byMs, sign, direction }) => (
              <Button
                key={direction}
                variant="secondary"
                className="flex-1"
                label={sign + inSeconds(stepMs)}
                accessibilityLabel={`${label} ${inSeconds(stepMs)} ${direction}`}
                disabled={disabled}
                onPress={() => onStep(edge, byMs)}
              />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Text tone="quiet" className="flex-1">
          Step size
        </Text>
        {STEP_SIZES_MS.map((ms) => (
          <Chip
            key={ms}
            label={inSeconds(ms)}
            accessibilityLabel={`Step by ${inSeconds(ms)}`}
            selected={ms === stepMs}
            onPress={() => setStepMs(ms)}
          />
        ))}
      </View>
    </View>
  )
}
