/**
 * Stands in for youtube.com/iframe_api, and runs in the page. It is written from the API's
 * reference, with the habits that matter to us: a seek starts a video that has not played, and the
 * old time is reported for a moment after a seek.
 */
export function youtubeStandIn() {
  const PlayerState = { UNSTARTED: -1, ENDED: 0, PLAYING: 1, PAUSED: 2, BUFFERING: 3, CUED: 5 }
  const DURATION_SECONDS = 600.25
  const LAG_MS = 200
  const FRAME_MS = 10

  function Player(_elementId, { playerVars, events }) {
    const video = { id: null, seconds: 0, state: 'UNSTARTED', loads: 0, playerVars }
    window.video = video

    function enter(state) {
      if (state === video.state) return
      video.state = state
      events.onStateChange({ data: PlayerState[state] })
    }

    function load({ videoId, startSeconds }, state) {
      enter('UNSTARTED')
      setTimeout(() => {
        Object.assign(video, { id: videoId, seconds: startSeconds, loads: video.loads + 1 })
        if (videoId === 'NoEmbedding') events.onError({ data: 150 })
        else enter(state)
      }, LAG_MS)
    }

    setInterval(() => {
      if (video.state !== 'PLAYING') return
      video.seconds += FRAME_MS / 1000
      if (video.seconds >= DURATION_SECONDS) enter('ENDED')
    }, FRAME_MS)
    setTimeout(events.onReady, LAG_MS)
    window.playSuggestion = (videoId) => load({ videoId, startSeconds: 0 }, 'PLAYING')

    return {
      cueVideoById: (request) => load(request, 'CUED'),
      loadVideoById: (request) => load(request, 'PLAYING'),
      playVideo: () => enter('PLAYING'),
      pauseVideo: () => {
        if (video.state === 'PLAYING') enter('PAUSED')
      },
      seekTo: (seconds) =>
        setTimeout(() => {
          video.seconds = seconds
          if (video.state !== 'PAUSED') enter('PLAYING')
        }, LAG_MS),
      getCurrentTime: () => video.seconds,
      getDuration: () => (video.id ? DURATION_SECONDS : 0),
      getVideoUrl: () => `https://www.youtube.com/watch?v=${video.id}`,
      getPlayerState: () => PlayerState[video.state]
    }
  }

  window.YT = { Player, PlayerState }
  window.onYouTubeIframeAPIReady()
}
