import { useAccount } from '@cuepin/features'
import { DELETE_ACCOUNT, useSignOut } from '@cuepin/features/settings'
import { useState, type ReactNode } from 'react'
import { ConfirmDialog, Row, Rows, Section, showError } from '@/components/ui'
import { useServices, useSessionState } from '@/services/services'

export function AccountSection(): ReactNode {
  const { session, capture } = useServices()
  const { user } = useAccount()
  const { serverUrl } = useSessionState()
  const { signOutOrAsk, status, question } = useSignOut(session)

  async function signOut(): Promise<void> {
    // Saved first, so that a moment on the bubble's card is not lost without the question.
    await capture.store.getState().bubble?.moments.save()
    await signOutOrAsk()
  }

  return (
    <Section title="Account">
      <Rows>
        <Row icon="user" title={user.email} detail={serverUrl} />
        <Row
          icon="log-out"
          title="Sign out"
          detail={status}
          onPress={() => void signOut().catch(showError)}
        />
      </Rows>
      <ConfirmDialog
        {...question}
        actions={[
          {
            label: question.confirmLabel,
            variant: 'danger',
            onPress: () => void session.signOut().catch(showError)
          }
        ]}
      />
    </Section>
  )
}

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
        title={DELETE_ACCOUNT.buttonLabel}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isOpen={isAsking}
        {...DELETE_ACCOUNT}
        actions={[
          { label: DELETE_ACCOUNT.confirmLabel, variant: 'danger', onPress: deleteAccount }
        ]}
        onCancel={() => setIsAsking(false)}
      />
    </Rows>
  )
}
