import { videoTitle } from '@cuepin/core'
import { BADGES, clipCountLabel, excerptOf, lastClippedLabel } from '@cuepin/features'
import type { ListedVideo } from '@cuepin/library'
import type { ReactNode } from 'react'
import { Link } from 'react-router'
import { MarkedText, Thumbnail } from '@/components/ui'
import { ExcerptLine, rowClasses } from './ClipRow'

interface VideoRowProps {
  listed: ListedVideo
  search: string
  isOpen: boolean
}

export function VideoRow({ listed, search, isOpen }: VideoRowProps): ReactNode {
  const { video } = listed
  const excerpt = excerptOf(listed.newestMatch, search)

  return (
    <Link
      to={`/videos/${video.id}`}
      data-row={video.id}
      aria-current={isOpen}
      className={rowClasses({ isChosen: isOpen })}
    >
      <span className="flex items-start gap-3">
        <Thumbnail video={video} lengthMs={video.durationMs} />
        <span className="flex min-w-0 flex-col gap-0.5">
          <span className="users-text line-clamp-2 font-semibold leading-snug">
            <MarkedText text={videoTitle(video)} search={search} />
          </span>
          <span className="users-text line-clamp-1 text-meta text-quiet">
            <MarkedText text={video.channel} search={search} />
          </span>
        </span>
      </span>
      {excerpt.prefix && <ExcerptLine {...excerpt} search={search} />}
      <span className="flex flex-wrap gap-x-3 text-meta">
        <span className="font-semibold text-accentSoft">{clipCountLabel(listed)}</span>
        <span className="text-quiet">{lastClippedLabel(listed)}</span>
        {!video.youtubeVideoId && (
          <span className="font-semibold text-warning">{BADGES.linkMissing.label}</span>
        )}
      </span>
    </Link>
  )
}
