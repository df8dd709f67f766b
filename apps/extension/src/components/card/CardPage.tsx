import { AccountProvider } from '@cuepin/hooks'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { CaptureCard } from './CaptureCard'

export function CardPage(): ReactNode {
  const { account } = useSessionState()
  const { draft, notice, problem } = useStore(useBackground().drafts.store)
  if (!account || !draft) return null

  return (
    <AccountProvider account={account}>
      <CaptureCard key={draft.id} draft={draft} message={problem ?? notice} />
    </AccountProvider>
  )
}
