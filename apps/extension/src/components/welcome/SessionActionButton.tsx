import { useSessionAction, type SessionAction } from '@cuepin/features/session'
import type { ReactNode } from 'react'
import { Button, ConfirmDialog, Problem } from '@/components/ui'

export function SessionActionButton({ action }: { action: SessionAction }): ReactNode {
  const { press, isBusy, problem, question } = useSessionAction(action)

  return (
    <>
      <Button
        variant={action.confirmation ? 'danger' : 'primary'}
        disabled={isBusy}
        isBusy={isBusy}
        onClick={press}
      >
        {action.label}
      </Button>
      <Problem>{problem}</Problem>
      {question && <ConfirmDialog {...question} />}
    </>
  )
}
