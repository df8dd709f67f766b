import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card, Text, Thumbnail } from '@/components/ui'

interface VideoCardProps {
  youtubeVideoId: string
  title: string
  detail?: string
}

/** Shows which video a link leads to. */
export function VideoCard({ youtubeVideoId, title, detail }: VideoCardProps): ReactNode {
  return (
    <Card aria-live="polite" className="flex-row items-center p-3">
      <Thumbnail youtubeVideoId={youtubeVideoId} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Card>
  )
}
