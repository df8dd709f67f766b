import type { ReactNode } from 'react'
import type { Bubble } from '@/capture/bubble'
import type { Toast } from '@/capture/toasts'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { PanelWindow } from './PanelWindow'

const ICONS = {
  saved: { name: 'check-circle', tone: 'success' },
  removed: { name: 'corner-up-left', tone: 'quiet' },
  refused: { name: 'alert-circle', tone: 'warning' }
} as const

/** Drawn here, because Android drops a background app's toasts until it may post notifications. */
export function BubbleToast({ bubble, toast }: { bubble: Bubble; toast: Toast }): ReactNode {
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
