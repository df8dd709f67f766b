import { DELETE_ACCOUNT } from '@cuepin/features/settings'
import { useState, type ReactNode } from 'react'
import { ConfirmDialog, Row, Rows, showError } from '@/components/ui'
import { useServices } from '@/services/services'

export function DeleteAccount(): ReactNode {
  const { session } = useServices()
  const [isAsking, setIsAsking] = useState(false)

  function deleteAccount(): void {
    setIsAsking(false)
    session.deleteAccount().catch(showError)
  }

  return (
    <Rows isDestructive>
      <Row
        isDestructive
        icon="trash-2"
        title="Delete account and data"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isOpen={isAsking}
        {...DELETE_ACCOUNT}
        actions={[{ label: 'Delete everything', variant: 'danger', onPress: deleteAccount }]}
        onCancel={() => setIsAsking(false)}
      />
    </Rows>
  )
}
