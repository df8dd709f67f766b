import { useRefusedRows, useSyncStatus } from '@cuepin/features'
import { describeLastSync, REFUSED_SHOWN, useRetryAll } from '@cuepin/features/settings'
import type { ReactNode } from 'react'
import { Banner, Button, Card, Row, Section, showError } from '@/components/ui'
import { RefusedChange } from './RefusedChange'
import { syncIcon } from './syncIcon'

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
