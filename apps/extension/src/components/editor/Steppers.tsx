import type { RangeEdge } from '@cuepin/core'
import { stepLabel } from '@cuepin/features/capture'
import type { ReactNode } from 'react'

interface SteppersProps {
  edge: RangeEdge
  stepsSec: readonly number[]
  onStep: (seconds: number) => void
}

export function Steppers({ edge, stepsSec, onStep }: SteppersProps): ReactNode {
  return (
    <div className="flex h-10 divide-x rounded-md border bg-raised">
      {stepsSec.map((seconds) => (
        <button
          key={seconds}
          type="button"
          aria-label={stepLabel(edge, seconds)}
          className="flex-1 text-meta font-semibold tabular-nums first:rounded-l-md last:rounded-r-md hover:bg-line active:opacity-70"
          onClick={() => onStep(seconds)}
        >
          {seconds < 0 ? '−' : '+'}
          {Math.abs(seconds)}
        </button>
      ))}
    </div>
  )
}
