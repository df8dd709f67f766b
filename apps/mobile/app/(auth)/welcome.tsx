import type { ReactNode } from 'react'
import { Welcome } from '@/components/welcome/Welcome'
import { useSessionState } from '@/hooks/useSessionState'

export default function WelcomeScreen(): ReactNode {
  return <Welcome notice={useSessionState().notice} />
}
