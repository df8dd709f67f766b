import { formatTime } from '@cuepin/core'
import type { ReactNode } from 'react'
import { Action } from './fields'
import { shareToCuepin, useYouTube } from './youtube'

/** Play, seek and share, for the video that is open. */
export function Transport(): ReactNode {
  const { video, positionMs, isPlaying } = useYouTube()
  if (!video) return null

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
      <Action label="Share this video to Cuepin" onClick={() => shareToCuepin(video)} />
    </>
  )
}
