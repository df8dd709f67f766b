import { formatRange, videoTitle, type FullClip } from '@cuepin/core'
import type { ReactNode } from 'react'
import { MarkedText, Thumbnail } from '@/components/ui'

export function ClipHeadline({
  clip,
  search = ''
}: {
  clip: FullClip
  search?: string
}): ReactNode {
  const { video } = clip
  return (
    <span className="flex items-start gap-3">
      <Thumbnail video={video} lengthMs={clip.endMs - clip.startMs} />
      <span className="flex min-w-0 flex-col gap-0.5">
        <span className="users-text line-clamp-2 font-semibold leading-snug">
          <MarkedText text={videoTitle(video)} search={search} />
        </span>
        <span className="flex gap-2 text-meta">
          <span className="shrink-0 font-semibold tabular-nums text-accentSoft">
            {formatRange(clip)}
          </span>
          <span className="users-text line-clamp-1 text-quiet">
            <MarkedText text={video.channel} search={search} />
          </span>
        </span>
      </span>
    </span>
  )
}
