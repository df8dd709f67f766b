import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Button, ConfirmDialog, goBack, haptics, showToast } from '@/components/ui'
import type { NewClipForm } from './useNewClipForm'

/** Saves and leaves. Any other way out asks first, if something was typed. */
export function SaveClipButton({ form }: { form: NewClipForm }): ReactNode {
  const [phase, setPhase] = useState<'editing' | 'asking' | 'leaving'>('editing')
  const allowLeaving = usePreventRemove(form.hasChanges && phase !== 'leaving', () =>
    setPhase('asking')
  )

  function leave(): void {
    setPhase('leaving')
    allowLeaving()
    goBack()
  }

  function leaveSaved(): void {
    haptics.confirm()
    showToast('Clip saved')
    leave()
  }

  return (
    <>
      <Button label="Save" loading={form.isBusy} onPress={() => form.save(leaveSaved)} />
      <ConfirmDialog
        isOpen={phase === 'asking'}
        title="Discard this clip?"
        message="What you entered has not been saved."
        actions={[{ label: 'Discard', variant: 'danger', onPress: leave }]}
        cancelLabel="Keep editing"
        onCancel={() => setPhase('editing')}
      />
    </>
  )
}
