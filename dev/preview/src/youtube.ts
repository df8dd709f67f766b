import { parseTime } from '@cuepin/core'
import { sampleVideos, type SampleVideo } from '@cuepin/dev/sample/videos'
import { create } from 'zustand'
import { phone } from './phone'

interface YouTubeState {
  isInFront: boolean
  video: SampleVideo | undefined
  positionMs: number
  isPlaying: boolean
}

const TICK_MS = 250

/** Stands in for the YouTube app. */
export const useYouTube = create<YouTubeState>(() => ({
  isInFront: false,
  video: sampleVideos.entropy,
  positionMs: parseTime('12:10'),
  isPlaying: false
}))

export function shareToCuepin({ youtubeVideoId }: SampleVideo): void {
  phone.returnToApp()
  phone.shares.send({ text: `https://youtu.be/${youtubeVideoId}` })
}

function tellAndroid({ isInFront, video, positionMs, isPlaying }: YouTubeState): void {
  const state = isPlaying ? 'playing' : 'paused'
  phone.captureDevice.store.setState({
    isAppInFront: !isInFront,
    playback: video ? { ...video, artist: video.channel, artworkUri: '', positionMs, state } : null
  })
}

function advance(): void {
  const { video, positionMs, isPlaying } = useYouTube.getState()
  if (!video || !isPlaying) return
  useYouTube.setState({ positionMs: Math.min(positionMs + TICK_MS, video.durationMs) })
}

tellAndroid(useYouTube.getState())
useYouTube.subscribe(tellAndroid)
setInterval(advance, TICK_MS)
phone.onVisibilityChange((isVisible) => {
  if (isVisible) useYouTube.setState({ isInFront: false })
})
