import type { Selection } from '@cuepin/features/selection'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Button, IconButton, showError, TopBar, useBackPress } from '@/components/ui'

/** Takes the top bar's place while clips are being selected. */
export function SelectionTopBar({ selection }: { selection: Selection }): ReactNode {
  useBackPress(useIsFocused(), selection.clear)
  return (
    <TopBar
      title={selection.label}
      subtitle={selection.hiddenLabel}
      leading={<IconButton icon="x" label="Stop selecting" onPress={selection.clear} />}
    >
      <Button
        label="Select all"
        variant="plain"
        onPress={() => void selection.selectAll().catch(showError)}
      />
    </TopBar>
  )
}
