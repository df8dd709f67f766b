import { formatTime, type TimedLine } from '@cuepin/core'
import {
  TRANSCRIPT_LABELS,
  type LineSelection,
  type LineState,
  type TranscriptView
} from '@cuepin/features/videos'
import { joinClasses } from '@cuepin/theme'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Chip, LongList, MarkedText, Text } from '@/components/ui'
import { haptics } from '@/lib/haptics'

/** How far down the list the line in view is kept, which leaves room for the one before it. */
const VIEW_POSITION = 0.3

interface TranscriptLinesProps {
  lines: TimedLine[]
  view: TranscriptView
  selection: LineSelection
  header: ReactElement
}

export function TranscriptLines({
  lines,
  view,
  selection,
  header
}: TranscriptLinesProps): ReactNode {
  const list = useRef<FlashListRef<TimedLine>>(null)
  const { indexInView } = view
  const [firstIndex] = useState(indexInView ? indexInView - 1 : undefined)
  const [isLaidOut, setIsLaidOut] = useState(false)

  useEffect(() => {
    if (!isLaidOut || indexInView === undefined) return
    void list.current?.scrollToIndex({
      index: indexInView,
      viewPosition: VIEW_POSITION,
      animated: true
    })
  }, [isLaidOut, indexInView])

  function startSelectingAt(line: TimedLine): void {
    haptics.tick()
    selection.select(line)
  }

  return (
    <View className="flex-1 border-t border-line">
      <LongList
        ref={list}
        testID="transcript"
        data={lines}
        initialScrollIndex={firstIndex}
        keyExtractor={({ startMs }) => String(startMs)}
        renderItem={({ item: line, index }) => (
          <Line
            line={line}
            search={view.search.text}
            {...view.stateOf(line, index)}
            onPress={() => view.press(line)}
            onLongPress={() => startSelectingAt(line)}
          />
        )}
        ListHeaderComponent={<View className="px-gutter py-2">{header}</View>}
        ListFooterComponent={<View className="h-tab" />}
        onLoad={() => setIsLaidOut(true)}
        onScrollBeginDrag={view.stopFollowing}
      />
      {view.follow && (
        <View className="absolute bottom-1 self-center">
          <Chip icon="crosshair" label={TRANSCRIPT_LABELS.follow} onPress={view.follow} />
        </View>
      )}
    </View>
  )
}

interface LineProps extends LineState {
  line: TimedLine
  search: string
  onPress: () => void
  onLongPress: () => void
}

function Line({
  line,
  search,
  isSpoken,
  isClipped,
  isSelected,
  isFound,
  ...presses
}: LineProps): ReactNode {
  const time = formatTime(line.startMs)
  return (
    <Pressable
      role="button"
      aria-label={`${time}, ${line.text}${isClipped ? ', in a clip' : ''}`}
      aria-selected={isSelected}
      className={joinClasses(
        'min-h-control flex-row items-center gap-3 border-l-4 py-1.5 pl-card pr-gutter active:bg-raised',
        isClipped ? 'border-accent' : 'border-transparent',
        (isSpoken || isFound) && 'bg-raised',
        isSelected && 'bg-accent/20'
      )}
      {...presses}
    >
      <Text variant="meta" tone={isClipped ? 'accentSoft' : 'quiet'} tabular className="min-w-10">
        {time}
      </Text>
      <Text tone={isSpoken || isSelected || isClipped ? 'ink' : 'quiet'} className="flex-1">
        <MarkedText text={line.text} search={search} />
      </Text>
    </Pressable>
  )
}
