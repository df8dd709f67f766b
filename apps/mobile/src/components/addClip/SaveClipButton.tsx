import { DISCARD_CHANGES } from '@cuepin/features/editor'
import type { NewClipForm } from '@cuepin/features/imports'
import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Button, ConfirmDialog, goBack, haptics, showToast } from '@/components/ui'

/** Saves and leaves. Any other way out asks first, if something was typed. */
export function SaveClipButton({ form }: { form: NewClipForm }): ReactNode {
  const [isAsking, setIsAsking] = useState(false)
  const allowLeaving = usePreventRemove(form.hasChanges, () => setIsAsking(true))

  function leave(): void {
    setIsAsking(false)
    form.clear()
    allowLeaving()
    goBack()
  }

  function leaveSaved(): void {
    haptics.confirm()
    showToast('Clip saved')
    leave()
  }

  function save(): void {
    if (!form.save(leaveSaved)) haptics.refuse()
  }

  return (
    <>
      <Button label="Save" loading={form.isBusy} onPress={save} />
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_CHANGES}
        title="Discard this clip?"
        actions={[{ label: 'Discard', variant: 'danger', onPress: leave }]}

        onCancel={() => setIsAsking(false)}
      />
    </>
  )
}
