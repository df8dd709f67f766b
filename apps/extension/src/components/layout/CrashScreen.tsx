import { errorDetails, logError } from '@cuepin/core'
import { ERROR_TITLES } from '@cuepin/features'
import { TriangleAlert } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useRouteError } from 'react-router'
import { browser } from 'wxt/browser'
import { BlankState, Button } from '@/components/ui'

/** It takes the place of the whole layout, and so has no toasts. */
export function CrashScreen(): ReactNode {
  const error = useRouteError()
  const [isCopied, setIsCopied] = useState(false)

  function copyDetails(): void {
    const { version } = browser.runtime.getManifest()
    const details = `Cuepin ${version} for the desktop\n${errorDetails(error)}`
    navigator.clipboard.writeText(details).then(() => setIsCopied(true), logError)
  }

  return (
    <main className="flex h-dvh">
      <BlankState
        icon={TriangleAlert}
        title={ERROR_TITLES.crashed}
        message="Your saved clips are safe in this browser."
      >
        <Button onClick={() => location.replace(location.pathname)}>Try again</Button>
        <Button variant="plain" onClick={copyDetails}>
          {isCopied ? 'Details copied' : 'Copy details'}
        </Button>
      </BlankState>
    </main>
  )
}
