<!doctype html>
<!-- The parts of YouTube's watch page that Cuepin reads. -->
<html lang="en">
  <meta charset="utf-8" />
  <style>
    html {
      font: 10px sans-serif;
      background: #0f0f0f;
      color: white;
    }
    #movie_player,
    #shorts-player {
      position: relative;
      width: 896px;
      aspect-ratio: 16 / 9;
      margin: 72px 16px;
    }
    video {
      width: 100%;
      height: 100%;
    }
    .ytp-progress-bar {
      position: absolute;
      inset: auto 12px 48px;
      height: 4px;
      background: #fff4;
    }
    .ytp-right-controls {
      position: absolute;
      inset: auto 12px 0 auto;
    }
    .ytp-button {
      width: 48px;
      height: 48px;
      border: 0;
      background: none;
    }
  </style>

  <div id="inline-preview-player" hidden><video></video></div>
  <div id="movie_player" tabindex="-1">
    <video muted autoplay></video>
    <div class="ytp-error-content-wrap-reason"></div>
    <div class="ytp-progress-bar"></div>
    <div class="ytp-right-controls"></div>
  </div>
  <div id="microformat"><script type="application/ld+json"></script></div>

  <script>
    const player = document.querySelector('#movie_player')
    const video = player.querySelector('video')

    async function load(id, seconds = 0) {
      const reply = await fetch(`/description/${id}`)
      if (!reply.ok) {
        player.querySelector('.ytp-error-content-wrap-reason').textContent = 'Video unavailable'
        return
      }
      const description = await reply.json()
      video.src = `/video/${id}#t=${seconds}`
      document.title = `(3) ${description.name} - YouTube`
      navigator.mediaSession.metadata = new MediaMetadata({
        title: description.name,
        artist: description.author,
        artwork: [{ src: `https://i.ytimg.com/vi/${id}/hqdefault.jpg` }]
      })
      if (location.pathname.startsWith('/shorts/')) player.id = 'shorts-player'
      else describe(description)
    }

    const policy = trustedTypes.createPolicy('page', { createScript: (text) => text })

    function describe(fields) {
      const script = document.querySelector('#microformat script')
      const description = { ...JSON.parse(script.text || '{}'), ...fields }
      script.text = policy.createScript(JSON.stringify(description))
    }

    const keys = {
      k: () => video.pause(),
      ' ': () => video.pause(),
      m: () => (video.muted = !video.muted),
      f: () => (document.fullscreenElement ? document.exitFullscreen() : player.requestFullscreen())
    }
    addEventListener('keydown', ({ key }) => keys[key]?.(), { capture: true })

    const query = new URLSearchParams(location.search)
    load(query.get('v'), parseInt(query.get('t') ?? 0))
  </script>
</html>
