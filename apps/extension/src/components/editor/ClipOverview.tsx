import { videoTitle, type FullClip } from '@cuepin/core'
import { EDIT_VIDEO_DETAILS } from '@cuepin/features/links'
import { videoFactsLine } from '@cuepin/features/videos'
import { ChevronRight, Pencil, Play } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Link } from 'react-router'
import { DetailsDialog } from '@/components/links/DetailsDialog'
import { Button, IconButton, Thumbnail } from '@/components/ui'
import { playClip } from '@/lib/playback'

/** Which video the clip is from, with the ways to play the clip and to reach the video's page. */
export function ClipOverview({
  clip,
  pageLabel
}: {
  clip: FullClip
  pageLabel: string
}): ReactNode {
  const { video } = clip
  const [isEditing, setEditing] = useState(false)

  return (
    <div className="flex flex-col gap-3">
      <div className="flex items-center gap-3 xl:gap-card">
        <Thumbnail
          video={video}
          lengthMs={clip.endMs - clip.startMs}
          className="self-start xl:w-48"
        />
        <div className="min-w-0 flex-1">
          <h2 className="users-text font-semibold leading-snug xl:text-sheet">
            {videoTitle(video)}
          </h2>
          <p className="text-meta text-quiet">{videoFactsLine(video)}</p>
        </div>
        <IconButton
          icon={Pencil}
          label={EDIT_VIDEO_DETAILS}
          className="-mx-2 self-start"
          onClick={() => setEditing(true)}
        />
      </div>
      <div className="flex gap-2">
        <Button
          icon={Play}
          className="flex-1"
          disabled={!video.youtubeVideoId}
          onClick={() => playClip(clip)}
        >
          Play clip
        </Button>
        <Link
          to={`/videos/${video.id}`}
          className="flex flex-1 items-center justify-center gap-0.5 whitespace-nowrap rounded-md pl-1 font-semibold text-accentSoft hover:bg-raised"
        >
          {pageLabel}
          <ChevronRight size={16} />
        </Link>
      </div>
      {isEditing && <DetailsDialog video={video} onClose={() => setEditing(false)} />}
    </div>
  )
}
