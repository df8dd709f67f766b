import { describeError } from '@cuepin/core'
import type { Undo } from '@cuepin/features/selection'
import { UNDO_MS } from '@cuepin/library'
import { spacing } from '@cuepin/theme'
import { useSegments } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ToastManager, { Toast } from 'toastify-react-native'
import { create } from 'zustand'
import { Button } from './Button'
import { FLOATING_BUTTON_SPACE } from './FloatingButton'
import { Icon } from './Icon'
import { useIsModalOpen } from './ModalLayer'
import { Text } from './Text'

interface Message {
  id: number
  text: string
  isError?: boolean
  undo?: Undo
}

// toastify shows one toast at a time, so that one toast draws all of these.
const useMessages = create<Message[]>(() => [])
let lastId = 0

/** A new message replaces the others, but never one that still offers Undo. */
function show(content: Omit<Message, 'id'>, shownMs: number): void {
  const message = { ...content, id: ++lastId }
  // It goes on top, so that no Undo moves from under the finger.
  useMessages.setState((shown) => [message, ...shown.filter(({ undo }) => undo)], true)
  Toast.show({ autoHide: false })
  AccessibilityInfo.announceForAccessibility(message.text)
  setTimeout(() => dismiss(message), shownMs)
}

function dismiss(message: Message): void {
  useMessages.setState((shown) => shown.filter((other) => other !== message), true)
  if (useMessages.getState().length === 0) Toast.hide()
}

export function showToast(text: string): void {
  show({ text }, 3000)
}

export function showError(error: unknown): void {
  show({ text: describeError(error), isError: true }, 5000)
}

export function showUndo(text: string, undo: Undo): void {
  show({ text, undo }, UNDO_MS)
}

/**
 * Draws the toasts. Mount it once. They float above the place of a screen's main button, or at the
 * top while a sheet or dialog is open, since a sheet fills the bottom of the screen.
 */
export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(({ height }) => height)
  const tabBarHeight = useSegments()[0] === '(tabs)' ? spacing.tab : 0
  const position = useIsModalOpen() ? 'top' : 'bottom'
  useEffect(() => () => useMessages.setState([], true), [])

  // toastify reads its position only when a toast is shown.
  useEffect(() => {
    if (useMessages.getState().length > 0) Toast.show({ autoHide: false })
  }, [position])

  return (
    <ToastManager
      config={{ default: () => <Messages /> }}
      position={position}
      topOffset={top + spacing.card}
      bottomOffset={Math.max(bottom + tabBarHeight, keyboardHeight) + FLOATING_BUTTON_SPACE}
      showProgressBar={false}
      useModal={false}
    />
  )
}

function Messages(): ReactNode {
  const messages = useMessages()
  return (
    <View className="mx-3 gap-2 self-stretch">
      {messages.map((message) => (
        <MessageRow key={message.id} message={message} />
      ))}
    </View>
  )
}

function MessageRow({ message }: { message: Message }): ReactNode {
  const { text, isError } = message
  function undo(): void {
    dismiss(message)
    message.undo?.().catch(showError)
  }

  return (
    <View className="min-h-control flex-row items-center rounded-lg border border-quiet/50 bg-line pl-card">
      <Icon
        name={isError ? 'alert-circle' : 'check'}
        size={18}
        tone={isError ? 'danger' : 'success'}
      />
      <Text className="flex-1 p-3">{text}</Text>
      {message.undo && <Button label="Undo" variant="plain" onPress={undo} />}
    </View>
  )
}
