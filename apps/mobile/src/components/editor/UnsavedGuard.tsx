import { DISCARD_INVALID_CHANGES, SAVE_CHANGES } from '@cuepin/features/editor'
import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ConfirmDialog, type ButtonProps } from '@/components/ui'

interface UnsavedGuardProps {
  hasChanges: boolean
  canSave: boolean
  save: (onSaved: () => void) => void
  discard: () => void
}

/** Asks before a screen with unsaved changes is left, whichever way the person leaves it. */
export function UnsavedGuard({ hasChanges, canSave, save, discard }: UnsavedGuardProps): ReactNode {
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null)
  usePreventRemove(hasChanges, setBlocked)
  if (!blocked) return null

  const saveAndLeave: ButtonProps = {
    label: 'Save',
    onPress: () => {
      setBlocked(null)
      save(blocked.repeat)
    }
  }
  const discardAndLeave: ButtonProps = {
    label: 'Discard',
    variant: 'plainDanger',
    onPress: () => {
      setBlocked(null)
      discard()
      blocked.repeat()
    }
  }

  return (
    <ConfirmDialog
      isOpen
      {...(canSave ? SAVE_CHANGES : DISCARD_INVALID_CHANGES)}
      actions={canSave ? [saveAndLeave, discardAndLeave] : [discardAndLeave]}
      onCancel={() => setBlocked(null)}
    />
  )
}
