import { formatRange } from '@cuepin/core'
import { BADGE_LABELS, badgesOf, rowTagsOf, type Badge } from '@cuepin/hooks'
import type { LibraryClip } from '@cuepin/library'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { ColorDot, Icon, Text, type IconName, type Tone } from '@/components/ui'

const LOOKS: Record<Badge, { name: IconName; tone: Tone }> = {
  summary: { name: 'align-left', tone: 'success' },
  linkMissing: { name: 'link-2', tone: 'warning' },
  pastEnd: { name: 'alert-triangle', tone: 'warning' },
  pending: { name: 'upload-cloud', tone: 'quiet' },
  failed: { name: 'alert-circle', tone: 'danger' }
}

const TAG_HIT_SLOP = { top: 14, bottom: 14, left: 4, right: 4 }

export interface ClipBadgesProps {
  clip: LibraryClip
  /** For a board's own screen. */
  hidesBoard?: boolean
  /** For a video's own page, which says it once. */
  hidesLinkMissing?: boolean
  /** Given this, the note's tags show as chips. */
  onTagPress?: (tag: string) => void
}

/** A clip's range and board, and what sets it apart. */
export function ClipBadges({
  clip,
  hidesBoard,
  hidesLinkMissing,
  onTagPress
}: ClipBadgesProps): ReactNode {
  const { board } = clip
  const badges = badgesOf(clip).filter((badge) => badge !== 'linkMissing' || !hidesLinkMissing)

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <Text variant="meta" tone="accentSoft" tabular className="font-semibold leading-5">
        {formatRange(clip)}
      </Text>
      {board && !hidesBoard && (
        <View className="max-w-40 flex-row items-center gap-1.5 rounded-sm bg-raised px-2 py-0.5">
          <ColorDot color={board.color} />
          <Text variant="badge" numberOfLines={1} className="shrink">
            {board.name}
          </Text>
        </View>
      )}
      {onTagPress &&
        rowTagsOf(clip).map((tag) => (
          <Pressable
            key={tag}
            role="link"
            hitSlop={TAG_HIT_SLOP}
            className="min-w-10 max-w-40 items-center rounded-sm bg-accent/15 px-2 py-0.5 active:bg-accent/30"
            onPress={() => onTagPress(tag)}
          >
            <Text variant="badge" tone="accentSoft" numberOfLines={1}>
              #{tag}
            </Text>
          </Pressable>
        ))}
      {badges.map((badge) => (
        <View key={badge} className="flex-row items-center gap-1">
          <Icon size={12} {...LOOKS[badge]} />
          <Text variant="badge" tone={LOOKS[badge].tone}>
            {BADGE_LABELS[badge]}
          </Text>
        </View>
      ))}
    </View>
  )
}
