import { formatRange, UNKNOWN_VIDEO, videoTitle } from '@cuepin/core'
import { useBoards } from '@cuepin/features'
import { joinClasses } from '@cuepin/theme'
import { memo, useCallback, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { FieldError } from '@/components/ui/TextField'
import { BoardChips, CardNoteField, CardSteppers } from './CardFields'
import { PanelWindow } from './PanelWindow'

/** What the hidden card draws between two moments. */
const NO_MOMENT = { startMs: 0, endMs: 0, video: UNKNOWN_VIDEO, note: '' }

const CardButton = memo(Button)
const CardIconButton = memo(IconButton)

/**
 * Tall in portrait and wide in landscape, where Save moves to the top to stay clear of the keyboard.
 * Both are one tree, so that a rotation leaves the note's field focused.
 *
 * Mounting the card takes longer than a frame, so it stays mounted and hidden between moments. Its
 * buttons are memoized, so that a tap on the bubble redraws only what has changed.
 */
export function CaptureCard({ bubble }: { bubble: Bubble }): ReactNode {
  const { moments, card } = bubble
  const { moment: openMoment, lastBoardId, notice, problem } = useStore(moments.store)
  const moment = openMoment ?? { ...NO_MOMENT, boardId: lastBoardId }
  const { data: boards = [] } = useBoards()
  const { toast } = useStore(bubble.toasts.store)
  const { isFolded, isTyping, canFold, warning: playbackWarning } = useStore(card.store)
  const isLandscape = useStore(bubble.store, ({ screen }) => screen.width > screen.height)
  const saveMoment = useCallback(() => void bubble.save(), [bubble])

  // The last board used is listed first, where it needs no scrolling. The order changes only while
  // the card is closed, so that a chip does not move when it is pressed.
  const [firstBoardId, setFirstBoardId] = useState(moment.boardId)
  if (!openMoment && firstBoardId !== lastBoardId) setFirstBoardId(lastBoardId)

  const warning = toast?.kind === 'refused' ? toast.text : (notice ?? playbackWarning)
  const foldButton = (
    <CardIconButton
      icon="minimize-2"
      label="Fold the card"
      disabled={!canFold}
      onPress={card.fold}
    />
  )
  const discardButton = (
    <CardButton label="Discard" variant="plainDanger" onPress={moments.discard} />
  )
  const saveButton = (
    <CardButton label="Save" className={isLandscape ? 'min-w-16' : 'flex-1'} onPress={saveMoment} />
  )

  return (
    <PanelWindow
      bubble={bubble}
      isShown={openMoment !== null && !isFolded}
      takesKeyboard={isTyping}
      onTouchStart={card.unfold}
      className={joinClasses('gap-1.5 rounded-xl p-2.5', isLandscape ? 'w-[560px]' : 'w-80')}
    >
      <View className="flex-row items-center gap-2">
        <View className={joinClasses('flex-1 justify-center pl-1.5', !isLandscape && 'min-h-14')}>
          <Text role="heading" variant="sheet" tabular>
            {formatRange(moment)}
          </Text>
          {/* A warning takes the title's place, so that no stepper moves from under the finger. */}
          <Text
            aria-live="polite"
            variant="meta"
            tone={warning ? 'warning' : 'quiet'}
            numberOfLines={isLandscape ? 1 : 2}
          >
            {warning ?? videoTitle(moment.video)}
          </Text>
        </View>
        {isLandscape && discardButton}
        <CardButton label="End here" variant="secondary" onPress={bubble.endHere} />
        {isLandscape && saveButton}
        {isLandscape && foldButton}
      </View>
      <FieldError message={problem} />

      <ScrollView
        className="grow-0"
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-1.5"
      >
        {!isTyping && (
          <View className="flex-row flex-wrap gap-1.5">
            <CardSteppers edge="startMs" ms={moment.startMs} onStep={moments.step} />
            <CardSteppers edge="endMs" ms={moment.endMs} onStep={moments.step} />
          </View>
        )}
        <View className="flex-row flex-wrap gap-x-1.5">
          <View className="grow basis-56">
            {/* The field is unmounted between moments, because a hidden one would keep its focus. */}
            {openMoment && (
              <CardNoteField bubble={bubble} note={moment.note} onTypingChange={card.setTyping} />
            )}
          </View>
          {boards.length > 0 && (
            <View className="grow basis-56">
              <BoardChips
                key={firstBoardId}
                firstId={firstBoardId}
                boards={boards}
                boardId={moment.boardId}
                onPick={moments.setBoard}
              />
            </View>
          )}
        </View>
      </ScrollView>
      {!isLandscape && (
        <View className="flex-row gap-2">
          {discardButton}
          {saveButton}
          {foldButton}
        </View>
      )}
    </PanelWindow>
  )
}
