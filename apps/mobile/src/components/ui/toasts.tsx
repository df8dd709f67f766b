import { describeError } from '@cuepin/core'
import type { Undo } from '@cuepin/hooks/selection'
import { UNDO_MS } from '@cuepin/library'
import { spacing } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ToastManager, { Toast } from 'toastify-react-native'
import { Button } from './Button'
import { FLOATING_BUTTON_SPACE } from './FloatingButton'
import { Icon } from './Icon'
import { Text } from './Text'

interface ToastContent {
  type: 'success' | 'error'
  text1: string
  props?: { undo: Undo }
}

function show(content: ToastContent, visibilityTime: number): void {
  Toast.show({ ...content, visibilityTime })
  AccessibilityInfo.announceForAccessibility(content.text1)
}

export function showToast(message: string): void {
  show({ type: 'success', text1: message }, 3000)
}

export function showError(error: unknown): void {
  show({ type: 'error', text1: describeError(error) }, 5000)
}

export function showUndo(message: string, undo: Undo): void {
  show({ type: 'success', text1: message, props: { undo } }, UNDO_MS)
}

/** Draws the toasts, clear of the tab bar, the floating button and the keyboard. Mount it once. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(({ height }) => height)
  return (
    <ToastManager
      config={{ success: drawToast, error: drawToast }}
      position="bottom"
      bottomOffset={Math.max(bottom + spacing.tab, keyboardHeight) + FLOATING_BUTTON_SPACE}
      showProgressBar={false}
      useModal={false}
    />
  )
}

function drawToast({ type, text1, props }: ToastContent): ReactNode {
  const isError = type === 'error'
  function undo(): void {
    Toast.hide()
    props?.undo().catch(showError)
  }

  return (
    <View className="mx-3 min-h-control flex-row items-center self-stretch rounded-lg border border-quiet/50 bg-line pl-card">
      <Icon
        name={isError ? 'alert-circle' : 'check'}
        size={18}
        tone={isError ? 'danger' : 'success'}
      />
      <Text className="flex-1 p-3">{text1}</Text>
      {props && <Button label="Undo" variant="plain" onPress={undo} />}
    </View>
  )
}
