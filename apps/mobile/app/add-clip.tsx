import { idSchema, parseVideoLink } from '@cuepin/core'
import { attempt } from 'es-toolkit'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AddClip } from '@/components/addClip/AddClip'
import { useNewClipDraft } from '@/components/addClip/useNewClipDraft'
import { BackButton, ErrorState, LoadingState, Page, TopBar } from '@/components/ui'

type Params = { sharedLink?: string; title?: string; boardId?: string }

export default function AddClipScreen(): ReactNode {
  const { sharedLink = '', title = '', boardId } = useLocalSearchParams<Params>()
  const [, shared] = attempt(() => parseVideoLink(sharedLink))
  const draft = useNewClipDraft(shared?.videoId)
  return (
    <Page>
      <TopBar title="Add clip" leading={<BackButton />} />
      {draft.isPending && <LoadingState />}
      {draft.isError && <ErrorState error={draft.error} onRetry={() => void draft.refetch()} />}
      {draft.isSuccess && (
        <AddClip
          draft={draft.data}
          shared={shared}
          title={title}
          boardId={idSchema.safeParse(boardId).data ?? null}
        />
      )}
    </Page>
  )
}
