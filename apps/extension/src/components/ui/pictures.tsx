import { formatTime, thumbnailLink, type VideoFacts } from '@cuepin/core'
import { joinClasses, logoPath, titleTile } from '@cuepin/theme'
import { Film } from 'lucide-react'
import type { ReactNode } from 'react'

export function Wordmark({ className }: { className?: string }): ReactNode {
  return (
    <p className={joinClasses('flex h-header items-center gap-2 text-header font-bold', className)}>
      <Logo size={26} />
      Cuepin
    </p>
  )
}

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <svg viewBox="0 0 24 24" width={size} aria-hidden className="shrink-0 fill-accent">
      <path fillRule="evenodd" d={logoPath} />
    </svg>
  )
}

interface ThumbnailProps {
  video: Pick<VideoFacts, 'youtubeVideoId' | 'title'>
  lengthMs: number | null
  className?: string
}

/** The picture lies over a drawn tile, which shows when there is no link or no network. */
export function Thumbnail({ video, lengthMs, className }: ThumbnailProps): ReactNode {
  const { youtubeVideoId, title } = video
  const { initial, color, discPlace } = titleTile(title)

  return (
    <span
      aria-hidden
      className={joinClasses(
        'relative flex aspect-video w-24 shrink-0 items-center overflow-hidden rounded-md bg-page pl-4',
        className
      )}
      style={{ color }}
    >
      <span className="absolute inset-0 bg-current opacity-20" />
      <span className="absolute size-24 rounded-full bg-current opacity-15" style={discPlace} />
      <span className="text-empty font-bold">{initial ?? <Film size={24} />}</span>
      {youtubeVideoId && (
        <span
          className="absolute inset-0 bg-cover"
          style={{ backgroundImage: `url(${thumbnailLink(youtubeVideoId)})` }}
        />
      )}
      {lengthMs !== null && (
        <span className="absolute bottom-1 right-1 rounded-sm bg-page/85 px-1 text-badge font-semibold tabular-nums text-ink">
          {formatTime(lengthMs)}
        </span>
      )}
    </span>
  )
}

export function ColorDot({ color }: { color: string }): ReactNode {
  return <span className="size-2 shrink-0 rounded-full" style={{ backgroundColor: color }} />
}
