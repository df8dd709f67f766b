import { useAccount } from '@cuepin/hooks'
import { describeSignOutLoss } from '@cuepin/hooks/settings'
import { useState, type ReactNode } from 'react'
import { ConfirmDialog, Row, Rows, Section, showError } from '@/components/ui'
import { useSessionState } from '@/hooks/useSessionState'
import { useServices } from '@/services/services'

export function AccountSection(): ReactNode {
  const { session, capture } = useServices()
  const { user, library } = useAccount()
  const { serverUrl } = useSessionState()
  const [changesAtRisk, setChangesAtRisk] = useState(0)

  async function signOutOrAsk(): Promise<void> {
    // A draft that is open on the bubble's card would go with the library.
    await capture.store.getState().bubble?.drafts.save()
    const { pending, failed } = await library.sync.unsynced()
    if (pending + failed > 0) setChangesAtRisk(pending + failed)
    else await session.signOut()
  }

  return (
    <Section title="Account">
      <Rows>
        <Row icon="user" title={user.email} detail={serverUrl} />
        <Row icon="log-out" title="Sign out" onPress={() => void signOutOrAsk().catch(showError)} />
      </Rows>
      <ConfirmDialog
        isOpen={changesAtRisk > 0}
        title="Sign out before syncing?"
        message={describeSignOutLoss(changesAtRisk)}
        actions={[
          {
            label: 'Sign out anyway',
            variant: 'danger',
            onPress: () => void session.signOut().catch(showError)
          }
        ]}
        cancelLabel="Stay signed in"
        onCancel={() => setChangesAtRisk(0)}
      />
    </Section>
  )
}
