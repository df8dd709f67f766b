import { videoTitle, type ShownVideo } from '@cuepin/core'
import { EDIT_VIDEO_DETAILS } from '@cuepin/features/links'
import { videoFactsLine } from '@cuepin/features/videos'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { VideoDetailsSheet } from '@/components/links/VideoDetailsSheet'
import { Icon, IconButton, Text } from '@/components/ui'

/** Names the clip's video, and leads to its page. */
export function VideoHeading({
  video,
  pageLabel
}: {
  video: ShownVideo
  pageLabel: string
}): ReactNode {
  const [isEditing, setIsEditing] = useState(false)

  return (
    <View className="-mb-1 -mr-3 flex-row items-start gap-1">
      <Pressable
        role="link"
        className="flex-1 gap-0.5 active:opacity-70"
        // If the editor was opened from that page, this goes back to it and starts no second player.
        onPress={() => router.dismissTo(`/video/${video.id}`)}
      >
        <Text role="heading" variant="section" numberOfLines={2}>
          {videoTitle(video)}
        </Text>
        <Text variant="meta" tone="quiet" numberOfLines={1}>
          {videoFactsLine(video)}
        </Text>
        <View className="flex-row items-center gap-0.5">
          <Text variant="label" tone="accentSoft">
            {pageLabel}
          </Text>
          <Icon name="chevron-right" size={16} tone="accentSoft" />
        </View>
      </Pressable>
      <IconButton
        icon="edit-2"
        label={EDIT_VIDEO_DETAILS}
        tone="quiet"
        onPress={() => setIsEditing(true)}
      />
      <VideoDetailsSheet video={video} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  )
}
