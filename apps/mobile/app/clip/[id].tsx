import { useOpenedClip } from '@cuepin/hooks/editor'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ClipEditor } from '@/components/editor/ClipEditor'
import {
  BackButton,
  BlankState,
  ErrorState,
  goBack,
  LoadingState,
  Page,
  TopBar
} from '@/components/ui'

export default function ClipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { opened, error, retry } = useOpenedClip(id)
  if (opened) return <ClipEditor key={id} opened={opened} />

  return (
    <Page>
      <TopBar title="Clip" leading={<BackButton />} />
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && opened === undefined && <LoadingState />}
      {!error && opened === null && (
        <BlankState
          icon="film"
          title="This clip is gone"
          message="It was deleted, here or on another of your devices."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Page>
  )
}
