import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ChipProps {
  label: string
  onPress: () => void
  selected?: boolean
  icon?: IconName
  /** A board's colour, shown as a dot. */
  color?: string
  accessibilityLabel?: string
}

export function Chip({ label, selected, icon, color, ...props }: ChipProps): ReactNode {
  const tone = selected ? 'onAccent' : 'ink'
  // The target is a thumb's height, though the chip that is drawn in it is slimmer.
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-selected={selected}
      className="min-h-control justify-center active:opacity-70"
      {...props}
    >
      <View
        className={joinClasses(
          'min-h-9 min-w-control flex-row items-center justify-center gap-2 rounded-md border px-3',
          selected ? 'border-accent bg-accent' : 'border-line bg-card'
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {color && <ColorDot color={color} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="max-w-48">
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

export function ColorDot({ color }: { color: string }): ReactNode {
  return (
    <View
      className="h-2.5 w-2.5 rounded-full border border-card"
      style={{ backgroundColor: color }}
    />
  )
}
