import { joinClasses } from '@cuepin/theme'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface TopBarProps {
  title: string
  subtitle?: string
  /** The control before the title, which is usually a `BackButton`. */
  leading?: ReactNode
  /** The controls after the title. */
  children?: ReactNode
}

export function TopBar({ title, subtitle, leading, children }: TopBarProps): ReactNode {
  return (
    <View className="min-h-header flex-row items-center px-2">
      {leading}
      <View className={joinClasses('flex-1', leading ? 'px-1' : 'px-3')}>
        <Text role="heading" variant="header" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}

/** A screen that a link opened has nothing under it, and goes to the Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function BackButton(): ReactNode {
  return <IconButton icon="arrow-left" label="Back" onPress={goBack} />
}
