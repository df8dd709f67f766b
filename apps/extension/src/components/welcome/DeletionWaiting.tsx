import { Trash2 } from 'lucide-react'
import { useEffect, type ReactNode } from 'react'
import { BlankState, Button, Problem } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { network } from '@/services/network'

export function DeletionWaiting(): ReactNode {
  const { session } = useBackground()
  const { notice } = useSessionState()
  useEffect(() => network.subscribe(() => void session.resume()), [session])

  return (
    <main className="flex h-dvh">
      <BlankState
        icon={Trash2}
        title="Deleting your account"
        message="This finishes as soon as the server can be reached. Until then nothing can be edited."
      >
        <Problem>{notice}</Problem>
        <Button isBusy={!notice} onClick={() => void session.resume()}>
          Try now
        </Button>
      </BlankState>
    </main>
  )
}
