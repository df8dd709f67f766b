import { countOf } from '@cuepin/core'
import { useAccount, useRefusedRows, useSyncStatus } from '@cuepin/features'
import { describeLastSync, REFUSED_SHOWN, useRetryAll } from '@cuepin/features/settings'
import type { ReactNode } from 'react'
import { Banner, Icon, Row, Rows, Section, showError } from '@/components/ui'
import { RefusedChange } from './RefusedChange'

export function SyncSection(): ReactNode {
  const { sync } = useAccount().library
  const { label, phase, problem, failed, lastSyncedAt } = useSyncStatus()
  const { data: refused = [] } = useRefusedRows()
  const { retryAll } = useRetryAll(showError)

  return (
    <Section title="Sync">
      <Rows>
        <Row
          icon={phase === 'offline' ? 'cloud-off' : 'cloud'}
          title={label}
          detail={describeLastSync(lastSyncedAt)}
          trailing={<Icon name="refresh-cw" size={18} />}
          accessibilityHint="Syncs now"
          onPress={() => void sync.run()}
        />
        {failed > 0 && (
          <Row icon="repeat" title={`Retry ${countOf(failed, 'change')}`} onPress={retryAll} />
        )}
      </Rows>
      {phase === 'failing' && problem ? (
        <Banner icon="alert-triangle" tone="warning" message={problem} />
      ) : null}
      {refused.slice(0, REFUSED_SHOWN).map((row) => (
        <RefusedChange key={row.entryId} row={row} />
      ))}
    </Section>
  )
}
