import { colors, radii } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Modal } from 'react-native-paper'
import { Button, type ButtonProps } from './Button'
import { ModalLayer } from './ModalLayer'
import { Text } from './Text'

interface ConfirmDialogProps {
  isOpen: boolean
  title: string
  message: string
  /** The answers, with the default one first. Cancel follows them. */
  actions: ButtonProps[]
  cancelLabel?: string
  onCancel: () => void
  /** Goes between the message and the answers. */
  children?: ReactNode
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  children
}: ConfirmDialogProps): ReactNode {
  if (!isOpen) return null
  return (
    <ModalLayer>
      <Modal
        visible
        onDismiss={onCancel}
        style={{ alignItems: 'center', padding: 24 }}
        contentContainerStyle={{
          width: '100%',
          maxWidth: 400,
          maxHeight: '100%',
          borderRadius: radii.sheet,
          backgroundColor: colors.card
        }}
      >
        <ScrollView role="alertdialog" contentContainerClassName="gap-2 p-6">
          <Text role="heading" variant="sheet">
            {title}
          </Text>
          <Text tone="quiet">{message}</Text>
          {children}
          <View className="mt-3 gap-2">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </Modal>
    </ModalLayer>
  )
}
