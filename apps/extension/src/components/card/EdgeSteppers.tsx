import { formatTime, type RangeEdge } from '@cuepin/core'
import { STEPS_SEC } from '@cuepin/features/capture'
import type { ReactNode } from 'react'
import { Steppers } from '@/components/editor/Steppers'
import { useBackground } from '@/hooks/useBackground'

interface EdgeSteppersProps {
  edge: RangeEdge
  label: string
  positionMs: number
}

export function EdgeSteppers({ edge, label, positionMs }: EdgeSteppersProps): ReactNode {
  const { moments } = useBackground()
  return (
    <div className="grid grid-cols-[2.5rem_1fr_12rem] items-center">
      <span className="text-meta font-semibold text-quiet">{label}</span>
      <output aria-label={label} className="text-section font-semibold tabular-nums">
        {formatTime(positionMs)}
      </output>
      <Steppers
        edge={edge}
        stepsSec={STEPS_SEC}
        onStep={(seconds) => moments.step(edge, seconds)}
      />
    </div>
  )
}
