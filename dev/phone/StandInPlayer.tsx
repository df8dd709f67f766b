import { formatTime } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { IconButton, Text } from '@cuepin/mobile/components/ui'
import type {
  PlayerCommand,
  PlayerEvent,
  PlayerHandle,
  PlayerProps
} from '@cuepin/mobile/lib/playerProtocol'
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { sampleVideos } from '../sample/videos.ts'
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

const TICK_MS = 250

/** A video with an id such as `Refused0150` fails with that error code. */
const REFUSED_ID = /^Refused(\d{4})$/

interface PlaybackState {
  videoId: string
  positionMs: number
  isPlaying: boolean
}

interface PlaybackClock extends PlayerHandle {
  playback: StoreApi<PlaybackState>
  jump: (byMs: number) => void
  /** Starts the clock, and gives the function that stops it. */
  run: (onEvent: (event: PlayerEvent) => void) => () => void
}

function createPlaybackClock(): PlaybackClock {
  const playback = createStore<PlaybackState>(() => ({
    videoId: '',
    positionMs: 0,
    isPlaying: false
  }))
  let report: ((event: PlayerEvent) => void) | undefined
  let clipEndMs = Infinity

  function update(changes: Partial<PlaybackState>): void {
    playback.setState(changes)
    report?.({ type: 'progress', ...playback.getState() })
  }

  function jump(byMs: number): void {
    const positionMs = Math.max(0, playback.getState().positionMs + byMs)
    if (positionMs < clipEndMs) return update({ positionMs })
    update({ positionMs: clipEndMs, isPlaying: false })
    clipEndMs = Infinity
    report?.({ type: 'clipEnded' })
  }

  function playClip(videoId: string, startMs: number, endMs: number): void {
    const code = REFUSED_ID.exec(videoId)?.[1]
    if (code) return report?.({ type: 'refused', code: Number(code) })

    const video = Object.values(sampleVideos).find((sample) => sample.youtubeVideoId === videoId)
    if (video) report?.({ type: 'duration', videoId, durationMs: video.durationMs })
    clipEndMs = endMs
    update({ videoId, positionMs: startMs, isPlaying: true })
  }

  function send(command: PlayerCommand): void {
    switch (command.type) {
      case 'playClip':
        return playClip(command.videoId, command.startMs, command.endMs)
      case 'cue':
        clipEndMs = Infinity
        return update({ videoId: command.videoId, positionMs: command.atMs, isPlaying: false })
      default:
        return update({ isPlaying: command.type === 'resume' })
    }
  }

  return {
    playback,
    send,
    jump,
    run: (onEvent) => {
      report = onEvent
      const timer = setInterval(() => {
        if (playback.getState().isPlaying) jump(TICK_MS)
      }, TICK_MS)
      return () => clearInterval(timer)
    }
  }
}
