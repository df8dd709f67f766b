import { useAccount } from '@cuepin/features'
import { DELETE_ACCOUNT, useSignOut } from '@cuepin/features/settings'
import { LogOut, Trash2, User } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, ConfirmDialog, Row, Section, showError } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'

export function AccountSection(): ReactNode {
  const { user } = useAccount()
  const { session, moments } = useBackground()
  const { serverUrl } = useSessionState()
  const { signOutOrAsk, status, question } = useSignOut(session)
  const { isOpen: isAsking, onCancel, ...wording } = question

  async function signOut(): Promise<void> {
    // A moment that is open on the capture card would go with the library.
    await moments.save()
    await signOutOrAsk()
  }

  return (
    <Section title="Account">
      <Card>
        <Row icon={User} title={user.email} detail={serverUrl} />
        <Button
          icon={LogOut}
          isBusy={status !== null}
          onClick={() => void signOut().catch(showError)}
        >
          {status ?? 'Sign out'}
        </Button>
      </Card>
      {isAsking && (
        <ConfirmDialog
          {...wording}
          confirm={() => void session.signOut().catch(showError)}
          cancel={onCancel}
        />
      )}
    </Section>
  )
}

export function DeleteAccount(): ReactNode {
  const { session } = useBackground()
  const [isAsking, setAsking] = useState(false)

  return (
    <>
      <Button variant="danger" icon={Trash2} className="h-control" onClick={() => setAsking(true)}>
        {DELETE_ACCOUNT.buttonLabel}
      </Button>
      {isAsking && (
        <ConfirmDialog
          {...DELETE_ACCOUNT}
          confirm={() => void session.deleteAccount().catch(showError)}
          cancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
