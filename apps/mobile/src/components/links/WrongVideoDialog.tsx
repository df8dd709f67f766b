import type { VideoFacts } from '@cuepin/core'
import { WRONG_VIDEO_QUESTION, type WrongVideoQuestion } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ConfirmDialog, Text, Thumbnail } from '@/components/ui'

export function WrongVideoDialog({ seen, linked, confirm, cancel }: WrongVideoQuestion): ReactNode {
  const { title, message, seenLabel, linkedLabel, confirmLabel } = WRONG_VIDEO_QUESTION
  return (
    <ConfirmDialog
      isOpen
      title={title}
      message={message}
      actions={[{ label: confirmLabel, variant: 'secondary', onPress: confirm }]}
      onCancel={cancel}
    >
      <View className="mt-2 flex-row gap-4">
        <VideoColumn label={seenLabel} video={seen} />
        <VideoColumn label={linkedLabel} video={linked} />
      </View>
    </ConfirmDialog>
  )
}

function VideoColumn({ label, video }: { label: string; video: VideoFacts }): ReactNode {
  return (
    <View accessible className="flex-1 gap-1.5">
      <Text variant="meta" tone="quiet" className="font-semibold">
        {label}
      </Text>
      <Thumbnail video={video} lengthMs={video.durationMs} className="w-full" />
      <Text variant="label" numberOfLines={4}>
        {video.title}
      </Text>
      <Text variant="meta" tone="quiet" numberOfLines={2}>
        {video.channel}
      </Text>
    </View>
  )
}
