import { formatRange } from '@cuepin/core'
import type { Moment } from '@cuepin/features/capture'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { PanelWindow } from './PanelWindow'

/** With its border, the pill covers under 5% of a screen of 640 by 360. */
const WIDTH = 226

/** The pill does not grow, so larger text than this would not fit. */
const MAX_TEXT_SCALE = 1.15

/** The folded card, which is small enough to stay over a video for a whole passage. */
export function Pill({ bubble, moment }: { bubble: Bubble; moment: Moment }): ReactNode {
  const problem = useStore(bubble.moments.store, (state) => state.problem)
  const warning = useStore(bubble.card.store, (state) => state.warning)
  const range = formatRange(moment)

  return (
    <PanelWindow bubble={bubble} className="overflow-hidden rounded-full">
      <View className="h-control flex-row" style={{ width: WIDTH }}>
        <Pressable
          role="button"
          aria-label={`Unfold the card, ${range}`}
          className="flex-1 flex-row items-center justify-center gap-1 pl-2.5 active:bg-raised"
          onPress={bubble.card.unfold}
        >
          {(problem ?? warning) && <Icon name="alert-circle" tone="warning" size={16} />}
          <Text
            variant="meta"
            tabular
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="shrink font-semibold"
          >
            {range}
          </Text>
        </Pressable>
        <Pressable
          role="button"
          className="justify-center px-2 active:bg-raised"
          onPress={bubble.endHere}
        >
          <Text variant="label" tone="accentSoft" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            End here
          </Text>
        </Pressable>
        <Pressable
          role="button"
          className="min-w-control justify-center bg-accent pl-2 pr-3 active:bg-accentSoft"
          onPress={() => void bubble.save()}
        >
          <Text variant="label" tone="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            Save
          </Text>
        </Pressable>
      </View>
    </PanelWindow>
  )
}
