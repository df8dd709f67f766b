import { formatTime, type VideoFacts } from '@cuepin/core'
import { joinClasses, titleTile } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useServices } from '@/services/services'
import { Icon } from './Icon'
import { Text } from './Text'

interface ThumbnailProps {
  video: Pick<VideoFacts, 'youtubeVideoId' | 'title'>
  /** Shown in the corner. */
  lengthMs?: number | null
  /** For another width. The height follows. */
  className?: string
}

/** The picture covers a drawn tile, which shows while it loads, if it fails and if there is none. */
export function Thumbnail({ video, lengthMs, className }: ThumbnailProps): ReactNode {
  const { thumbnailLink } = useServices()
  const { youtubeVideoId, title } = video

  return (
    <View
      className={joinClasses('aspect-video w-28 overflow-hidden rounded-md bg-page', className)}
    >
      <TitleTile title={title} />
      {youtubeVideoId && (
        // The key keeps a recycled list row from showing its last video's picture.
        <Image
          key={youtubeVideoId}
          source={{ uri: thumbnailLink(youtubeVideoId) }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {lengthMs ? (
        <View className="absolute bottom-1 right-1 rounded-sm bg-page/85 px-1">
          <Text variant="badge" tabular>
            {formatTime(lengthMs)}
          </Text>
        </View>
      ) : null}
    </View>
  )
}

function TitleTile({ title }: { title: string }): ReactNode {
  const { initial, color, discPlace } = titleTile(title)

  return (
    <View aria-hidden className="absolute inset-0 justify-center pl-4">
      <View className="absolute inset-0 opacity-20" style={{ backgroundColor: color }} />
      <View
        className="absolute h-24 w-24 rounded-full opacity-15"
        style={{ ...discPlace, backgroundColor: color }}
      />
      {initial ? (
        <Text variant="empty" allowFontScaling={false} style={{ color }}>
          {initial}
        </Text>
      ) : (
        <Icon name="film" size={24} color={color} />
      )}
    </View>
  )
}
