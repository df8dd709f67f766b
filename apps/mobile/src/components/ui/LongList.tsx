import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react'
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native'

export type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }

/** A list that draws only the rows near the screen. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}

/**
 * A row's size can be reported just after the list has become shorter, and FlashList throws when it
 * looks that row up. So a report is passed on only while the cell still shows the row.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const shownIndex = useRef<number | null>(null)
  useLayoutEffect(() => {
    shownIndex.current = index
    return () => {
      shownIndex.current = null
    }
  }, [index])

  function reportSize(event: LayoutChangeEvent): void {
    if (shownIndex.current === index) onLayout?.(event)
  }

  return <View {...props} onLayout={reportSize} />
}
