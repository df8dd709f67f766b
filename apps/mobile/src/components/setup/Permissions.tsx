import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import type { Permission } from '@/capture/device'
import { Button, Card, Icon, Sheet, showError, Text, type IconName } from '@/components/ui'
import { useServices } from '@/services/services'

export interface PermissionGuide {
  permission: Permission
  title: string
  icon: IconName
  /** What Cuepin does with it, and what it does not. */
  purpose: string
  /** What to do on the page that Android opens. */
  step: string
}

export const PERMISSIONS: PermissionGuide[] = [
  {
    permission: 'overlay',
    title: 'Display over other apps',
    icon: 'layers',
    purpose: 'Floats the bubble over YouTube. Cuepin cannot see your screen.',
    step: 'Find Cuepin in the list and switch it on.'
  },
  {
    permission: 'notificationAccess',
    title: 'Notification access',
    icon: 'play-circle',
    purpose:
      'Gives the title and time of the video that is playing. Cuepin reads no notifications.',
    step: 'Android shows the same warning for every app that asks.'
  },
  {
    permission: 'postNotifications',
    title: 'Post notifications',
    icon: 'bell',
    purpose: 'Says when the bubble is running or capture is off, and nothing else.',
    step: 'Optional.'
  }
]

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

// The order matters: App info offers its menu only after the grey switch has been tapped.
const STEPS = [
  'Tap the grey switch once, and close the message that appears.',
  'Open App info, tap ⋮ at the top, and choose “Allow restricted settings”.',
  'Come back, tap Allow, and turn the switch on.'
]

export function RestrictedSettingsHelp(): ReactNode {
  const { capture } = useServices()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        label="Is the switch greyed out?"
        icon="help-circle"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Restricted settings" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text tone="quiet">
          Android locks these switches for an app that did not come from a store. To unlock them:
        </Text>
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row gap-3">
            <Text variant="label" tone="accent" tabular>
              {index + 1}
            </Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
        <Button
          label="Open App info"
          onPress={() => void capture.openSettings('appInfo').catch(showError)}
        />
      </Sheet>
    </>
  )
}
