import { BADGES, badgesOf, rowTagsOf, type Badge, type BadgeOptions } from '@cuepin/features'
import type { LibraryClip } from '@cuepin/library'
import { colors } from '@cuepin/theme'
import {
  CircleAlert,
  CloudUpload,
  Link2,
  TextAlignStart,
  TriangleAlert,
  type LucideIcon
} from 'lucide-react'
import type { ReactNode } from 'react'
import { ColorDot } from '@/components/ui'

const ICONS: Record<Badge, LucideIcon> = {
  summary: TextAlignStart,
  linkMissing: Link2,
  pastEnd: TriangleAlert,
  pending: CloudUpload,
  failed: CircleAlert
}

interface ClipBadgesProps extends BadgeOptions {
  clip: LibraryClip
  /** Given this, the note's tags show as chips. The keyboard has the same ones above the list. */
  onTagClick?: (tag: string) => void
}

/** A clip's board, and whatever sets it apart. */
export function ClipBadges({ clip, hidesLinkMissing, onTagClick }: ClipBadgesProps): ReactNode {
  const { board } = clip
  const badges = badgesOf(clip, { hidesLinkMissing })

  return (
    <span className="flex flex-wrap items-center gap-x-3 gap-y-1 text-badge font-semibold empty:hidden">
      {board && (
        <span className="flex max-w-40 items-center gap-1.5 rounded-sm bg-line/50 px-2 py-0.5">
          <ColorDot color={board.color} />
          <span className="users-text truncate">{board.name}</span>
        </span>
      )}
      {onTagClick &&
        rowTagsOf(clip).map((tag) => (
          <span
            key={tag}
            className="users-text max-w-40 truncate rounded-sm bg-accent/15 px-2 py-0.5 text-accentSoft hover:bg-accent/30"
            onClick={(event) => {
              // The row around it is a link.
              event.preventDefault()
              onTagClick(tag)
            }}
          >
            #{tag}
          </span>
        ))}
      {badges.map((badge) => {
        const { label, tone } = BADGES[badge]
        const Icon = ICONS[badge]
        return (
          <span key={badge} className="flex items-center gap-1" style={{ color: colors[tone] }}>
            <Icon size={12} />
            {label}
          </span>
        )
      })}
    </span>
  )
}
