import { formatRange, noteText, onOneLine, videoTitle } from '@cuepin/core'
import { useClip } from '@cuepin/features'
import { NOTHING_TO_ORDER, useClipOrder, type ClipOrder } from '@cuepin/features/boards'
import type { ReactNode } from 'react'
import { AccessibilityInfo, Pressable, View } from 'react-native'
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list'
import { ProgressRow } from '@/components/exports/ProgressRow'
import {
  Banner,
  BlankState,
  Chip,
  ErrorState,
  Icon,
  IconButton,
  LoadingState,
  Rows,
  showError,
  showToast,
  showUndo,
  Text
} from '@/components/ui'
import { haptics } from '@/lib/haptics'

const HOLD_TO_DRAG_MS = 250

export function ClipOrderList({ boardId }: { boardId: string }): ReactNode {
  const order = useClipOrder(boardId, { showToast, showUndo })
  const { ids } = order

  function move(from: number, to: number): void {
    haptics.tick()
    order
      .move(from, to)
      .then((outcome) => AccessibilityInfo.announceForAccessibility(outcome))
      .catch(showError)
  }

  if (order.error) return <ErrorState error={order.error} onRetry={order.retry} />
  if (!ids) return <LoadingState />
  if (ids.length === 0) return <BlankState icon="folder" {...NOTHING_TO_ORDER} />

  return (
    <>
      <SortBar order={order} />
      <ReorderableList
        testID="clipOrder"
        data={ids}
        keyExtractor={(id) => id}
        windowSize={5}
        onReorder={({ from, to }) => move(from, to)}
        renderItem={({ item: id, index }) => (
          <OrderRow
            id={id}
            index={index}
            isLast={index === ids.length - 1}
            onMove={(to) => move(index, to)}
          />
        )}
      />
    </>
  )
}

function SortBar({ order: { sorts, progress, problem } }: { order: ClipOrder }): ReactNode {
  return (
    <View className="gap-2 px-gutter pb-2">
      {progress ? (
        <Rows>
          <ProgressRow {...progress} />
        </Rows>
      ) : (
        <View className="min-h-row flex-row flex-wrap content-center items-center gap-x-2">
          <Text tone="quiet">Sort by</Text>
          {sorts.map(({ label, apply }) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={`Sort by ${label}`}
              onPress={apply}
            />
          ))}
        </View>
      )}
      {problem && <Banner icon="alert-circle" tone="danger" message={problem} />}
    </View>
  )
}

interface OrderRowProps {
  id: string
  index: number
  isLast: boolean
  onMove: (to: number) => void
}

/** A row is dragged by its grip, or by its text after a long press. Screen readers use the arrows. */
function OrderRow({ id, index, isLast, onMove }: OrderRowProps): ReactNode {
  const { data: clip } = useClip(id)
  const drag = useReorderableDrag()
  const name = `clip ${index + 1}`

  function startDrag(): void {
    haptics.tick()
    drag()
  }

  return (
    <View className="px-gutter pb-2">
      <View className="min-h-20 flex-row items-center rounded-lg border border-line bg-card">
        <Pressable
          aria-hidden
          className="w-control items-center justify-center gap-1 self-stretch"
          onPressIn={startDrag}
        >
          <Icon name="menu" />
          <Text variant="badge" tone="quiet" tabular>
            {index + 1}
          </Text>
        </Pressable>
        <Pressable
          className="flex-1 gap-0.5 py-2"
          delayLongPress={HOLD_TO_DRAG_MS}
          onLongPress={startDrag}
        >
          {clip && (
            <>
              <Text variant="label" numberOfLines={1}>
                {videoTitle(clip.video)}
              </Text>
              <Text variant="meta" tone="accentSoft" tabular>
                {formatRange(clip)}
              </Text>
              {clip.note !== '' && (
                <Text variant="meta" tone="quiet" numberOfLines={1}>
                  {onOneLine(noteText(clip.note))}
                </Text>
              )}
            </>
          )}
        </Pressable>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </View>
  )
}
