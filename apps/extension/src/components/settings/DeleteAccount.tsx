import { DELETE_ACCOUNT } from '@cuepin/features/settings'
import { Trash2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Question, showError } from '@/components/ui'
import { useBackground } from '@/hooks/useBackground'

export function DeleteAccount(): ReactNode {
  const { session } = useBackground()
  const [isAsking, setAsking] = useState(false)

  return (
    <>
      <Button variant="danger" icon={Trash2} className="h-control" onClick={() => setAsking(true)}>
        Delete account and data
      </Button>
      {isAsking && (
        <Question {...DELETE_ACCOUNT} onClose={() => setAsking(false)}>
          <Button variant="danger" onClick={() => void session.deleteAccount().catch(showError)}>
            Delete everything
          </Button>
        </Question>
      )}
    </>
  )
}
