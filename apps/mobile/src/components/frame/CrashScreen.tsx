import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { BlankState, Page } from '@/components/ui'
import { PaperTheme } from '@/theme/PaperTheme'

/** It takes the place of the root layout, and so brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <PaperTheme>
      <Page>
        <BlankState
          icon="alert-triangle"
          title="Something went wrong"
          message="Your saved clips are safe on this phone."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Page>
    </PaperTheme>
  )
}
