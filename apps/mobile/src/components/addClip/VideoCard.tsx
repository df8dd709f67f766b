import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card, Text, Thumbnail } from '@/components/ui'

interface VideoCardProps {
  youtubeVideoId: string
  title?: string
  channel?: string
  /** Takes the place of a title that is not known. */
  placeholder: string
}

/** Shows which video a link leads to. */
export function VideoCard({
  youtubeVideoId,
  title = '',
  channel,
  placeholder
}: VideoCardProps): ReactNode {
  return (
    <Card aria-live="polite" className="flex-row items-center p-3">
      <Thumbnail video={{ youtubeVideoId, title }} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {title || placeholder}
        </Text>
        {channel ? (
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {channel}
          </Text>
        ) : null}
      </View>
    </Card>
  )
}
