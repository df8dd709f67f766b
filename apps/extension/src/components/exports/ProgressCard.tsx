import type { Progress } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { Button, Card } from '@/components/ui'
import { Measure } from './rows'

export function ProgressCard({ label, done = 0, cancel }: Progress): ReactNode {
  return (
    <Card className="relative h-10 shrink-0 flex-row items-center overflow-hidden py-0">
      <p role="status" className="flex-1">
        {label}
      </p>
      <Measure done={done} />
      {cancel && (
        <Button variant="plain" className="-mr-3" onClick={cancel}>
          Cancel
        </Button>
      )}
    </Card>
  )
}
