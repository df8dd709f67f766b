import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { Text } from './Text'

interface SectionProps {
  title: string
  /** A control or a few words at the end of the title's line. */
  trailing?: ReactNode
  children: ReactNode
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  )
}

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={joinClasses('gap-3 rounded-lg border border-line bg-card p-card', className)}
      {...props}
    />
  )
}
