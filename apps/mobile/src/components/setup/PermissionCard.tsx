import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button, Card, Icon, showError, Text } from '@/components/ui'
import { useServices } from '@/services/services'
import type { PermissionGuide } from './permissions'

export function PermissionCard({
  permission,
  title,
  icon,
  purpose,
  step
}: PermissionGuide): ReactNode {
  const { capture } = useServices()
  const isGranted = useStore(capture.store, ({ permissions }) => permissions[permission])
  const status = isGranted ? 'Granted' : 'Missing'
  const action = isGranted ? 'Change' : 'Allow'

  return (
    <Card className="gap-1.5 py-3">
      <View className="flex-row items-center gap-3">
        <Icon name={isGranted ? 'check-circle' : icon} tone={isGranted ? 'success' : 'accent'} />
        <View accessible aria-label={`${title}: ${status}`} className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          <Text variant="meta" tone={isGranted ? 'success' : 'warning'}>
            {status}
          </Text>
        </View>
        <Button
          label={action}
          accessibilityLabel={`${action}: ${title}`}
          variant={isGranted ? 'plain' : 'secondary'}
          onPress={() => void capture.openSettings(permission).catch(showError)}
        />
      </View>
      <Text variant="meta" tone="quiet">
        {isGranted ? purpose : `${purpose} ${step}`}
      </Text>
    </Card>
  )
}
