import { formatRange } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ColorDot, Icon, Text, type IconName, type Tone } from '@/components/ui'

interface Badge {
  label: string
  icon: IconName
  tone: Tone
}

/** A clip's range and board, and what sets it apart. Being synced is usual, and has no badge. */
export function ClipBadges({ clip }: { clip: LibraryClip }): ReactNode {
  const { board, summary, video, syncState } = clip
  const badges = compact<Badge | false>([
    Boolean(summary?.text) && { label: 'Summary', icon: 'align-left', tone: 'success' },
    !video.youtubeVideoId && { label: 'Link missing', icon: 'link-2', tone: 'warning' },
    syncState === 'pending' && { label: 'Pending', icon: 'upload-cloud', tone: 'quiet' },
    syncState === 'failed' && { label: 'Sync failed', icon: 'alert-circle', tone: 'danger' }
  ])

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <Text variant="meta" tone="accentSoft" tabular className="font-semibold leading-5">
        {formatRange(clip)}
      </Text>
      {board && (
        <View className="max-w-40 flex-row items-center gap-1.5 rounded-sm bg-raised px-2 py-0.5">
          <ColorDot color={board.color} />
          <Text variant="badge" numberOfLines={1} className="shrink">
            {board.name}
          </Text>
        </View>
      )}
      {badges.map(({ label, icon, tone }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name={icon} size={12} tone={tone} />
          <Text variant="badge" tone={tone}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}
