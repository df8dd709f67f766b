import { videoTitle } from '@cuepin/core'
import { BADGES, clipCountLabel, excerptOf, lastClippedLabel } from '@cuepin/features'
import type { ListedVideo } from '@cuepin/library'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { MarkedText, Text, Thumbnail } from '@/components/ui'
import { ExcerptText } from './ClipRow'

interface VideoRowProps {
  listed: ListedVideo
  search?: string
}

export function VideoRow({ listed, search = '' }: VideoRowProps): ReactNode {
  const { video } = listed
  const excerpt = excerptOf(listed.newestMatch, search)

  return (
    <Pressable
      role="button"
      className="gap-2 rounded-lg border border-line bg-card p-3 active:bg-raised"
      onPress={() => router.navigate(`/video/${video.id}`)}
    >
      <View className="flex-row items-start gap-3">
        <Thumbnail video={video} lengthMs={video.durationMs} />
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={2}>
            <MarkedText text={videoTitle(video)} search={search} />
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            <MarkedText text={video.channel} search={search} />
          </Text>
        </View>
      </View>
      {excerpt.prefix !== '' && <ExcerptText excerpt={excerpt} search={search} />}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="meta" tone="accentSoft" className="font-semibold">
          {clipCountLabel(listed)}
        </Text>
        <Text variant="meta" tone="quiet">
          {lastClippedLabel(listed)}
        </Text>
        {!video.youtubeVideoId && (
          <Text variant="badge" tone="warning">
            {BADGES.linkMissing.label}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
