import { useOpenedClip } from '@cuepin/features/editor'
import type { ReactNode } from 'react'
import { useParams } from 'react-router'
import { GoneClip } from '@/components/drafts/GoneClip'
import { ErrorState } from '@/components/ui'
import { ClipEditor } from './ClipEditor'

export function ClipScreen(): ReactNode {
  const { clipId = '' } = useParams()
  const result = useOpenedClip(clipId)

  switch (result.status) {
    case 'loading':
      return null
    case 'missing':
      return <GoneClip clipId={clipId} />
    case 'failed':
      return <ErrorState error={result.error} onRetry={result.retry} />
    case 'open':
      return <ClipEditor key={clipId} opened={result.opened} />
  }
}
