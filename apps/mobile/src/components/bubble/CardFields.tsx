import { formatTime, MAX_NOTE_CHARACTERS, type Board, type RangeEdge } from '@cuepin/core'
import { withSuggestion } from '@cuepin/features'
import { CARD_NOTE_PLACEHOLDER, stepLabel, STEPS_SEC } from '@cuepin/features/capture'
import { colors, radii, spacing } from '@cuepin/theme'
import { partition } from 'es-toolkit'
import { memo, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react'
import { ScrollView, TextInput, View, type ViewStyle } from 'react-native'
import { Touchable } from 'react-native-gesture-handler'
import type { Bubble } from '@/capture/bubble'
import { TagSuggestions } from '@/components/note/TagSuggestions'
import { Chip } from '@/components/ui/Chip'
import { Text } from '@/components/ui/Text'

const STEPPER: ViewStyle = {
  width: spacing.control,
  minHeight: spacing.control,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.lg
}

/** Four steppers and a time share one line, which larger text than this would overflow. */
const MAX_TEXT_SCALE = 1.2

interface CardSteppersProps {
  edge: RangeEdge
  ms: number
  onStep: (edge: RangeEdge, seconds: number) => void
}

export function CardSteppers({ edge, ms, onStep }: CardSteppersProps): ReactNode {
  const stepper = (seconds: number): ReactNode => (
    <Stepper key={seconds} edge={edge} seconds={seconds} onStep={onStep} />
  )

  return (
    <View className="grow basis-56 flex-row items-center rounded-lg bg-raised">
      {STEPS_SEC.filter((seconds) => seconds < 0).map(stepper)}
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="badge" tone="quiet" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {edge === 'startMs' ? 'Start' : 'End'}
        </Text>
        <Text variant="label" tabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {formatTime(ms)}
        </Text>
      </View>
      {STEPS_SEC.filter((seconds) => seconds > 0).map(stepper)}
    </View>
  )
}

type StepperProps = Omit<CardSteppersProps, 'ms'> & { seconds: number }

const Stepper = memo(function Stepper({ edge, seconds, onStep }: StepperProps): ReactNode {
  return (
    <Touchable
      accessible
      role="button"
      accessibilityLabel={stepLabel(edge, seconds)}
      underlayColor={colors.accent}
      activeUnderlayOpacity={0.25}
      style={STEPPER}
      onPress={() => onStep(edge, seconds)}
    >
      <Text variant="label" tone="accentSoft" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {seconds < 0 ? `−${-seconds} s` : `+${seconds} s`}
      </Text>
    </Touchable>
  )
})

interface CardNoteFieldProps {
  bubble: Bubble
  note: string
  onTypingChange: (isTyping: boolean) => void
}

export function CardNoteField({ bubble, note, onTypingChange }: CardNoteFieldProps): ReactNode {
  const field = useRef<ComponentRef<typeof TextInput>>(null)
  const [caret, setCaret] = useState(0)

  useEffect(() => {
    const subscription = bubble.android.addListener('typingEnded', () => {
      field.current?.blur()
      onTypingChange(false)
    })
    return () => subscription.remove()
  }, [bubble, onTypingChange])

  return (
    <View className="flex-row">
      <TextInput
        ref={field}
        aria-label="Note"
        placeholder={CARD_NOTE_PLACEHOLDER}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        className="min-h-control w-0 flex-1 rounded-lg border border-line bg-page px-3 text-input text-ink focus:border-accent"
        value={note}
        maxLength={MAX_NOTE_CHARACTERS}
        enterKeyHint="done"
        disableFullscreenUI
        onChangeText={bubble.moments.setNote}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        onFocus={() => onTypingChange(true)}
        onSubmitEditing={() => onTypingChange(false)}
      />
      <TagSuggestions
        beforeCaret={note.slice(0, caret)}
        onPick={(suggestion) => bubble.moments.setNote(withSuggestion(note, caret, suggestion))}
      />
    </View>
  )
}

interface BoardChipsProps {
  boards: Board[]
  /** The board to list before the others. */
  firstId: string | null
  boardId: string | null
  onPick: (boardId: string | null) => void
}

export const BoardChips = memo(function BoardChips({
  boards,
  firstId,
  boardId,
  onPick
}: BoardChipsProps): ReactNode {
  const [first, others] = partition(boards, ({ id }) => id === firstId)
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5"
    >
      <Chip
        label="No board"
        selected={!boards.some((board) => board.id === boardId)}
        onPress={() => onPick(null)}
      />
      {[...first, ...others].map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          selected={id === boardId}
          onPress={() => onPick(id)}
        />
      ))}
    </ScrollView>
  )
})
