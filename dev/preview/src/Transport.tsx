import { formatTime } from '@cuepin/core'
import type { ReactNode } from 'react'
import { Action } from './fields'
import { shareToCuepin, useYouTube } from './youtube'

/** Play, seek and share, for the video that is open. The children go beside Share. */
export function Transport({ children }: { children: ReactNode }): ReactNode {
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
