import type { ShownVideo, TimeRange } from '@cuepin/core'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller'
import { usePlayer, type PlayerControl } from './usePlayer'

/** The height above the keyboard that the top bar, the player and one field need together. */
const HEIGHT_NEEDED = 440

export interface VideoPlayer extends PlayerControl {
  youtubeVideoId: string | null
  /** False while the keyboard needs the player's place on the screen. */
  hasRoom: boolean
  /** False without a link, and when the player has failed. */
  canPlay: boolean
  cue: (atMs: number) => void
  /** Plays as soon as the player has loaded and is in view. */
  play: (range: TimeRange) => void
  playFrom: (startMs: number) => void
}

/** The player of a screen about one video. It starts paused at `firstPositionMs`. */
export function useVideoPlayer(video: ShownVideo, firstPositionMs: number): VideoPlayer {
  const { youtubeVideoId: videoId } = video
  const hasRoom = useHasRoom()
  const player = usePlayer({ video, isCovered: !hasRoom })
  const canPlay = videoId !== null && (player.isReady || player.status.phase === 'loading')
  const canStart = useIsFocused() && hasRoom && player.isReady
  const waitingRange = useRef<TimeRange | null>(null)

  const [loadedId, setLoadedId] = useState(videoId)
  if (videoId !== loadedId) {
    setLoadedId(videoId)
    player.reload()
  }

  function cue(atMs: number): void {
    if (videoId) player.send({ type: 'cue', videoId, atMs })
  }

  function play({ startMs, endMs }: TimeRange): void {
    if (!canPlay) return
    if (canStart) {
      waitingRange.current = null
      player.send({ type: 'playClip', videoId, startMs, endMs })
    } else {
      waitingRange.current = { startMs, endMs }
      if (!hasRoom) void KeyboardController.dismiss()
    }
  }

  const cueFirstPosition = useEffectEvent(() => cue(firstPositionMs))
  useEffect(() => cueFirstPosition(), [player.isReady])

  const playWaitingRange = useEffectEvent(() => {
    if (canStart && waitingRange.current) play(waitingRange.current)
  })
  useEffect(() => playWaitingRange(), [canStart])

  return {
    ...player,
    youtubeVideoId: videoId,
    hasRoom,
    canPlay,
    cue,
    play,
    // A command travels as JSON, which has no infinity.
    playFrom: (startMs) => play({ startMs, endMs: Number.MAX_SAFE_INTEGER })
  }
}

function useHasRoom(): boolean {
  const { height } = useWindowDimensions()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  return keyboardHeight === 0 || height - keyboardHeight >= HEIGHT_NEEDED
}
