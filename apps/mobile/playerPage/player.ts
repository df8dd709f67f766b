import type { PlayerCommand, PlayerEvent } from '../src/lib/playerProtocol.ts'

// This runs in the WebView, around YouTube's player. It is not bundled, so it imports only types.

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void }
    onYouTubeIframeAPIReady: () => void
    runCommand: (command: PlayerCommand) => void
  }
}

const LOAD_TIMEOUT_MS = 20_000
const END_CHECK_MS = 40
const PROGRESS_MS = 100

let player: YT.Player
let loadedVideoId: string | null = null
let hasPlayed = false
let clip: { endMs: number; hasBegun: boolean } | null = null
let reported: { positionMs: number; isPlaying: boolean } | null = null

const loadTimer = setTimeout(giveUp, LOAD_TIMEOUT_MS)
window.onYouTubeIframeAPIReady = createPlayer
window.runCommand = runCommand
loadYouTubeApi()

function post(event: PlayerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event))
}

function giveUp(): void {
  post({ type: 'unavailable' })
}

function loadYouTubeApi(): void {
  const script = document.createElement('script')
  script.src = 'https://www.youtube.com/iframe_api'
  script.onerror = giveUp
  document.head.append(script)
}

function createPlayer(): void {
  player = new YT.Player('player', {
    playerVars: { origin: location.origin, playsinline: 1, rel: 0 },
    events: { onReady, onStateChange, onError }
  })
}

function onReady(): void {
  clearTimeout(loadTimer)
  setInterval(watchForClipEnd, END_CHECK_MS)
  setInterval(reportProgress, PROGRESS_MS)
  post({ type: 'ready' })
}

function onStateChange({ data: state }: YT.OnStateChangeEvent): void {
  if (state === YT.PlayerState.PLAYING) {
    hasPlayed = true
    reportDuration()
  }
  if (state === YT.PlayerState.ENDED && clip) endClip()
}

function onError({ data: code }: YT.OnErrorEvent): void {
  clip = null
  hasPlayed = false
  post({ type: 'refused', code })
}

function positionMs(): number {
  return Math.round((player.getCurrentTime() || 0) * 1000)
}

// The id is the player's own, since the person can start one of YouTube's suggested videos in it.
function reportDuration(): void {
  const videoId = new URL(player.getVideoUrl()).searchParams.get('v')
  const durationMs = Math.round(player.getDuration() * 1000)
  if (videoId) post({ type: 'duration', videoId, durationMs })
}

function reportProgress(): void {
  if (!hasPlayed) return
  const state = player.getPlayerState()
  const isPlaying = state === YT.PlayerState.PLAYING || state === YT.PlayerState.BUFFERING
  const progress = { positionMs: positionMs(), isPlaying }
  if (progress.positionMs === reported?.positionMs && isPlaying === reported.isPlaying) return
  reported = progress
  post({ type: 'progress', ...progress })
}

// YouTube forgets its own endSeconds at the first seek. And just after a seek it still reports
// the old time, so the end counts only once the player has been seen before it.
function watchForClipEnd(): void {
  if (!clip || !hasPlayed || player.getPlayerState() !== YT.PlayerState.PLAYING) return
  if (positionMs() < clip.endMs) clip.hasBegun = true
  else if (clip.hasBegun) endClip()
}

function endClip(): void {
  clip = null
  player.pauseVideo()
  post({ type: 'clipEnded' })
}

function runCommand(command: PlayerCommand): void {
  switch (command.type) {
    case 'pause':
      return player.pauseVideo()
    case 'resume':
      return player.playVideo()
    case 'cue':
      clip = null
      return cue(command.videoId, command.atMs / 1000)
    case 'playClip':
      clip = { endMs: command.endMs, hasBegun: false }
      return play(command.videoId, command.startMs / 1000)
  }
}

function cue(videoId: string, startSeconds: number): void {
  if (canSeekIn(videoId)) {
    player.seekTo(startSeconds, true)
    player.pauseVideo()
  } else {
    markLoading(videoId)
    player.cueVideoById({ videoId, startSeconds })
  }
}

function play(videoId: string, startSeconds: number): void {
  if (canSeekIn(videoId)) {
    player.seekTo(startSeconds, true)
    player.playVideo()
  } else {
    markLoading(videoId)
    player.loadVideoById({ videoId, startSeconds })
  }
}

// A seek starts a video that has not played yet, so until then it is loaded afresh instead.
function canSeekIn(videoId: string): boolean {
  return videoId === loadedVideoId && hasPlayed
}

function markLoading(videoId: string): void {
  loadedVideoId = videoId
  hasPlayed = false
}
