import { DELETED_CLIPS_STAY } from '@cuepin/features/deletions'
import type { ClipForm } from '@cuepin/features/editor'
import { useClipActions } from '@cuepin/features/selection'
import { useState, type ReactNode } from 'react'
import { ConfirmDialog, goBack, Row, Rows, showError, showToast, showUndo } from '@/components/ui'

/** Deletes with an Undo. It asks first only over unsaved changes, which Undo cannot bring back. */
export function DeleteClip({ form }: { form: ClipForm }): ReactNode {
  const { remove } = useClipActions({ showToast, showUndo })
  const [isAsking, setIsAsking] = useState(false)

  function deleteClip(): void {
    setIsAsking(false)
    form.discard()
    remove([form.clip.id]).then(goBack, showError)
  }

  return (
    <Rows isDestructive>
      <Row
        isDestructive
        icon="trash-2"
        title="Delete clip"
        onPress={form.hasChanges ? () => setIsAsking(true) : deleteClip}
      />
      <ConfirmDialog
        isOpen={isAsking}
        title="Delete this clip?"
        message={`Your unsaved changes are lost. ${DELETED_CLIPS_STAY}`}
        actions={[{ label: 'Delete', variant: 'danger', onPress: deleteClip }]}
        onCancel={() => setIsAsking(false)}
      />
    </Rows>
  )
}
