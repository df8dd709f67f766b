import { useOpenedClip } from '@cuepin/hooks/editor'
import { Trash2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNavigate, useParams } from 'react-router'
import { BlankState, Button, ErrorState } from '@/components/ui'
import { ClipEditor } from './ClipEditor'

export function ClipScreen(): ReactNode {
  const navigate = useNavigate()
  const { clipId = '' } = useParams()
  const { opened, error, retry } = useOpenedClip(clipId)

  if (opened) return <ClipEditor key={clipId} opened={opened} />
  if (error) return <ErrorState error={error} onRetry={retry} />
  if (opened === undefined) return null
  return (
    <BlankState icon={Trash2} title="This clip is gone" message="It has been deleted.">
      <Button onClick={() => void navigate('/')}>Back to the library</Button>
    </BlankState>
  )
}
