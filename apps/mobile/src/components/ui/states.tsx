import { describeError } from '@cuepin/core'
import { ERROR_TITLES } from '@cuepin/features'
import { colors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const CENTERED = 'grow items-center justify-center gap-3 px-gutter py-6'

interface BlankStateProps {
  icon: IconName
  title: string
  message: string
  action?: ButtonProps
  /** Shown under the action. */
  children?: ReactNode
}

/** What a screen shows when it has nothing to list. */
export function BlankState({ icon, title, message, action, children }: BlankStateProps): ReactNode {
  return (
    <View className={CENTERED}>
      <View className="mb-1 h-tile w-tile items-center justify-center rounded-xl border border-line bg-card">
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Text role="heading" variant="empty" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button className="mt-2 min-w-40" {...action} />}
      {children}
    </View>
  )
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  return (
    <View className={CENTERED}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      {message ? (
        <Text tone="quiet" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  )
}

interface ErrorStateProps {
  error: unknown
  onRetry: () => void
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <BlankState
      icon="alert-triangle"
      title={ERROR_TITLES.loadFailed}
      message={describeError(error)}
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  )
}
