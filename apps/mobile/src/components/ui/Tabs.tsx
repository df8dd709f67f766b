import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from './Text'

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string }[]
  chosen: Value
  onChange: (value: Value) => void
  className?: string
}

/** Switches between the views of one screen. */
export function Tabs<Value extends string>({
  tabs,
  chosen,
  onChange,
  className
}: TabsProps<Value>): ReactNode {
  // Each target is a thumb's height, though the track that is drawn behind them is slimmer.
  return (
    <View role="tablist" className={joinClasses('flex-row', className)}>
      <View className="absolute inset-x-0 inset-y-1.5 rounded-md border border-line bg-card" />
      {tabs.map(({ value, label }) => (
        <Pressable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          className="min-h-control grow py-1.5 active:opacity-70"
          onPress={() => onChange(value)}
        >
          <View
            className={joinClasses(
              'grow items-center justify-center rounded-md border px-3',
              value === chosen ? 'border-accent bg-accent/15' : 'border-transparent'
            )}
          >
            <Text variant="label" tone={value === chosen ? 'accentSoft' : 'quiet'}>
              {label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}
