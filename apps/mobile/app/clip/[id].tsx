import { useOpenedClip } from '@cuepin/features/editor'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { GoneClip } from '@/components/drafts/GoneClip'
import { ClipEditor } from '@/components/editor/ClipEditor'
import { BackButton, ErrorState, LoadingState, Page, TopBar } from '@/components/ui'

export default function ClipScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const result = useOpenedClip(id)
  if (result.status === 'open') return <ClipEditor key={id} opened={result.opened} />

  return (
    <Page>
      <TopBar title="Clip" leading={<BackButton />} />
      {result.status === 'failed' && <ErrorState error={result.error} onRetry={result.retry} />}
      {result.status === 'loading' && <LoadingState />}
      {result.status === 'missing' && <GoneClip clipId={id} />}
    </Page>
  )
}
