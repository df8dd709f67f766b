import { useAccount, type PagedList } from '@cuepin/features'
import { CLIPS_PER_PAGE } from '@cuepin/library'
import { colors } from '@cuepin/theme'
import type { FlashListRef } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { intersectionBy } from 'es-toolkit'
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'
import { ErrorState, FLOATING_BUTTON_SPACE, LoadingState, LongList } from '@/components/ui'

/** The list holds only some pages. The one before them is read when this few rows are left above. */
const ROWS_AHEAD = 10

/**
 * A row one pixel high, above the very first item. FlashList keeps its first visible row in place, so
 * without this row a new item at the top would be added out of sight.
 */
const TOP_EDGE = 'topEdge'

type ListRow<Item> = Item | typeof TOP_EDGE

export interface PagedRowsProps<Item> {
  list: PagedList<Item>
  testID: string
  renderRow: (item: Item) => ReactElement
  /** Scrolls away with the rows. */
  header?: ReactElement | null
  empty: ReactElement
}

/** A list that reads pages at both ends, keeps the person's place, and syncs when pulled down. */
export function PagedRows<Item extends { id: string }>({
  list,
  testID,
  renderRow,
  header,
  empty
}: PagedRowsProps<Item>): ReactNode {
  const { library } = useAccount()
  const pullToSync = useMutation({ mutationFn: () => library.sync.run() })
  const scroller = useRef<FlashListRef<ListRow<Item>>>(null)
  const [laidOut, setLaidOut] = useState(list.items)
  const rows = useMemo((): ListRow<Item>[] => {
    const items = itemsToLayOut(list.items, laidOut)
    const holdsFirstItem = !list.hasPrevious && Boolean(list.items?.length)
    return holdsFirstItem ? [TOP_EDGE, ...items] : items
  }, [list.items, list.hasPrevious, laidOut])
  const queryKey = JSON.stringify(list.query)

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false })
  }, [queryKey])

  function afterLayout(): void {
    setLaidOut(list.items)
    // `onStartReached` is not enough: it does not fire if earlier items appear while nothing scrolls.
    const firstVisible = scroller.current?.getFirstVisibleIndex() ?? Infinity
    if (firstVisible < ROWS_AHEAD) list.loadPrevious()
  }

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />
  if (!list.items) return <LoadingState />

  return (
    <LongList
      ref={scroller}
      testID={testID}
      data={rows}
      // The query is part of the key, so that FlashList does not scroll to a row of the last query.
      keyExtractor={(row) => queryKey + (row === TOP_EDGE ? row : row.id)}
      renderItem={({ item: row }) =>
        row === TOP_EDGE ? (
          <View className="h-px" />
        ) : (
          <View className="px-gutter pb-2.5">{renderRow(row)}</View>
        )
      }
      onEndReached={list.loadNext}
      onEndReachedThreshold={3}
      onCommitLayoutEffect={afterLayout}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: FLOATING_BUTTON_SPACE }}
      refreshControl={
        <RefreshControl
          refreshing={pullToSync.isPending}
          onRefresh={() => pullToSync.mutate()}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  )
}

/**
 * FlashList keeps the scroll position over a large change only if the number of rows changes too.
 * When one page is dropped as another is read, the number stays the same. So that takes two layouts:
 * the first removes the old page, and the second adds the new one.
 */
function itemsToLayOut<Item extends { id: string }>(
  items: Item[] = [],
  laidOut: Item[] = []
): Item[] {
  const mayHaveSwappedPages = items.length > CLIPS_PER_PAGE && items.length === laidOut.length
  return mayHaveSwappedPages ? intersectionBy(items, laidOut, ({ id }) => id) : items
}
