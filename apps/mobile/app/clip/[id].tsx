import { useOpenedClip } from '@cuepin/hooks/editor'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { GoneClip } from '@/components/drafts/GoneClip'
import { ClipEditor } from '@/components/editor/ClipEditor'
import { BackButton, ErrorState, LoadingState, Page, TopBar } from '@/components/ui'

export default function ClipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { opened, error, retry } = useOpenedClip(id)
  if (opened) return <ClipEditor key={id} opened={opened} />

  return (
    <Page>
      <TopBar title="Clip" leading={<BackButton />} />
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && opened === undefined && <LoadingState />}
      {!error && opened === null && <GoneClip clipId={id} />}
    </Page>
  )
}
