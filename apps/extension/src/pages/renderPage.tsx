import { StrictMode, type ReactNode } from 'react'
import { createRoot } from 'react-dom/client'
import { BackgroundContext } from '@/hooks/useBackground'
import { connectToBackground } from '@/services/background'

export function renderPage(content: ReactNode): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <BackgroundContext value={connectToBackground()}>{content}</BackgroundContext>
    </StrictMode>
  )
}
