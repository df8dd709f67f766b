import type { PlayerCommand } from './playerProtocol'

/** The page around YouTube's player. It obeys `PlayerCommand`s and posts `PlayerEvent`s. */
export const PLAYER_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>
  html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black }
</style>
<div id="player"></div>
<script>
  const LOAD_TIMEOUT_MS = 20000
  const END_CHECK_MS = 40
  const PROGRESS_MS = 100

  let player
  let loadedVideoId = null
  let hasPlayed = false
  let clip = null
  let reported = {}

  const post = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event))
  const giveUp = () => post({ type: 'unavailable' })
  const loadTimer = setTimeout(giveUp, LOAD_TIMEOUT_MS)
  const positionMs = () => Math.round((player.getCurrentTime() || 0) * 1000)
  const isIn = (state) => player.getPlayerState() === YT.PlayerState[state]

  function onYouTubeIframeAPIReady() {
    player = new YT.Player('player', {
      playerVars: { origin: location.origin, playsinline: 1, rel: 0 },
      events: { onReady, onStateChange, onError }
    })
  }

  function onReady() {
    clearTimeout(loadTimer)
    setInterval(watchForClipEnd, END_CHECK_MS)
    setInterval(reportProgress, PROGRESS_MS)
    post({ type: 'ready' })
  }

  function onStateChange({ data: state }) {
    if (state === YT.PlayerState.PLAYING) {
      hasPlayed = true
      reportDuration()
    }
    if (state === YT.PlayerState.ENDED && clip) endClip()
  }

  // The id is the player's own, since the person can start one of YouTube's suggested videos in it.
  function reportDuration() {
    const videoId = new URL(player.getVideoUrl()).searchParams.get('v')
    post({ type: 'duration', videoId, durationMs: Math.round(player.getDuration() * 1000) })
  }

  function onError({ data: code }) {
    clip = null
    hasPlayed = false
    post({ type: 'refused', code })
  }

  // YouTube forgets its own endSeconds at the first seek. And just after a seek it still reports
  // the old time, so the end counts only once the player has been seen before it.
  function watchForClipEnd() {
    if (!clip || !hasPlayed || !isIn('PLAYING')) return
    if (positionMs() < clip.endMs) clip.hasBegun = true
    else if (clip.hasBegun) endClip()
  }

  function endClip() {
    clip = null
    player.pauseVideo()
    post({ type: 'clipEnded' })
  }

  function reportProgress() {
    if (!hasPlayed) return
    const now = { positionMs: positionMs(), isPlaying: isIn('PLAYING') || isIn('BUFFERING') }
    if (now.positionMs === reported.positionMs && now.isPlaying === reported.isPlaying) return
    reported = now
    post({ type: 'progress', ...now })
  }

  // A seek starts a video that has not played yet, so until then it is loaded afresh instead.
  const canSeekIn = (videoId) => videoId === loadedVideoId && hasPlayed

  function switchTo(videoId, atMs) {
    loadedVideoId = videoId
    hasPlayed = false
    return { videoId, startSeconds: atMs / 1000 }
  }

  const commands = {
    pause: () => player.pauseVideo(),
    resume: () => player.playVideo(),
    cue({ videoId, atMs }) {
      clip = null
      if (!canSeekIn(videoId)) return player.cueVideoById(switchTo(videoId, atMs))
      player.seekTo(atMs / 1000, true)
      player.pauseVideo()
    },
    playClip({ videoId, startMs, endMs }) {
      clip = { endMs, hasBegun: false }
      if (!canSeekIn(videoId)) return player.loadVideoById(switchTo(videoId, startMs))
      player.seekTo(startMs / 1000, true)
      player.playVideo()
    }
  }

  window.obey = (command) => commands[command.type](command)
</script>
<script src="https://www.youtube.com/iframe_api" onerror="giveUp()"></script>`

/** The script that hands the page a command. */
export function commandScript(command: PlayerCommand): string {
  return `window.obey(${JSON.stringify(command)}); true`
}
