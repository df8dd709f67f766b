import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View, type AccessibilityProps } from 'react-native'
import { Switch } from 'react-native-paper'
import { haptics } from '@/lib/haptics'
import { Icon, type IconName } from './Icon'
import { Text, type Tone } from './Text'

interface RowProps extends AccessibilityProps {
  title: string
  detail?: string | null
  icon?: IconName
  /** Takes the icon's place. */
  leading?: ReactNode
  trailing?: ReactNode
  isDestructive?: boolean
  onPress?: () => void
}

const ROW = 'min-h-row flex-row items-center gap-3 border-t border-line px-card py-1.5'

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...props
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View className="flex-1 gap-0.5 py-1.5">
        <Text variant="label" tone={isDestructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  )

  return onPress ? (
    <Pressable role="button" className={`${ROW} active:bg-raised`} onPress={onPress} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW} {...props}>
      {content}
    </View>
  )
}

/** One of several rows, of which the chosen one is ticked. */
export function ChoiceRow({ isChosen, ...props }: RowProps & { isChosen: boolean }): ReactNode {
  const tick = isChosen && <Icon name="check" tone="accent" />
  return <Row role="radio" aria-checked={isChosen} trailing={tick} {...props} />
}

interface RowsProps {
  isDestructive?: boolean
  children: ReactNode
}

/** A card of rows. Each row draws the line above it, and the card's edge hides the first. */
export function Rows({ isDestructive, children }: RowsProps): ReactNode {
  const tint = isDestructive ? 'border-danger/30 bg-danger/10' : 'border-line bg-card'
  return (
    <View className={joinClasses('overflow-hidden rounded-lg border', tint)}>
      <View className="-mt-px">{children}</View>
    </View>
  )
}

interface SwitchRowProps {
  icon: IconName
  title: string
  detail: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  function toggle(): void {
    haptics.tick()
    onChange(!isOn)
  }

  const indicator = (
    <View aria-hidden className="pointer-events-none">
      <Switch value={isOn} />
    </View>
  )
  return <Row role="switch" aria-checked={isOn} trailing={indicator} onPress={toggle} {...row} />
}

/** The end of a row that shows a value and opens the place to change it. */
export function RowValue({ value, tone = 'quiet' }: { value: string; tone?: Tone }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text tone={tone} tabular>
        {value}
      </Text>
      <Icon name="chevron-right" size={18} />
    </View>
  )
}
