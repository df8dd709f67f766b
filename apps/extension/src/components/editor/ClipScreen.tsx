import { useOpenedClip } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { useParams } from 'react-router'
import { GoneClip } from '@/components/drafts/GoneClip'
import { ErrorState } from '@/components/ui'
import { ClipEditor } from './ClipEditor'

export function ClipScreen(): ReactNode {
  const { clipId = '' } = useParams()
  const { opened, error, retry } = useOpenedClip(clipId)

  if (opened) return <ClipEditor key={clipId} opened={opened} />
  if (error) return <ErrorState error={error} onRetry={retry} />
  if (opened === undefined) return null
  return <GoneClip clipId={clipId} />
}
