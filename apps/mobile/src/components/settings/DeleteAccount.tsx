import { DELETE_ACCOUNT } from '@cuepin/hooks/settings'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { ConfirmDialog, Icon, showError, Text } from '@/components/ui'
import { useServices } from '@/services/services'

export function DeleteAccount(): ReactNode {
  const { session } = useServices()
  const [isAsking, setAsking] = useState(false)

  function deleteAccount(): void {
    setAsking(false)
    session.deleteAccount().catch(showError)
  }

  return (
    <>
      <Pressable
        role="button"
        className="min-h-row flex-row items-center gap-3 rounded-lg border border-danger/30 bg-danger/10 px-card active:bg-danger/20"
        onPress={() => setAsking(true)}
      >
        <Icon name="trash-2" tone="danger" />
        <Text variant="label" tone="danger" className="flex-1">
          Delete account and data
        </Text>
      </Pressable>
      <ConfirmDialog
        isOpen={isAsking}
        {...DELETE_ACCOUNT}
        actions={[{ label: 'Delete everything', variant: 'danger', onPress: deleteAccount }]}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}
