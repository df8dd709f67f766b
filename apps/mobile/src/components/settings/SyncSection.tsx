import { countOf } from '@cuepin/core'
import { useAccount, useRefusedRows, useSyncStatus } from '@cuepin/features'
import {
  describeLastSync,
  describeRefusedRow,
  DISCARD_REFUSED_CHANGE,
  REFUSED_SHOWN,
  useRetryAll
} from '@cuepin/features/settings'
import type { RefusedRow } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  Row,
  Rows,
  Section,
  showError,
  Text
} from '@/components/ui'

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

function RefusedChange({ row }: { row: RefusedRow }): ReactNode {
  const { sync } = useAccount().library
  const [isAsking, setIsAsking] = useState(false)

  function discard(): void {
    setIsAsking(false)
    sync.discard(row).catch(showError)
  }

  return (
    <Card className="gap-1 pb-1">
      <Text variant="label" numberOfLines={2}>
        {describeRefusedRow(row)}
      </Text>
      <Text variant="meta" tone="danger">
        {row.reason}
      </Text>
      <View className="-mr-2 flex-row justify-end">
        <Button label="Discard" variant="plainDanger" onPress={() => setIsAsking(true)} />
        <Button
          label="Retry"
          variant="plain"
          onPress={() => void sync.retry(row).catch(showError)}
        />
      </View>
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_REFUSED_CHANGE}
        actions={[
          { label: DISCARD_REFUSED_CHANGE.confirmLabel, variant: 'danger', onPress: discard }
        ]}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  )
}
