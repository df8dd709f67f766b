import { formatUploadDate, videoTitle, type ShownVideo } from '@cuepin/core'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { VideoDetailsSheet } from '@/components/links/VideoDetailsSheet'
import { IconButton, Text } from '@/components/ui'

export function VideoHeading({ video }: { video: ShownVideo }): ReactNode {
  const [isEditing, setIsEditing] = useState(false)

  return (
    <View className="-mr-3 flex-row items-start gap-1">
      <View className="min-h-control flex-1 justify-center gap-0.5">
        <Text role="heading" variant="section" numberOfLines={3}>
          {videoTitle(video)}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {video.channel ? <Text tone="quiet">{video.channel}</Text> : null}
          {video.uploadedOn && (
            <Text tone="quiet">{formatUploadDate(video.uploadedOn, 'd MMM y')}</Text>
          )}
        </View>
      </View>
      <IconButton
        icon="edit-2"
        label="Edit video details"
        tone="quiet"
        onPress={() => setIsEditing(true)}
      />
      <VideoDetailsSheet video={video} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  )
}
