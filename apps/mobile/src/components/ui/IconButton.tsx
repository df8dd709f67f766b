import { colors, radii, spacing } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { IconButton as PaperIconButton } from 'react-native-paper'
import type { IconName } from './Icon'
import type { Tone } from './Text'

interface IconButtonProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress: () => void
  tone?: Tone
  disabled?: boolean
}

export function IconButton({ label, tone = 'ink', ...props }: IconButtonProps): ReactNode {
  return (
    <PaperIconButton
      {...props}
      accessibilityLabel={label}
      iconColor={colors[tone]}
      size={22}
      hitSlop={0}
      style={{ width: spacing.control, height: spacing.control, margin: 0, borderRadius: radii.lg }}
    />
  )
}
