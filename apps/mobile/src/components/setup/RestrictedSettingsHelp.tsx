import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Sheet, showError, Text } from '@/components/ui'
import { useServices } from '@/services/services'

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
