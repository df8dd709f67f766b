import { useAccount } from '@cuepin/features'
import { describeRefusedRow, DISCARD_CHANGE } from '@cuepin/features/settings'
import type { RefusedRow } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Card, ConfirmDialog, showError, Text } from '@/components/ui'

export function RefusedChange({ row }: { row: RefusedRow }): ReactNode {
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
        {...DISCARD_CHANGE}
        actions={[{ label: 'Discard change', variant: 'danger', onPress: discard }]}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  )
}
