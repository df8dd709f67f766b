import { BADGE_LABELS, badgesOf, rowTagsOf, type Badge } from '@cuepin/hooks'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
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

const LOOKS: Record<Badge, { Icon: LucideIcon; tone: string }> = {
  summary: { Icon: TextAlignStart, tone: 'text-success' },
  linkMissing: { Icon: Link2, tone: 'text-warning' },
  pastEnd: { Icon: TriangleAlert, tone: 'text-warning' },
  pending: { Icon: CloudUpload, tone: 'text-quiet' },
  failed: { Icon: CircleAlert, tone: 'text-danger' }
}

interface ClipBadgesProps {
  clip: LibraryClip
  /** For a video's own page, which says it once. */
  hidesLinkMissing?: boolean
  /** Given this, the note's tags show as chips. The keyboard has the same ones above the list. */
  onTagClick?: (tag: string) => void
}

/** A clip's board, and whatever sets it apart. */
export function ClipBadges({ clip, hidesLinkMissing, onTagClick }: ClipBadgesProps): ReactNode {
  const { board } = clip
  const badges = badgesOf(clip).filter((badge) => badge !== 'linkMissing' || !hidesLinkMissing)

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
