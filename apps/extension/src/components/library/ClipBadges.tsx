import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import { CircleAlert, CloudUpload, Link2, TextAlignStart, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { ColorDot } from '@/components/ui'

/** A clip's board, and whatever sets it apart. A synced clip is the usual case and has no badge. */
export function ClipBadges({ clip }: { clip: LibraryClip }): ReactNode {
  const { board, summary, video, syncState } = clip
  return (
    <span className="flex flex-wrap items-center gap-x-3 gap-y-1 text-badge font-semibold empty:hidden">
      {board && (
        <span className="flex max-w-40 items-center gap-1.5 rounded-sm bg-line/50 px-2 py-0.5">
          <ColorDot color={board.color} />
          <span className="users-text truncate">{board.name}</span>
        </span>
      )}
      {summary?.text && <Badge icon={TextAlignStart} label="Summary" tone="text-accentSoft" />}
      {!video.youtubeVideoId && <Badge icon={Link2} label="Link missing" tone="text-warning" />}
      {syncState === 'pending' && <Badge icon={CloudUpload} label="Pending" tone="text-quiet" />}
      {syncState === 'failed' && (
        <Badge icon={CircleAlert} label="Sync failed" tone="text-danger" />
      )}
    </span>
  )
}

function Badge({
  icon: Icon,
  label,
  tone
}: {
  icon: LucideIcon
  label: string
  tone: string
}): ReactNode {
  return (
    <span className={joinClasses('flex items-center gap-1', tone)}>
      <Icon size={12} />
      {label}
    </span>
  )
}
