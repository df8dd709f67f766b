import { useAccount, type ClipList as Clips } from '@cuepin/hooks'
import type { Selection } from '@cuepin/hooks/selection'
import type { LibraryClip } from '@cuepin/library'
import { colors } from '@cuepin/theme'
import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'
import { ErrorState, FLOATING_BUTTON_SPACE, haptics, LoadingState } from '@/components/ui'
import { ClipRow } from './ClipRow'
import { usePaging } from './usePaging'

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
  const paging = usePaging(list)

  function drawClip(clip: LibraryClip): ReactElement {
    const open = (): void => router.navigate(`/clip/${clip.id}`)
    const toggle = (): void => {
      haptics.tick()
      selection.toggle(clip.id)
    }
    return (
      <View className="px-gutter pb-2.5">
        <ClipRow
          clip={clip}
          search={list.query.search}
          isSelected={selection.isActive ? selection.has(clip.id) : undefined}
          onPress={selection.isActive ? toggle : open}
          onLongPress={toggle}
        />
      </View>
    )
  }

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />
  if (!list.clips) return <LoadingState />

  return (
    <FlashList
      {...paging}
      testID="clips"
      renderItem={({ item }) => (item ? drawClip(item) : <View className="h-px" />)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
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
