import type { Progress } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { Card } from './layout'

/** A percentage, with a bar along the foot of its row. */
export function ProgressBar({ done }: { done: number }): ReactNode {
  const percent = `${Math.round(done * 100)}%`
  return (
    <>
      <span className="tabular-nums text-quiet">{percent}</span>
      <span className="absolute bottom-0 left-0 h-0.5 bg-accent" style={{ width: percent }} />
    </>
  )
}

export function ProgressCard({ label, done = 0, cancel }: Progress): ReactNode {
  return (
    <Card className="relative h-10 shrink-0 flex-row items-center overflow-hidden py-0">
      <p role="status" className="flex-1">
        {label}
      </p>
      <ProgressBar done={done} />
      {cancel && (
        <Button variant="plain" className="-mr-3" onClick={cancel}>
          Cancel
        </Button>
      )}
    </Card>
  )
}
