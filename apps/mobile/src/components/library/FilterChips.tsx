import type { FilterChoice } from '@cuepin/features'
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Chip } from '@/components/ui'

/** How much of the chip before the chosen one stays in view, to show that the row scrolls. */
const PEEK = 32

/** One scrolling row, which keeps the chosen chip in view. */
export function FilterChips({ chips }: { chips: FilterChoice[] }): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null)
  const chipOffsets = useRef(new Map<string | undefined, number>())
  const chosenKey = chips.findLast((chip) => chip.isChosen)?.key

  useEffect(() => {
    const offset = chipOffsets.current.get(chosenKey) ?? 0
    scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK) })
  }, [chosenKey])

  if (chips.length === 0) return null
  return (
    <>
      <View className="my-3 ml-2.5 w-px bg-line" />
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 pl-2.5 pr-gutter"
      >
        {chips.map(({ key, label, color, isChosen, press }) => (
          <View
            key={key}
            onLayout={({ nativeEvent }) => chipOffsets.current.set(key, nativeEvent.layout.x)}
          >
            <Chip
              label={label}
              accessibilityLabel={`Show ${label}`}
              color={color}
              selected={isChosen}
              onPress={press}
            />
          </View>
        ))}
      </ScrollView>
    </>
  )
}
