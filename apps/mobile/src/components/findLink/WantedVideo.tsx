import { formatTime, videoTitle, type ShownVideo } from '@cuepin/core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'

/** What the bubble saw of a video, for the person to hold the matches against. */
export function WantedVideo({ video }: { video: ShownVideo }): ReactNode {
  return (
    <View className="gap-1 rounded-lg bg-raised p-3">
      <Text variant="label">{videoTitle(video)}</Text>
      <View className="flex-row gap-2">
        {video.durationMs !== null && (
          <Text variant="meta" tone="accentSoft" tabular className="font-semibold">
            {formatTime(video.durationMs)}
          </Text>
        )}
        <Text variant="meta" tone="quiet" numberOfLines={1} className="flex-1">
          {video.channel}
        </Text>
      </View>
    </View>
  )
}
