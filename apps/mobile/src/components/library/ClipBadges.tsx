import { formatRange } from '@cuepin/core'
import { BADGES, badgesOf, rowTagsOf, type Badge, type BadgeOptions } from '@cuepin/features'
import type { LibraryClip } from '@cuepin/library'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { ColorDot, Icon, Text, type IconName } from '@/components/ui'

const ICONS: Record<Badge, IconName> = {
  summary: 'align-left',
  linkMissing: 'link-2',
  pastEnd: 'alert-triangle',
  pending: 'upload-cloud',
  failed: 'alert-circle'
}

const TAG_HIT_SLOP = { top: 14, bottom: 14, left: 4, right: 4 }

export interface ClipBadgesProps extends BadgeOptions {
  clip: LibraryClip
  /** For a board's own screen. */
  hidesBoard?: boolean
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
  const badges = badgesOf(clip, { hidesLinkMissing })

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
          <Icon name={ICONS[badge]} size={12} tone={BADGES[badge].tone} />
          <Text variant="badge" tone={BADGES[badge].tone}>
            {BADGES[badge].label}
          </Text>
        </View>
      ))}
    </View>
  )
}
