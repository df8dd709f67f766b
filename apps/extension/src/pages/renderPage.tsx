import { logError } from '@cuepin/core'
import { StrictMode, type ReactNode } from 'react'
import { createRoot } from 'react-dom/client'
import { BackgroundContext } from '@/hooks/useBackground'
import { connectToBackground } from '@/services/background'

export function renderPage(content: ReactNode): void {
  const container = document.body.appendChild(document.createElement('div'))
  // By default React logs an error's whole message, which can quote a note.
  createRoot(container, { onCaughtError: logError, onUncaughtError: logError }).render(
    <StrictMode>
      <BackgroundContext value={connectToBackground()}>{content}</BackgroundContext>
    </StrictMode>
  )
}
