import { countOf } from '@cuepin/core'
import { useLibraryQuery } from '@cuepin/features'
import { ChevronRight, MonitorPlay } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link } from 'react-router'
import { useWatchedVideoId } from '@/hooks/useWatchedVideoId'

/** Leads to the page of the video that plays beside the panel. */
export function WatchedVideo(): ReactNode {
  const videoId = useWatchedVideoId()
  const { data: clipCount } = useLibraryQuery(['clipCountOfVideo', videoId], async ({ clips }) =>
    videoId ? clips.count({ videoId }) : 0
  )
  if (!videoId) return null

  return (
    <Link
      to={`/videos/${videoId}`}
      className="flex h-10 shrink-0 items-center gap-2 border-b bg-card px-card hover:bg-raised"
    >
      <MonitorPlay size={17} className="text-accent" />
      <span className="font-semibold">In this video</span>
      <span className="flex-1 text-meta text-quiet">
        {clipCount !== undefined && countOf(clipCount, 'clip')}
      </span>
      <ChevronRight size={16} className="text-quiet" />
    </Link>
  )
}
