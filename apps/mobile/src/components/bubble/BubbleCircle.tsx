import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MARGIN } from '@/capture/placement'
import { Logo } from '@/components/ui/Logo'

interface BubbleCircleProps {
  /** The width and height of the bubble's window. */
  size: number
  isPressed?: boolean
}

export function BubbleCircle({ size, isPressed }: BubbleCircleProps): ReactNode {
  const diameter = size - 2 * MARGIN
  return (
    <View
      className={joinClasses(
        'items-center justify-center rounded-full border-2 border-page',
        isPressed ? 'bg-ink' : 'bg-accent'
      )}
      style={{ width: diameter, height: diameter }}
    >
      <Logo size={size * 0.45} tone="onAccent" />
    </View>
  )
}
