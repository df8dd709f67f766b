import { joinClasses } from '@cuepin/theme'
import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'

const textClasses = cva('text-left', {
  variants: {
    variant: {
      welcome: 'text-welcome font-bold leading-10',
      empty: 'text-empty font-bold leading-9',
      header: 'text-header font-bold leading-7',
      sheet: 'text-sheet font-semibold leading-6',
      section: 'text-section font-semibold leading-6',
      lead: 'text-input leading-6',
      label: 'text-row font-semibold leading-5',
      body: 'text-row leading-5',
      meta: 'text-meta leading-4',
      badge: 'text-badge font-semibold leading-4'
    },
    tone: {
      ink: 'text-ink',
      quiet: 'text-quiet',
      accent: 'text-accent',
      accentSoft: 'text-accentSoft',
      onAccent: 'text-onAccent',
      danger: 'text-danger',
      success: 'text-success',
      warning: 'text-warning'
    }
  },
  defaultVariants: { variant: 'body', tone: 'ink' }
})

export type Tone = NonNullable<VariantProps<typeof textClasses>['tone']>

interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {
  /** Gives every digit one width, so that a changing time does not jitter. */
  tabular?: boolean
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] }

export function Text({ variant, tone, tabular, className, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={joinClasses(textClasses({ variant, tone }), className)}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  )
}
