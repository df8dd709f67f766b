import type { RangeEdge } from '@cuepin/core'
import { RANGE_EDGES, type RangeFields } from '@cuepin/features/editor'
import type { ReactNode } from 'react'
import { Button, showError, showToast, TextField } from '@/components/ui'
import { useWatchedVideoId } from '@/hooks/useVideoTab'
import { readWatchedPosition } from '@/services/youtubeTabs'
import { Steppers } from './Steppers'

const FINE_STEPS_SEC = [-1, -0.1, 0.1, 1]

interface TimeFieldsProps {
  fields: RangeFields
  youtubeVideoId: string | null
}

export function TimeFields({ fields, youtubeVideoId }: TimeFieldsProps): ReactNode {
  const watchedId = useWatchedVideoId()
  const isBesideVideo = watchedId !== null && watchedId === youtubeVideoId

  function step(edge: RangeEdge, seconds: number): void {
    if (fields.times) fields.move(edge, fields.times[edge] + seconds * 1000)
  }

  async function setHere(edge: RangeEdge): Promise<void> {
    const positionMs = await readWatchedPosition()
    if (positionMs === null) showToast('Wait for the video to play')
    else fields.setToPosition(edge, positionMs)
  }

  return (
    <div className="grid grid-cols-2 gap-x-2 gap-y-1.5">
      {RANGE_EDGES.map(({ edge, label }) => (
        <div key={edge} className="flex flex-col gap-1.5">
          <TextField
            label={label}
            className="text-input font-semibold tabular-nums"
            value={fields.texts[edge]}
            problem={fields.problems[edge]}
            onType={(text) => fields.type(edge, text)}
            onBlur={() => fields.finishTyping(edge)}
          />
          <Steppers
            edge={edge}
            stepsSec={FINE_STEPS_SEC}
            onStep={(seconds) => step(edge, seconds)}
          />
          {isBesideVideo && (
            <Button variant="plain" onClick={() => void setHere(edge).catch(showError)}>
              Set {label.toLowerCase()} here
            </Button>
          )}
        </div>
      ))}
      <p role="status" className="col-span-2 text-meta text-warning empty:sr-only">
        {fields.notice}
      </p>
    </div>
  )
}
