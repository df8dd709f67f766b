import { useSessionAction, type SessionAction } from '@cuepin/features/session'
import type { ReactNode } from 'react'
import { Button, ConfirmDialog, FieldError } from '@/components/ui'

export function SessionActionButton({ action }: { action: SessionAction }): ReactNode {
  const { press, isBusy, problem, question } = useSessionAction(action)

  return (
    <>
      <Button
        label={action.label}
        variant={action.confirmation ? 'plainDanger' : 'primary'}
        loading={isBusy}
        onPress={press}
      />
      <FieldError message={problem} />
      {question && (
        <ConfirmDialog
          isOpen
          title={question.title}
          message={question.message}
          actions={[{ label: question.confirmLabel, variant: 'danger', onPress: question.confirm }]}
          onCancel={question.cancel}
        />
      )}
    </>
  )
}
