import { useAccount } from '@cuepin/features'
import { describeRefusedRow, DISCARD_CHANGE } from '@cuepin/features/settings'
import type { RefusedRow } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { Button, Card, ConfirmDialog, Problem, showError } from '@/components/ui'

export function RefusedChange({ row }: { row: RefusedRow }): ReactNode {
  const { sync } = useAccount().library
  const [isAsking, setAsking] = useState(false)
  const stopAsking = (): void => setAsking(false)

  return (
    <Card className="gap-1">
      <p className="users-text font-semibold">{describeRefusedRow(row)}</p>
      <Problem>{row.reason}</Problem>
      <div className="flex justify-end gap-2 pt-1">
        <Button variant="danger" onClick={() => setAsking(true)}>
          Discard
        </Button>
        <Button onClick={() => void sync.retry(row).catch(showError)}>Retry</Button>
      </div>
      {isAsking && (
        <ConfirmDialog
          {...DISCARD_CHANGE}
          confirm={() => void sync.discard(row).catch(showError).finally(stopAsking)}
          cancel={stopAsking}
        />
      )}
    </Card>
  )
}
