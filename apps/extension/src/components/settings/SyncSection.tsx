import { useAccount, useRefusedRows, useSyncStatus, type SyncOverview } from '@cuepin/features'
import {
  describeLastSync,
  describeRefusedRow,
  DISCARD_REFUSED_CHANGE,
  REFUSED_SHOWN,
  useRetryAll
} from '@cuepin/features/settings'
import type { RefusedRow } from '@cuepin/library'
import { Cloud, CloudAlert, CloudOff, type LucideIcon } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  Problem,
  Row,
  Section,
  showError
} from '@/components/ui'

export function SyncSection(): ReactNode {
  const status = useSyncStatus()
  const { label, phase, problem, failed, lastSyncedAt } = status
  const { data: refused = [] } = useRefusedRows()
  const { retryAll, isRetrying } = useRetryAll(showError)

  return (
    <Section title="Sync">
      <Card>
        <Row icon={syncIcon(status).Icon} title={label} detail={describeLastSync(lastSyncedAt)}>
          <Button isBusy={isRetrying} onClick={retryAll}>
            {failed > 0 || phase === 'failing' ? 'Retry' : 'Sync now'}
          </Button>
        </Row>
      </Card>
      <Banner>{phase === 'failing' && problem}</Banner>
      {refused.slice(0, REFUSED_SHOWN).map((row) => (
        <RefusedChange key={row.entryId} row={row} />
      ))}
    </Section>
  )
}

export function syncIcon({ phase, failed }: SyncOverview): {
  Icon: LucideIcon
  isWarning: boolean
} {
  if (failed > 0 || phase === 'failing') return { Icon: CloudAlert, isWarning: true }
  return { Icon: phase === 'offline' ? CloudOff : Cloud, isWarning: false }
}

function RefusedChange({ row }: { row: RefusedRow }): ReactNode {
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
          {...DISCARD_REFUSED_CHANGE}
          confirm={() => void sync.discard(row).catch(showError).finally(stopAsking)}
          cancel={stopAsking}
        />
      )}
    </Card>
  )
}
