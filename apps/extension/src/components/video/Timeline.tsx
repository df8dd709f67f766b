import { formatTime } from '@cuepin/core'
import {
  markPlace,
  percentOf,
  timelineLabel,
  timelineLength,
  timelineMarks,
  type PositionStore,
  type VideoWithClips
} from '@cuepin/features/videos'
import type { MouseEvent, ReactNode } from 'react'
import { useStore } from 'zustand'
import { playFrom } from '@/lib/playback'

/** The whole video as a bar, with its clips marked. A click plays from there. */
export function Timeline({
  video,
  clips,
  position
}: VideoWithClips & { position: PositionStore }): ReactNode {
  const positionMs = useStore(position, (state) => state.positionMs)
  const lengthMs = timelineLength(video, clips)
  if (lengthMs === 0) return null

  function seek({ currentTarget, clientX }: MouseEvent): void {
    const { left, width } = currentTarget.getBoundingClientRect()
    playFrom(video, Math.round(((clientX - left) / width) * lengthMs))
  }

  return (
    <div className="flex items-center gap-3 text-meta tabular-nums">
      <span className="font-semibold text-accentSoft">{formatTime(positionMs ?? 0)}</span>
      <div
        role="img"
        aria-label={timelineLabel(clips)}
        className="relative flex h-8 flex-1 cursor-pointer items-center"
        onClick={seek}
      >
        <div className="relative h-2 flex-1 overflow-hidden rounded-full bg-line">
          {timelineMarks(clips, lengthMs).map((mark) => (
            <span
              key={mark.startMs}
              className="absolute h-full min-w-0.5 bg-accent"
              style={markPlace(mark, lengthMs)}
            />
          ))}
        </div>
        {positionMs !== null && (
          <span
            className="absolute h-5 w-0.5 rounded-full bg-ink"
            style={{ left: percentOf(positionMs, lengthMs) }}
          />
        )}
      </div>
      <span className="text-quiet">{formatTime(lengthMs)}</span>
    </div>
  )
}
