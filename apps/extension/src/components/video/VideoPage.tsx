import { videoTitle, type FullClip } from '@cuepin/core'
import {
  clipsOfVideo,
  useAddToVideo,
  videoFactsLine,
  videoTabs,
  type VideoView,
  type VideoWithClips
} from '@cuepin/features/videos'
import { Play, Plus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { useStore } from 'zustand'
import { useLinkForm } from '@/components/links/LinkForm'
import { MissingLink } from '@/components/links/MissingLink'
import { Button, showError, showUndo, Tabs, Thumbnail, TitleBar } from '@/components/ui'
import type { VideoTab } from '@/hooks/useVideoTab'
import { usePlayAll } from '@/lib/playback'
import { Timeline } from './Timeline'
import { TranscriptTab } from './TranscriptTab'
import { VideoClips } from './VideoClips'
import { VideoMenu } from './VideoMenu'

interface VideoPageProps extends VideoWithClips {
  tab: VideoTab
}

export function VideoPage(page: VideoPageProps): ReactNode {
  const { video, clips, tab } = page
  const navigate = useNavigate()
  const [view, setView] = useState<VideoView>('clips')
  const tabs = <Tabs tabs={videoTabs(clips.length)} chosen={view} onChange={setView} />

  return (
    <section
      aria-label="Video"
      className="mx-auto flex size-full max-w-2xl flex-col overflow-y-auto"
    >
      <TitleBar
        title="Video"
        onBack={() => void navigate('/')}
        actions={<VideoMenu video={video} clips={clips} />}
      />
      <div className="flex flex-col gap-2 px-card pb-3">
        <div className="flex items-center gap-3">
          <Thumbnail video={video} lengthMs={null} className="self-start xl:w-40" />
          <div className="min-w-0">
            <h2 className="users-text line-clamp-3 font-semibold leading-snug xl:text-sheet">
              {videoTitle(video)}
            </h2>
            <p className="text-meta text-quiet">{videoFactsLine(video)}</p>
          </div>
        </div>
        {video.youtubeVideoId && <Timeline video={video} clips={clips} position={tab} />}
        {video.youtubeVideoId && <Actions {...page} />}
        {!video.youtubeVideoId && clips[0] && <AddLink clip={clips[0]} />}
      </div>
      <div className="flex min-h-64 flex-1 basis-0 flex-col">
        {view === 'clips' ? (
          <VideoClips tabs={tabs} video={video} clips={clips} position={tab} />
        ) : (
          <TranscriptTab tabs={tabs} video={video} clips={clips} position={tab} />
        )}
      </div>
    </section>
  )
}

function Actions({ video, clips, tab }: VideoPageProps): ReactNode {
  const playAll = usePlayAll()
  const { clipAt } = useAddToVideo(video, showUndo)
  const positionMs = useStore(tab, (state) => state.positionMs)

  function clipHere(): void {
    if (positionMs !== null) clipAt(positionMs).catch(showError)
  }

  return (
    <div className="grid grid-cols-2 gap-2">
      <Button
        variant="primary"
        icon={Plus}
        title={positionMs === null ? 'Play this video in YouTube first' : undefined}
        disabled={positionMs === null}
        onClick={clipHere}
      >
        Clip here
      </Button>
      <Button
        icon={Play}
        disabled={clips.length === 0}
        onClick={() => playAll(clipsOfVideo(video.id))}
      >
        Play all
      </Button>
    </div>
  )
}

/** A link given to any of the video's clips serves them all. */
function AddLink({ clip }: { clip: FullClip }): ReactNode {
  return <MissingLink link={useLinkForm(clip.id)} video={clip.video} />
}
