import { formatTime } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import type { PlayerProps } from '@cuepin/mobile/src/components/player/playerProtocol'
import { IconButton, Text } from '@cuepin/mobile/src/components/ui'
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { createPlaybackClock } from './playbackClock'
import { samplePicture } from './samplePictures'

const JUMP_MS = 10_000

/** Stands in for YouTube's player: a clock over a still picture. Offline, it fails to load. */
export function StandInPlayer({ ref, onEvent }: PlayerProps): ReactNode {
  const { network } = useAccount()
  const [clock] = useState(createPlaybackClock)
  const { videoId, positionMs, isPlaying } = useStore(clock.playback)
  const report = useEffectEvent(onEvent)

  useImperativeHandle(ref, () => clock)
  useEffect(() => {
    report({ type: network.isOnline() ? 'ready' : 'unavailable' })
    return clock.run((event) => report(event))
  }, [clock, network])

  return (
    <View className="flex-1 justify-end">
      <Image source={{ uri: samplePicture(videoId) }} style={StyleSheet.absoluteFill} />
      <View className="flex-row items-center bg-black/80 pl-3">
        <View className="flex-1">
          <Text variant="label" tabular>
            {isPlaying ? 'Playing' : 'Paused'} at {formatTime(positionMs)}
          </Text>
          <Text variant="meta" tone="quiet">
            Stand-in player
          </Text>
        </View>
        <IconButton icon="rewind" label="Rewind 10 s" onPress={() => clock.jump(-JUMP_MS)} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label="Start or stop the video"
          onPress={() => clock.send({ type: isPlaying ? 'pause' : 'resume' })}
        />
        <IconButton icon="fast-forward" label="Forward 10 s" onPress={() => clock.jump(JUMP_MS)} />
      </View>
    </View>
  )
}
