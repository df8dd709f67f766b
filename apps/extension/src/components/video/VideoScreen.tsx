import { LIST_LABELS } from '@cuepin/features'
import { useVideoPage, VIDEO_IS_GONE } from '@cuepin/features/videos'
import { Film, MonitorPlay } from 'lucide-react'
import { useEffect, useRef, type ReactNode } from 'react'
import { useNavigate, useParams } from 'react-router'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { BlankState, Button, ErrorState } from '@/components/ui'
import { useVideoTab, useWatchedVideoId } from '@/hooks/useVideoTab'
import { VideoPage } from './VideoPage'

export function VideoScreen(): ReactNode {
  const { videoId = '' } = useParams()
  const watchedId = useWatchedVideoId()
  return <OpenedVideo key={videoId} id={videoId} watchedId={watchedId} />
}

function OpenedVideo({ id, watchedId }: { id: string; watchedId: string | null }): ReactNode {
  const navigate = useNavigate()
  const page = useVideoPage(id)
  // A video that the library lacks can only have been opened by its YouTube id.
  const youtubeVideoId = page.data ? page.data.video.youtubeVideoId : id
  const tab = useVideoTab(youtubeVideoId)
  const factsFromTab = useStore(
    tab,
    useShallow(({ facts }) => facts)
  )
  useFollowWatchedVideo(youtubeVideoId, watchedId)

  if (page.data) return <VideoPage {...page.data} tab={tab} />
  if (page.isError) return <ErrorState error={page.error} onRetry={() => void page.refetch()} />
  if (page.isPending) return null
  if (factsFromTab) {
    const video = { ...factsFromTab, id, isLinkAutomatic: false }
    return <VideoPage video={video} clips={[]} tab={tab} />
  }

  const back = <Button onClick={() => void navigate('/')}>{LIST_LABELS.backToLibrary}</Button>
  return id === watchedId ? (
    <BlankState
      icon={MonitorPlay}
      title="Waiting for the video"
      message="It shows here once it plays."
    >
      {back}
    </BlankState>
  ) : (
    <BlankState icon={Film} {...VIDEO_IS_GONE}>
      {back}
    </BlankState>
  )
}

/** If this page shows the video in the front tab, it moves on with that tab to the next video. */
function useFollowWatchedVideo(shownId: string | null, watchedId: string | null): void {
  const navigate = useNavigate()
  const isFollowing = useRef(false)

  useEffect(() => {
    if (!watchedId) return
    // Autoplay must not take away a dialog that is being filled in.
    const isDialogOpen = document.querySelector('dialog[open]') !== null
    if (watchedId === shownId) {
      isFollowing.current = true
    } else if (isFollowing.current && !isDialogOpen) {
      void navigate(`/videos/${watchedId}`, { replace: true })
    }
  }, [shownId, watchedId, navigate])
}
