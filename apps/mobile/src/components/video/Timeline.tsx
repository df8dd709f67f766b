import { formatTime, type Clip } from '@cuepin/core'
import {
  markPlace,
  percentOf,
  timelineLabel,
  timelineLength,
  timelineMarks,
  type VideoWithClips
} from '@cuepin/features/videos'
import { memo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { Text } from '@/components/ui'
import type { VideoPlayer } from '@/hooks/useVideoPlayer'

/** The whole video as a bar, with its clips marked. A tap plays from there. */
export function Timeline({
  video,
  clips,
  player
}: VideoWithClips & { player: VideoPlayer }): ReactNode {
  const [width, setWidth] = useState(1)
  const positionMs = useStore(player.playback, (now) => Math.floor(now.positionMs / 1000) * 1000)
  const lengthMs = timelineLength(video, clips)
  const tap = useTapGesture({
    testID: 'timeline',
    runOnJS: true,
    onActivate: ({ x }) => player.playFrom(Math.round((x / width) * lengthMs))
  })
  if (lengthMs === 0) return <View className="h-3" />

  return (
    <View className="-my-1 flex-row items-center gap-3">
      <Text aria-hidden variant="meta" tone="accentSoft" tabular className="font-semibold">
        {formatTime(positionMs)}
      </Text>
      <View className="flex-1">
        <GestureDetector gesture={tap}>
          <View
            accessible
            role="img"
            aria-label={timelineLabel(clips)}
            className="h-control justify-center"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Marks clips={clips} lengthMs={lengthMs} />
            <View
              className="absolute h-5 w-0.5 rounded-full bg-ink"
              style={{ left: percentOf(positionMs, lengthMs) }}
            />
          </View>
        </GestureDetector>
      </View>
      <Text aria-hidden variant="meta" tone="quiet" tabular>
        {formatTime(lengthMs)}
      </Text>
    </View>
  )
}

interface MarksProps {
  clips: Clip[]
  lengthMs: number
}

const Marks = memo(function Marks({ clips, lengthMs }: MarksProps): ReactNode {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-line">
      {timelineMarks(clips, lengthMs).map((mark) => (
        <View
          key={mark.startMs}
          className="absolute h-full min-w-0.5 bg-accent"
          style={markPlace(mark, lengthMs)}
        />
      ))}
    </View>
  )
})
