import { BADGE_LABELS, badgesOf, type Badge } from '@cuepin/hooks'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import { CircleAlert, CloudUpload, Link2, TextAlignStart, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { ColorDot } from '@/components/ui'

const LOOKS: Record<Badge, { Icon: LucideIcon; tone: string }> = {
  summary: { Icon: TextAlignStart, tone: 'text-success' },
  linkMissing: { Icon: Link2, tone: 'text-warning' },
  pending: { Icon: CloudUpload, tone: 'text-quiet' },
  failed: { Icon: CircleAlert, tone: 'text-danger' }
}

/** A clip's board, and whatever sets it apart. */
export function ClipBadges({ clip }: { clip: LibraryClip }): ReactNode {
  const { board } = clip
  return (
    <span className="flex flex-wrap items-center gap-x-3 gap-y-1 text-badge font-semibold empty:hidden">
      {board && (
        <span className="flex max-w-40 items-center gap-1.5 rounded-sm bg-line/50 px-2 py-0.5">
          <ColorDot color={board.color} />
          <span className="users-text truncate">{board.name}</span>
        </span>
      )}
      {badgesOf(clip).map((badge) => {
        const { Icon, tone } = LOOKS[badge]
        return (
          <span key={badge} className={joinClasses('flex items-center gap-1', tone)}>
            <Icon size={12} />
            {BADGE_LABELS[badge]}
          </span>
        )
      })}
    </span>
  )
}
