import { useAccount, type ClipList as Clips } from '@cuepin/hooks'
import type { Selection } from '@cuepin/hooks/selection'
import type { LibraryClip } from '@cuepin/library'
import { colors } from '@cuepin/theme'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'
import { ErrorState, FLOATING_BUTTON_SPACE, haptics, LoadingState } from '@/components/ui'
import { ClipRow } from './ClipRow'

interface ClipListProps {
  list: Clips
  selection: Selection
  /** Scrolls away with the clips. */
  header: ReactElement | null
  empty: ReactElement
}

export function ClipList({ list, selection, header, empty }: ClipListProps): ReactNode {
  const { library } = useAccount()
  const pullToSync = useMutation({ mutationFn: () => library.sync.run() })
  const scroller = useRef<FlashListRef<LibraryClip>>(null)
  const queryKey = JSON.stringify(list.query)

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false })
  }, [queryKey])

  function toggle(clip: LibraryClip): void {
    haptics.tick()
    selection.toggle(clip.id)
  }

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />
  if (!list.clips) return <LoadingState />

  return (
    <FlashList
      ref={scroller}
      testID="clips"
      data={list.clips}
      // The list holds its place by these keys, which it must not do from one query to the next.
      keyExtractor={(clip) => queryKey + clip.id}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      renderItem={({ item: clip }) => (
        <View className="px-gutter pb-2.5">
          <ClipRow
            clip={clip}
            search={list.query.search}
            isSelected={selection.isActive ? selection.has(clip.id) : undefined}
            onPress={() =>
              selection.isActive ? toggle(clip) : router.navigate(`/clip/${clip.id}`)
            }
            onLongPress={() => toggle(clip)}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onStartReached={list.loadPrevious}
      onStartReachedThreshold={2}
      onEndReached={list.loadNext}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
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
