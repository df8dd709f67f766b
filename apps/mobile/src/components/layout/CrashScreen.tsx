import { errorDetails, logError } from '@cuepin/core'
import { ERROR_TITLES } from '@cuepin/features'
import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { BlankState, Button, Page } from '@/components/ui'
import { useServices } from '@/services/services'
import { PaperTheme } from '@/theme/PaperTheme'

/** It takes the place of the root layout, and so brings its own theme and has no toasts. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { build, clipboard } = useServices()
  const [isCopied, setIsCopied] = useState(false)
  useEffect(() => logError(error), [error])

  function copyDetails(): void {
    const details = `Cuepin ${build.version} for Android\n${errorDetails(error)}`
    clipboard.copy(details).then(() => setIsCopied(true), logError)
  }

  return (
    <PaperTheme>
      <Page>
        <BlankState
          icon="alert-triangle"
          title={ERROR_TITLES.crashed}
          message="Your saved clips are safe on this phone."
          action={{ label: 'Try again', onPress: () => void retry() }}
        >
          <Button
            label={isCopied ? 'Details copied' : 'Copy details'}
            variant="plain"
            onPress={copyDetails}
          />
        </BlankState>
      </Page>
    </PaperTheme>
  )
}
