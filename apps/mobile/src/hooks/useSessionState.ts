import type { SessionState } from '@cuepin/session'
import { useStore } from 'zustand'
import { useServices } from '@/services/services'

export function useSessionState(): SessionState {
  return useStore(useServices().session.store)
}
