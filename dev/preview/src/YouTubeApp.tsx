import { formatTime } from '@cuepin/core'
import { samplePicture } from '@cuepin/dev/phone/samplePictures'
import { captionsOf } from '@cuepin/dev/sample/videos'
import type { ReactNode } from 'react'
import { Action } from './fields'
import { phone } from './phone'
import { shareToCuepin, useYouTube } from './youtube'

/** What the bubble floats over. In landscape, the video takes the whole screen. */
export function YouTubeApp(): ReactNode {
  const { isInFront, video, positionMs } = useYouTube()
  if (!isInFront) return null
  const caption = video && captionsOf(video).findLast(({ startMs }) => startMs <= positionMs)?.text

  return (
    <div className="absolute inset-0 flex flex-col overflow-auto bg-black text-row text-ink">
      <div
        className="flex aspect-video w-full shrink-0 items-end justify-center bg-card bg-cover bg-center p-2 landscape:h-full"
        style={video && { backgroundImage: `url("${samplePicture(video.youtubeVideoId)}")` }}
      >
        <p className="bg-black/70 px-2 py-1 text-center">{caption ?? 'No video is open'}</p>
      </div>
      <div className="flex grow flex-col gap-2 p-card">
        <h1 className="text-section font-semibold">{video?.title}</h1>
        <p className="grow text-quiet">{video?.channel}</p>
        <PlaybackControls>
          <Action label="Switch to Cuepin" onClick={phone.returnToApp} />
        </PlaybackControls>
        <p className="text-meta text-quiet">This screen stands in for the YouTube app.</p>
      </div>
    </div>
  )
}

/** Play, seek and share, for the video that is open. The children go beside Share. */
export function PlaybackControls({ children }: { children: ReactNode }): ReactNode {
  const { video, positionMs, isPlaying } = useYouTube()
  if (!video) return children

  return (
    <>
      <div className="flex items-center gap-3">
        <Action
          label={isPlaying ? 'Pause' : 'Play'}
          onClick={() => useYouTube.setState({ isPlaying: !isPlaying })}
        />
        <input
          type="range"
          aria-label="Position"
          className="min-w-0 flex-1 accent-accent"
          max={video.durationMs}
          step={1000}
          value={positionMs}
          onChange={({ target }) => useYouTube.setState({ positionMs: target.valueAsNumber })}
        />
        <span className="tabular-nums">{formatTime(positionMs)}</span>
      </div>
      <div className="grid grid-cols-2 gap-2">
        <Action label="Share to Cuepin" onClick={() => shareToCuepin(video)} />
        {children}
      </div>
    </>
  )
}
