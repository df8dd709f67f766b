import { colors, radii, spacing } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'
import type { IconName } from './Icon'

const VARIANTS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'outlined', buttonColor: colors.raised, textColor: colors.ink },
  plain: { mode: 'text' },
  danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onAccent },
  plainDanger: { mode: 'text', textColor: colors.danger }
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  disabled?: boolean
  /** Shows a spinner, and takes no second press. */
  loading?: boolean
  accessibilityLabel?: string
  /** For its place in a layout, such as `flex-1`. */
  className?: string
}

export function Button({
  label,
  variant = 'primary',
  className,
  ...props
}: ButtonProps): ReactNode {
  return (
    <View className={className}>
      <PaperButton
        accessibilityLabel={label}
        {...VARIANTS[variant]}
        {...props}
        compact
        disabled={props.disabled || props.loading}
        style={{ borderRadius: radii.lg }}
        contentStyle={{ minHeight: spacing.control, paddingHorizontal: 8 }}
      >
        {label}
      </PaperButton>
    </View>
  )
}
