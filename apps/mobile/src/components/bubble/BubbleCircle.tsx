import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Logo } from '@/components/ui/Logo'
import { MARGIN } from './placement'

interface BubbleCircleProps {
  /** The side of the bubble's window. */
  side: number
  isPressed?: boolean
}

export function BubbleCircle({ side, isPressed }: BubbleCircleProps): ReactNode {
  const diameter = side - 2 * MARGIN
  return (
    <View
      className={joinClasses(
        'items-center justify-center rounded-full border-2 border-page',
        isPressed ? 'bg-ink' : 'bg-accent'
      )}
      style={{ width: diameter, height: diameter }}
    >
      <Logo size={side * 0.45} tone="onAccent" />
    </View>
  )
}
