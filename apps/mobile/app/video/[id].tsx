import { useVideoPage, VIDEO_IS_GONE } from '@cuepin/features/videos'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { BackButton, BlankState, ErrorState, LoadingState, Page, TopBar } from '@/components/ui'
import { VideoPage } from '@/components/video/VideoPage'

export default function VideoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <OpenedVideo key={id} id={id} />
}

function OpenedVideo({ id }: { id: string }): ReactNode {
  const page = useVideoPage(id)
  if (page.data) return <VideoPage {...page.data} />

  return (
    <Page>
      <TopBar title="Video" leading={<BackButton />} />
      {page.isPending && <LoadingState />}
      {page.isError && <ErrorState error={page.error} onRetry={() => void page.refetch()} />}
      {page.isSuccess && <BlankState icon="film" {...VIDEO_IS_GONE} />}
    </Page>
  )
}
