import { radii } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { FAB } from 'react-native-paper'

/** The space that a list keeps at its end, so that its last row scrolls clear of the button. */
export const FLOATING_BUTTON_SPACE = 88

interface FloatingButtonProps {
  /** What a screen reader says. */
  label: string
  onPress: () => void
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <View className="absolute bottom-4 right-gutter">
      <FAB
        icon="plus"
        mode="flat"
        accessibilityLabel={label}
        onPress={onPress}
        style={{ borderRadius: radii.xl }}
      />
    </View>
  )
}
