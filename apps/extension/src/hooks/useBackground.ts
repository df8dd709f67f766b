import type { SessionState } from '@cuepin/session'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Background } from '@/services/background'

export const BackgroundContext = createContext<Background | null>(null)

export function useBackground(): Background {
  const background = use(BackgroundContext)
  if (!background) throw new Error('useBackground needs a BackgroundContext above it')
  return background
}

export function useSessionState(): SessionState {
  return useStore(useBackground().session.store)
}
