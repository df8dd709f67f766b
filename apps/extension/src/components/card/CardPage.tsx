import { AccountProvider } from '@cuepin/features'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { CaptureCard } from './CaptureCard'

export function CardPage(): ReactNode {
  const { account } = useSessionState()
  const { moment, notice, problem } = useStore(useBackground().moments.store)
  if (!account || !moment) return null

  return (
    <AccountProvider account={account}>
      <CaptureCard key={moment.id} moment={moment} message={problem ?? notice} />
    </AccountProvider>
  )
}
