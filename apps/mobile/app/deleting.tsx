import type { ReactNode } from 'react'
import { BlankState, LoadingState, Page } from '@/components/ui'
import { useSessionState } from '@/hooks/useSessionState'
import { useServices } from '@/services/services'

/** The only screen while a deletion waits for the server, so that nothing more is edited. */
export default function DeletingScreen(): ReactNode {
  const { session } = useServices()
  const { notice } = useSessionState()

  return (
    <Page>
      {notice ? (
        <BlankState
          icon="cloud-off"
          title="Deletion is waiting"
          message={`${notice} Cuepin deletes your account as soon as it can, and allows no edits until then.`}
          action={{ label: 'Try now', variant: 'secondary', onPress: () => void session.resume() }}
        />
      ) : (
        <LoadingState message="Deleting your account and data" />
      )}
    </Page>
  )
}
