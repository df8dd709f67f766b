import { Portal, PortalProvider } from '@gorhom/portal'
import { useEffect, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { create } from 'zustand'

const useModalCount = create(() => 0)

/** Whether any sheet or dialog is open. */
export function useIsModalOpen(): boolean {
  return useModalCount((count) => count > 0)
}

/**
 * Where sheets and dialogs are drawn. They see the contexts above this host, not those above the
 * screen that opened them. While one is open, screen readers skip what it covers.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsModalOpen()
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  )
}

export function ModalLayer({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    Keyboard.dismiss()
    useModalCount.setState((count) => count + 1)
    return () => useModalCount.setState((count) => count - 1)
  }, [])

  return <Portal>{children}</Portal>
}
