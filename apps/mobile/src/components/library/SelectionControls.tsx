import { DOUBLE_TAP_MS } from '@cuepin/features'
import { clipsOf } from '@cuepin/features/exports'
import { useBulkEditProgress, useClipActions, type Selection } from '@cuepin/features/selection'
import { joinClasses } from '@cuepin/theme'
import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Modal } from 'react-native-paper'
import { BoardSheet } from '@/components/boards/BoardSheet'
import { ReferenceSheet } from '@/components/exports/CitationSheets'
import { ExportSheet } from '@/components/exports/ExportSheet'
import { ProgressRow } from '@/components/exports/ProgressRow'
import { ShareSheet } from '@/components/exports/ShareSheet'
import {
  Button,
  Icon,
  IconButton,
  ModalLayer,
  Rows,
  showError,
  showToast,
  showUndo,
  Text,
  TopBar,
  type IconName,
  type Tone
} from '@/components/ui'
import { useBackPress } from '@/hooks/useBackPress'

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

interface SelectionActionsProps {
  selection: Selection
  /** Shown instead of the bar while nothing is being selected. */
  whenInactive?: ReactNode
}

/** What can be done with the selected clips, in reach of a thumb. */
export function SelectionActions({ selection, whenInactive }: SelectionActionsProps): ReactNode {
  const { isActive } = selection
  const [isShown, setIsShown] = useState(isActive)
  if (isActive && !isShown) setIsShown(true)

  // The bar stays a moment longer, or the second tap of a double tap would press what is under it.
  useEffect(() => {
    if (isActive || !isShown) return
    const timer = setTimeout(() => setIsShown(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [isActive, isShown])

  return isShown ? <ActionBar selection={selection} /> : whenInactive
}

function ActionBar({ selection }: { selection: Selection }): ReactNode {
  const { move, remove } = useClipActions({ showToast, showUndo })
  const [opened, setOpened] = useState<'move' | 'share' | 'export' | 'references' | null>(null)
  const close = (): void => setOpened(null)
  const { ids } = selection
  const source = clipsOf.selection(ids, selection.sort)
  const disabled = ids.length === 0

  function finishWith(action: Promise<void>): void {
    close()
    selection.clear()
    action.catch(showError)
  }

  return (
    <View className="flex-row border-t border-line bg-raised px-2">
      <Action icon="folder" label="Move" disabled={disabled} onPress={() => setOpened('move')} />
      <Action icon="share-2" label="Share" disabled={disabled} onPress={() => setOpened('share')} />
      <Action
        icon="download"
        label="Export"
        disabled={disabled}
        onPress={() => setOpened('export')}
      />
      <Action
        icon="book-open"
        label="References"
        disabled={disabled}
        onPress={() => setOpened('references')}
      />
      <Action
        icon="trash-2"
        label="Delete"
        tone="danger"
        disabled={disabled}
        onPress={() => finishWith(remove(ids))}
      />
      <ShareSheet source={source} isOpen={opened === 'share'} onClose={close} />
      <ExportSheet source={source} isOpen={opened === 'export'} onClose={close} />
      <ReferenceSheet source={source} isOpen={opened === 'references'} onClose={close} />
      <BoardSheet
        isOpen={opened === 'move'}
        onClose={close}
        onPick={(boardId) => finishWith(move(ids, boardId))}
      />
    </View>
  )
}

interface ActionProps {
  icon: IconName
  label: string
  tone?: Tone
  disabled: boolean
  onPress: () => void
}

function Action({ icon, label, tone = 'ink', ...props }: ActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={joinClasses(
        'min-h-tab flex-1 items-center justify-center gap-1 active:bg-line',
        props.disabled && 'opacity-40'
      )}
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Pressable>
  )
}

/** Covers the screen while many clips are moved, deleted or restored. Mount it once. */
export function BulkEditProgress(): ReactNode {
  const progress = useBulkEditProgress()
  if (!progress) return null
  return (
    <ModalLayer>
      <Modal visible dismissable={false} contentContainerStyle={{ margin: 24 }}>
        <Rows>
          <ProgressRow {...progress} />
        </Rows>
      </Modal>
    </ModalLayer>
  )
}
