import { DELETE_ACCOUNT } from '@cuepin/features/settings'
import { Trash2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, ConfirmDialog, showError } from '@/components/ui'
import { useBackground } from '@/hooks/useBackground'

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
