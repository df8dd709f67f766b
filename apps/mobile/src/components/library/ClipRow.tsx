import { videoTitle } from '@cuepin/core'
import { excerptOf, type Excerpt } from '@cuepin/features'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { MarkedText, Text, Thumbnail } from '@/components/ui'
import { ClipBadges, type ClipBadgesProps } from './ClipBadges'
import { Checkmark, type SelectableRowProps } from './selectableRow'

interface ClipRowProps extends SelectableRowProps, ClipBadgesProps {
  /** The search that found the clip, whose matching words then take the note's place. */
  search?: string
  /** Lies over the row's top right corner. */
  menuButton?: ReactNode
}

export function ClipRow({
  search = '',
  menuButton,
  isSelected,
  onPress,
  onLongPress,
  ...badges
}: ClipRowProps): ReactNode {
  const { clip } = badges
  const isSelecting = isSelected !== undefined
  const excerpt = excerptOf(clip, search)

  return (
    <View>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        className={joinClasses(
          'gap-2 rounded-lg border p-3 active:bg-raised',
          isSelected ? 'border-accent bg-accent/10' : 'border-line bg-card'
        )}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <View className="flex-row items-start gap-3">
          <Thumbnail video={clip.video} lengthMs={clip.endMs - clip.startMs} />
          {isSelecting && <Checkmark isOn={isSelected} className="absolute left-1 top-1" />}
          <View className={joinClasses('flex-1 gap-1', menuButton ? 'mr-5' : 'mr-0')}>
            <Text variant="label" numberOfLines={2}>
              <MarkedText text={videoTitle(clip.video)} search={search} />
            </Text>
            <Text variant="meta" tone="quiet" numberOfLines={1}>
              <MarkedText text={clip.video.channel} search={search} />
            </Text>
          </View>
        </View>
        {excerpt.text !== '' && <ExcerptText excerpt={excerpt} search={search} />}
        <ClipBadges {...badges} />
      </Pressable>
      {menuButton && <View className="absolute right-0 top-0">{menuButton}</View>}
    </View>
  )
}

// Text between these takes its own direction, so an Arabic note stays right to left after "Note: ".
const START_ISOLATE = '\u2068'
const END_ISOLATE = '\u2069'

export function ExcerptText({ excerpt, search }: { excerpt: Excerpt; search: string }): ReactNode {
  const words = <MarkedText text={excerpt.text} search={search} />
  if (!excerpt.prefix) {
    return (
      <Text tone="quiet" numberOfLines={1}>
        {words}
      </Text>
    )
  }
  return (
    <Text tone="quiet" numberOfLines={2}>
      {excerpt.prefix}
      {START_ISOLATE}
      {words}
      {END_ISOLATE}
    </Text>
  )
}
