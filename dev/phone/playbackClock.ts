import type {
  PlayerCommand,
  PlayerEvent,
  PlayerHandle
} from '@cuepin/mobile/src/components/player/playerProtocol'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { sampleVideos } from '../sample/videos.ts'

const TICK_MS = 250

/** A video with an id such as `Refused0150` fails with that error code. */
const REFUSED_ID = /^Refused(\d{4})$/

interface Playback {
  videoId: string
  positionMs: number
  isPlaying: boolean
}

export interface PlaybackClock extends PlayerHandle {
  playback: StoreApi<Playback>
  jump: (byMs: number) => void
  /** Starts the clock, and gives the function that stops it. */
  run: (onEvent: (event: PlayerEvent) => void) => () => void
}

export function createPlaybackClock(): PlaybackClock {
  const playback = createStore<Playback>(() => ({ videoId: '', positionMs: 0, isPlaying: false }))
  let report: ((event: PlayerEvent) => void) | undefined
  let clipEndMs = Infinity

  function update(changes: Partial<Playback>): void {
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
      const timer = setInterval(() => playback.getState().isPlaying && jump(TICK_MS), TICK_MS)
      return () => clearInterval(timer)
    }
  }
}
