import { citeClip, videoTitle, type FullClip } from '@cuepin/core'
import { Play, Quote } from 'lucide-react'
import type { ReactNode } from 'react'
import { ClipExports } from '@/components/exports/ClipExports'
import { playClip } from '@/components/library/playClip'
import { Button, copyText, Hint, Thumbnail } from '@/components/ui'

/** Which video the clip is from, and what can be done with it. */
export function ClipOverview({ clip }: { clip: FullClip }): ReactNode {
  const { video } = clip
  return (
    <div className="flex flex-col gap-3">
      <div className="flex items-center gap-3 xl:gap-card">
        <Thumbnail
          video={video}
          lengthMs={clip.endMs - clip.startMs}
          className="w-28 self-start xl:w-48"
        />
        <div className="min-w-0">
          <h2 className="users-text text-input font-semibold leading-snug xl:text-sheet">
            {videoTitle(video)}
          </h2>
          <Hint>{video.channel}</Hint>
        </div>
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
        <Button
          icon={Quote}
          className="flex-1"
          onClick={() => copyText('Citation', citeClip(clip))}
        >
          Copy citation
        </Button>
      </div>
      <ClipExports clip={clip} />
    </div>
  )
}
