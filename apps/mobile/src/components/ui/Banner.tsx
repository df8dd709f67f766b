import { joinClasses } from '@cuepin/theme'
import { cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const bannerClasses = cva('min-h-control flex-row items-center rounded-lg border pl-3', {
  variants: {
    tone: {
      accent: 'border-accent/30 bg-accent/10',
      warning: 'border-warning/30 bg-warning/10',
      danger: 'border-danger/30 bg-danger/10'
    }
  }
})

interface BannerProps {
  icon: IconName
  message: string
  tone?: 'accent' | 'warning' | 'danger'
  action?: ButtonProps
  className?: string
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  className
}: BannerProps): ReactNode {
  return (
    <View className={joinClasses(bannerClasses({ tone }), className)}>
      <Icon name={icon} size={18} tone={tone} />
      <Text aria-live="polite" className="flex-1 px-3 py-2.5">
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </View>
  )
}
