import { useBulkEditProgress } from '@cuepin/features/selection'
import type { ReactNode } from 'react'
import { Measure } from '@/components/exports/rows'
import { Button, Dialog } from '@/components/ui'

/** Covers the page while many clips are moved, deleted or restored. Mount it once. */
export function BulkEditProgress(): ReactNode {
  const progress = useBulkEditProgress()
  if (!progress) return null
  const { label, done, cancel } = progress

  return (
    <Dialog title={label} onClose={cancel}>
      <div className="relative flex items-center justify-between pb-3">
        <Measure done={done} />
        <Button onClick={cancel}>Cancel</Button>
      </div>
    </Dialog>
  )
}
