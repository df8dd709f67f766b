import { formatTime, thumbnailLink } from '@cuepin/core'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

interface ThumbnailProps {
  youtubeVideoId: string | null
  /** Shown in the corner. */
  lengthMs?: number | null
  /** For another width. The height follows. */
  className?: string
}

/** The picture covers a drawn tile, which shows while it loads, if it fails and if there is none. */
export function Thumbnail({ youtubeVideoId, lengthMs, className }: ThumbnailProps): ReactNode {
  return (
    <View
      className={joinClasses(
        'aspect-video w-28 items-center justify-center overflow-hidden rounded-md bg-raised',
        className
      )}
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-accent/15">
        <Icon name="film" size={16} tone="accent" />
      </View>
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
