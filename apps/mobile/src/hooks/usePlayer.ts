import { knownDuration, type ShownVideo } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { showError } from '@/components/ui'
import {
  playerProblem,
  type PlayerCommand,
  type PlayerEvent,
  type PlayerHandle
} from '@/lib/playerProtocol'

export interface PlaybackState {
  positionMs: number
  isPlaying: boolean
}

type PlayerStatus =
  { phase: 'loading' | 'ready' | 'unavailable' } | { phase: 'refused'; reason: string }

interface PlayerOptions {
  /** The video in the player. The duration that the player reports is saved as that video's. */
  video: ShownVideo | undefined
  /** Something of ours is drawn over the player. */
  isCovered?: boolean
  onClipEnded?: () => void
  /** Given this, a video that cannot play leaves the player ready for another. */
  onRefused?: (reason: string) => void
}

export interface PlayerControl {
  status: PlayerStatus
  isReady: boolean
  /** A store, so that only what shows the position is drawn ten times a second. */
  playback: StoreApi<PlaybackState>
  send: (command: PlayerCommand) => void
  reload: () => void
  /** `PlayerFrame` connects the player with this and `receive`. Screens need neither. */
  attach: (handle: PlayerHandle | null) => void
  receive: (event: PlayerEvent) => void
}

/** Drives the player that a `PlayerFrame` shows. */
export function usePlayer({
  video,
  isCovered,
  onClipEnded,
  onRefused
}: PlayerOptions): PlayerControl {
  const { library, network } = useAccount()
  const [handle, attach] = useState<PlayerHandle | null>(null)
  const [status, setStatus] = useState<PlayerStatus>({ phase: 'loading' })
  const [playback] = useState(() => createStore(() => ({ positionMs: 0, isPlaying: false })))
  const isReady = status.phase === 'ready'

  function send(command: PlayerCommand): void {
    if (!isReady) return
    // A video that has not played yet reports no position.
    if (command.type === 'cue') playback.setState({ positionMs: command.atMs })
    handle?.send(command)
  }

  function saveDuration(videoId: string, reportedMs: number): void {
    const durationMs = knownDuration(reportedMs)
    if (videoId !== video?.youtubeVideoId || !durationMs) return
    library.videos.saveFacts({ youtubeVideoId: videoId, durationMs }).catch(showError)
  }

  function receive(event: PlayerEvent): void {
    switch (event.type) {
      case 'ready':
      case 'unavailable':
        playback.setState({ isPlaying: false })
        return setStatus({ phase: event.type })
      case 'progress':
        return playback.setState({ positionMs: event.positionMs, isPlaying: event.isPlaying })
      case 'duration':
        return saveDuration(event.videoId, event.durationMs)
      case 'clipEnded':
        return onClipEnded?.()
      case 'refused': {
        const reason = playerProblem(event.code)
        return onRefused ? onRefused(reason) : setStatus({ phase: 'refused', reason })
      }
    }
  }

  useEffect(() => {
    if (status.phase !== 'unavailable') return
    return network.subscribe(() => {
      if (network.isOnline()) setStatus({ phase: 'loading' })
    })
  }, [network, status.phase])

  usePauseOutOfSight(isCovered, () => send({ type: 'pause' }))

  const reload = (): void => setStatus({ phase: 'loading' })
  return { status, isReady, playback, send, reload, attach, receive }
}

/** A WebView would play on unseen, which YouTube's terms forbid. */
function usePauseOutOfSight(isCovered: boolean | undefined, onOutOfSight: () => void): void {
  const isInSight = useIsFocused() && !isCovered
  const pause = useEffectEvent(onOutOfSight)

  useEffect(() => {
    if (!isInSight) pause()
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') pause()
    })
    return () => listener.remove()
  }, [isInSight])
}
