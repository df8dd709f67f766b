import type { WindowName } from '@cuepin/android-capture'
import { AccountProvider } from '@cuepin/features'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import type { Toast } from '@/capture/toasts'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useServices } from '@/services/services'
import { PaperTheme } from '@/theme/PaperTheme'
import { BubbleButton } from './BubbleButton'
import { CaptureCard } from './CaptureCard'
import { PanelWindow } from './PanelWindow'
import { Pill } from './Pill'

/** The name under which Android's overlay windows look for `BubbleRoot`. */
export const BUBBLE_ROOT = 'bubble'

export interface BubbleRootProps {
  window: WindowName
}

/**
 * What one overlay window shows. There may be no activity, so nothing below may use the router,
 * a modal, a sheet or the app's toasts.
 */
export function BubbleRoot({ window }: BubbleRootProps): ReactNode {
  const bubble = useStore(useServices().capture.store, (state) => state.bubble)
  if (!bubble) return null

  return (
    <GestureHandlerRootView>
      {window === 'bubble' ? (
        <BubbleButton bubble={bubble} />
      ) : (
        <AccountProvider account={bubble.account}>
          <PaperTheme>
            <Panel bubble={bubble} />
          </PaperTheme>
        </AccountProvider>
      )}
    </GestureHandlerRootView>
  )
}

/** The window beside the bubble: a moment's card or pill, or else a toast, or nothing. */
function Panel({ bubble }: { bubble: Bubble }): ReactNode {
  const moment = useStore(bubble.moments.store, (state) => state.moment)
  const isFolded = useStore(bubble.card.store, (state) => state.isFolded)
  const { toast } = useStore(bubble.toasts.store)

  return (
    <>
      <CaptureCard bubble={bubble} />
      {moment && isFolded && <Pill bubble={bubble} moment={moment} />}
      {!moment && toast && <BubbleToast bubble={bubble} toast={toast} />}
    </>
  )
}

const ICONS = {
  saved: { name: 'check-circle', tone: 'success' },
  removed: { name: 'corner-up-left', tone: 'quiet' },
  refused: { name: 'alert-circle', tone: 'warning' }
} as const

/** Drawn here, because Android drops a background app's toasts until it may post notifications. */
function BubbleToast({ bubble, toast }: { bubble: Bubble; toast: Toast }): ReactNode {
  return (
    <PanelWindow
      bubble={bubble}
      className="min-h-control flex-row items-center gap-2.5 rounded-lg px-3.5"
    >
      <Icon {...ICONS[toast.kind]} size={18} />
      <Text role="alert" aria-live="polite" tabular className="shrink py-2">
        {toast.text}
      </Text>
      {toast.undo && (
        <Button label="Undo" variant="plain" className="-mr-3.5" onPress={toast.undo} />
      )}
    </PanelWindow>
  )
}
