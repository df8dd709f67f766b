import { useAccount, useRefusedRows, useSyncStatus } from '@cuepin/hooks'
import { describeLastSync, REFUSED_SHOWN } from '@cuepin/hooks/settings'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Banner, Button, Card, Row, Section, showError } from '@/components/ui'
import { RefusedChange } from './RefusedChange'
import { syncIcon } from './syncIcon'

export function SyncSection(): ReactNode {
  const { sync } = useAccount().library
  const status = useSyncStatus()
  const { label, phase, problem, failed, lastSyncedAt } = status
  const { data: refused = [] } = useRefusedRows()
  const syncing = useMutation({
    mutationFn: () => Promise.all([...refused.map((row) => sync.retry(row)), sync.run()]),
    onError: showError
  })

  return (
    <Section title="Sync">
      <Card>
        <Row icon={syncIcon(status).Icon} title={label} detail={describeLastSync(lastSyncedAt)}>
          <Button isBusy={syncing.isPending} onClick={() => syncing.mutate()}>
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
