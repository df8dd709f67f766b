import { useLeftText } from '@cuepin/hooks/drafts'
import { Copy, Trash2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { Banner, BlankState, Button, Card, copyText, Screen } from '@/components/ui'
import { DiscardQuestion } from './DiscardQuestion'

/** Takes a deleted clip's place, and offers back what was typed for it. */
export function GoneClip({ clipId }: { clipId: string }): ReactNode {
  const navigate = useNavigate()
  const left = useLeftText(clipId)
  const [isAsking, setAsking] = useState(false)
  const close = (): void => void navigate('/')

  if (!left) {
    return (
      <BlankState icon={Trash2} title="This clip is gone" message="It has been deleted.">
        <Button onClick={close}>Back to the library</Button>
      </BlankState>
    )
  }

  return (
    <Screen title="Deleted clip" onBack={close}>
      <Banner>{left.message}</Banner>
      <Card className="users-text whitespace-pre-wrap">{left.text}</Card>
      <div className="flex flex-wrap gap-2 *:grow">
        <Button icon={Copy} onClick={() => copyText('Text', left.text)}>
          Copy text
        </Button>
        <Button variant="danger" onClick={() => setAsking(true)}>
          Discard text
        </Button>
      </div>
      {isAsking && (
        <DiscardQuestion
          discard={() => left.discard().then(close)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
