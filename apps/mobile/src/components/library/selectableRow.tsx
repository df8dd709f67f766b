import type { Selection } from '@cuepin/features/selection'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui'
import { haptics } from '@/lib/haptics'

export interface SelectableRowProps {
  onPress: () => void
  onLongPress?: () => void
  /** Given only while clips are being selected, which makes the row a checkbox. */
  isSelected?: boolean
}

/** A long press on a clip's row starts a selection, and then a tap selects too. */
export function selectableRow(
  selection: Selection,
  clipId: string,
  onPress: () => void
): SelectableRowProps {
  function toggle(): void {
    haptics.tick()
    selection.toggle(clipId)
  }

  if (!selection.isActive) return { onPress, onLongPress: toggle }
  return { onPress: toggle, onLongPress: toggle, isSelected: selection.has(clipId) }
}

export function Checkmark({ isOn, className }: { isOn: boolean; className?: string }): ReactNode {
  return (
    <View
      className={joinClasses(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isOn ? 'border-accent bg-accent' : 'border-ink bg-page/60',
        className
      )}
    >
      {isOn && <Icon name="check" size={16} tone="onAccent" />}
    </View>
  )
}
