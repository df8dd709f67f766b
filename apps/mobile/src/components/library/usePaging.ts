import type { ClipList } from '@cuepin/hooks'
import { CLIPS_PER_PAGE, type LibraryClip } from '@cuepin/library'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { intersectionBy } from 'es-toolkit'
import { useEffect, useMemo, useRef, useState, type Ref } from 'react'

/** Null is a sliver above the very first clip. */
type Row = LibraryClip | null

type Paging = Omit<FlashListProps<Row>, 'renderItem'> & { ref: Ref<FlashListRef<Row>> }

const ROWS_AHEAD = 10

/** The props with which a FlashList reads pages at both ends and keeps the person's place. */
export function usePaging(list: ClipList): Paging {
  const { clips, hasPrevious } = list
  const ref = useRef<FlashListRef<Row>>(null)
  const [laidOut, setLaidOut] = useState(clips)
  const queryKey = JSON.stringify(list.query)

  const data = useMemo(() => {
    if (!clips?.length) return []
    // FlashList follows a row that moved far only if the number of rows changed too. So when one
    // page is let go as another is read, the old one leaves a layout before the new one joins.
    const mayHaveSlid = clips.length > CLIPS_PER_PAGE && clips.length === laidOut?.length
    const rows = mayHaveSlid ? intersectionBy(clips, laidOut, ({ id }) => id) : clips
    // It holds the first visible row still. With the sliver as that row, a new clip comes into view.
    return hasPrevious ? rows : [null, ...rows]
  }, [clips, laidOut, hasPrevious])

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false })
  }, [queryKey])

  return {
    ref,
    data,
    // With keys of its own, a new query does not inherit the place in the last one.
    keyExtractor: (row) => queryKey + (row?.id ?? 'sliver'),
    onEndReached: list.loadNext,
    onEndReachedThreshold: 3,
    onCommitLayoutEffect: () => {
      setLaidOut(clips)
      // Not `onStartReached`, which stays silent when a page appears above a list at rest.
      if (ref.current && ref.current.getFirstVisibleIndex() < ROWS_AHEAD) list.loadPrevious()
    }
  }
}
